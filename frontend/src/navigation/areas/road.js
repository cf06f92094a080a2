import { lazyComponent } from '../../components/lazyComponent.js';
import { SharingKeeper } from '../../components/road/SharingKeeper.js';

export const roadArea = {
  background: [SharingKeeper],
  screens: [
    {
      name: 'Feed',
      path: 'rallies/:rallyId/feed',
      title: 'Photos and updates',
      component: lazyComponent(() => import('../../screens/FeedScreen.js'), 'FeedScreen'),
    },
    {
      name: 'TransferTrip',
      path: 'rallies/:rallyId/transfer-trip',
      title: 'My transfer trip',
      component: lazyComponent(
        () => import('../../screens/TransferTripScreen.js'),
        'TransferTripScreen',
      ),
    },
  ],
  moreRows: [
    {
      title: 'Photos and updates',
      subtitle: 'What the group has seen along the way',
      icon: 'images',
      screen: 'Feed',
    },
    {
      title: 'My transfer trip',
      subtitle: 'Your own drive there and back. Only you see it',
      icon: 'car-side',
      screen: 'TransferTrip',
    },
  ],
};
