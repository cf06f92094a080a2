import { can } from '@rally-roadbook/domain/permissions.js';
import { Page } from '../components/layout/Page.js';
import { Section } from '../components/layout/Section.js';
import { RallyActions } from '../components/rally/RallyActions.js';
import { ListRow } from '../components/ui/ListRow.js';
import { RowGroup } from '../components/ui/RowGroup.js';

const PARTICIPANT = { role: 'participant', status: 'approved' };

export function MoreScreen({ rally, slots, navigation }) {
  const rows = slots.moreRows.filter(({ right }) => !right || can(rally.membership, right));
  const forEditors = rows.filter(({ right }) => right && !can(PARTICIPANT, right));
  const forEveryone = rows.filter((row) => !forEditors.includes(row));

  const links = (group) => (
    <RowGroup>
      {group.map(({ screen, icon, title, subtitle }) => (
        <ListRow
          key={screen}
          {...{ icon, title, subtitle }}
          onPress={() => navigation.navigate(screen, { rallyId: rally.id })}
        />
      ))}
    </RowGroup>
  );

  return (
    <Page title="More" subtitle={rally.name}>
      <Section title="For you">{links(forEveryone)}</Section>
      {forEditors.length > 0 && <Section title="Organize">{links(forEditors)}</Section>}
      <Section title="This rally">
        <RallyActions rally={rally} rows={slots.rallyRows} />
      </Section>
    </Page>
  );
}
