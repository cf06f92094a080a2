import { lazyComponent } from '../../components/lazyComponent.js';
import { LeaveRallyRow } from '../../components/people/LeaveRallyRow.js';
import { StandingNews } from '../../components/people/StandingNews.js';
import { WaitingPage } from '../../components/people/WaitingPage.js';
import { useRequests } from '../../hooks/useMembers.js';

export const peopleArea = {
  screens: [
    {
      name: 'Join',
      path: 'join',
      title: 'Join with code',
      component: lazyComponent(() => import('../../screens/JoinScreen.js'), 'JoinScreen'),
    },
    {
      name: 'MemberHistory',
      path: 'rallies/:rallyId/history',
      title: 'Member history',
      right: 'readHistory',
      component: lazyComponent(
        () => import('../../screens/MemberHistoryScreen.js'),
        'MemberHistoryScreen',
      ),
    },
  ],
  tabs: [
    {
      name: 'People',
      path: 'people',
      icon: 'user-group',
      component: lazyComponent(() => import('../../screens/PeopleScreen.js'), 'PeopleScreen'),
      useBadge: function useRequestCount(rally) {
        return useRequests(rally).length;
      },
    },
  ],
  moreRows: [
    {
      title: 'Member history',
      subtitle: 'Who changed the code, a role or a membership',
      icon: 'clock-rotate-left',
      screen: 'MemberHistory',
      right: 'readHistory',
    },
  ],
  rallyRows: [LeaveRallyRow],
  background: [StandingNews],
  waitingPage: WaitingPage,
};
