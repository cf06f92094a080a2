import { countOf } from '@rally-roadbook/domain/format.js';
import { findByName } from '@rally-roadbook/domain/memberList.js';
import { can } from '@rally-roadbook/domain/permissions.js';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Column } from '../components/layout/Column.js';
import { Page } from '../components/layout/Page.js';
import { ResourceView } from '../components/layout/ResourceView.js';
import { DecisionBar } from '../components/people/DecisionBar.js';
import { InviteCard } from '../components/people/InviteCard.js';
import { MemberSheet } from '../components/people/MemberSheet.js';
import { PeopleList } from '../components/people/PeopleList.js';
import { PeopleSearch } from '../components/people/PeopleSearch.js';
import { useRequestQueue } from '../components/people/useRequestQueue.js';
import { RoundButton } from '../components/ui/RoundButton.js';
import { useBottomClearance } from '../hooks/useBottomClearance.js';
import { useInvite } from '../hooks/useInvite.js';
import { useMembers } from '../hooks/useMembers.js';
import { useWide } from '../hooks/useWide.js';
import { makeStyles } from '../theme/index.js';

function People({ rally, navigation }) {
  const styles = useStyles();
  const clearance = useBottomClearance();
  const members = useMembers(rally.id);
  const invite = useInvite(rally);
  const [query, setQuery] = useState('');
  const queue = useRequestQueue(rally, query);
  const [openId, setOpenId] = useState(null);
  const twoPanes = useWide() && invite !== null;

  const opened = members.data?.find(({ id }) => id === openId);
  const inviteCard = invite && <InviteCard rally={rally} invite={invite} withQr={twoPanes} />;
  const width = twoPanes ? 'content' : 'reading';
  const deciding = queue.selected.length > 0;

  return (
    <Page
      title="People"
      subtitle={`${countOf(rally.memberCount, 'member')} · ${rally.name}`}
      width={width}
      scroll={false}
      footer={deciding && <DecisionBar queue={queue} />}
      actions={
        can(rally.membership, 'readHistory') && (
          <RoundButton
            kind="glass"
            icon="clock-rotate-left"
            label="Member history"
            onPress={() => navigation.navigate('MemberHistory', { rallyId: rally.id })}
          />
        )
      }
    >
      <ResourceView resource={members}>
        {(approved) => (
          <Column width={width} style={styles.panes}>
            <PeopleList
              rally={rally}
              members={findByName(approved, query)}
              queue={queue}
              clearance={deciding ? 0 : clearance}
              onOpen={({ id }) => setOpenId(id)}
            >
              <PeopleSearch query={query} onChange={setQuery} />
              {!twoPanes && !query && inviteCard}
            </PeopleList>
            {twoPanes && (
              <ScrollView
                style={styles.side}
                contentContainerStyle={[styles.sideContent, { paddingBottom: clearance }]}
              >
                {inviteCard}
              </ScrollView>
            )}
          </Column>
        )}
      </ResourceView>
      {opened && (
        <MemberSheet
          rally={rally}
          member={opened}
          invite={invite}
          onClose={() => setOpenId(null)}
        />
      )}
    </Page>
  );
}

/** A change of role starts the screen afresh, so a demoted admin's app lets go of the code. */
export function PeopleScreen({ rally, navigation }) {
  return <People key={rally.membership.role} rally={rally} navigation={navigation} />;
}

const useStyles = makeStyles(({ space }) => ({
  panes: { flex: 1, flexDirection: 'row', paddingHorizontal: 0 },
  side: { flexGrow: 0, width: 420 },
  sideContent: { paddingHorizontal: space.lg, paddingTop: space.lg },
}));
