import { formatDateRange } from '@rally-roadbook/domain/format.js';
import { ProgramPlanner } from '../components/editor/ProgramPlanner.js';
import { Page } from '../components/layout/Page.js';
import { ResourceView } from '../components/layout/ResourceView.js';
import { PublishButton } from '../components/program/PublishButton.js';
import { useDraft } from '../hooks/useDraft.js';

export function ProgramEditorScreen({ rally }) {
  const resource = useDraft(rally.id);
  const days = resource.data?.days;
  const dates = days && formatDateRange(days[0].date, days.at(-1).date);

  return (
    <Page
      title="Program"
      subtitle={[rally.name, dates].filter(Boolean).join(' · ')}
      actions={days && <PublishButton rallyId={rally.id} kind="accent" compact />}
      scroll={false}
      width="content"
    >
      <ResourceView resource={resource}>{(draft) => <ProgramPlanner draft={draft} />}</ResourceView>
    </Page>
  );
}
