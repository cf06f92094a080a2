import { lazyComponent } from '../../components/lazyComponent.js';
import { MyRalliesScreen } from '../../screens/MyRalliesScreen.js';
import { ProfileScreen } from '../../screens/ProfileScreen.js';

export const accountArea = {
  screens: [
    { name: 'MyRallies', path: '', title: 'My Rallies', component: MyRalliesScreen },
    { name: 'Profile', path: 'profile', title: 'Profile', component: ProfileScreen },
    {
      name: 'Settings',
      path: 'settings',
      title: 'Settings',
      component: lazyComponent(() => import('../../screens/SettingsScreen.js'), 'SettingsScreen'),
    },
    {
      name: 'CreateRally',
      path: 'rallies/new',
      title: 'Create rally',
      component: lazyComponent(
        () => import('../../screens/CreateRallyScreen.js'),
        'CreateRallyScreen',
      ),
    },
    {
      name: 'EditRally',
      path: 'rallies/:rallyId/details',
      title: 'Rally details',
      right: 'editDraft',
      component: lazyComponent(() => import('../../screens/EditRallyScreen.js'), 'EditRallyScreen'),
    },
  ],
  moreRows: [
    {
      title: 'Rally details',
      subtitle: 'Name, dates, cover and description',
      icon: 'pen',
      screen: 'EditRally',
      right: 'editDraft',
    },
    {
      title: 'Settings',
      subtitle: 'Profile, notifications, units and account',
      icon: 'gear',
      screen: 'Settings',
    },
  ],
  tabs: [
    {
      name: 'More',
      path: 'more',
      icon: 'ellipsis',
      component: lazyComponent(() => import('../../screens/MoreScreen.js'), 'MoreScreen'),
    },
  ],
};
