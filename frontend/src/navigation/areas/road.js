import { lazyComponent } from '../../components/lazyComponent.js';
import { SharingKeeper } from '../../components/road/SharingKeeper.js';

export const roadArea = {
  background: [SharingKeeper],
  screens: [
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
      title: 'My transfer trip',
      subtitle: 'Your own drive there and back. Only you see it',
      icon: 'car-side',
      screen: 'TransferTrip',
    },
  ],
};
