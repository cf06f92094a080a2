import { ExportRallyRow } from '../../components/driving/ExportRallyRow.js';
import { lazyComponent } from '../../components/lazyComponent.js';

export const mapArea = {
  tabs: [
    {
      name: 'Map',
      path: 'map',
      icon: 'map-location-dot',
      component: lazyComponent(() => import('../../screens/MapScreen.js'), 'MapScreen'),
    },
  ],
  screens: [
    {
      name: 'StageDetail',
      path: 'rallies/:rallyId/stages/:stageId',
      title: 'Stage',
      component: lazyComponent(
        () => import('../../screens/StageDetailScreen.js'),
        'StageDetailScreen',
      ),
    },
    {
      name: 'RouteEditor',
      path: 'rallies/:rallyId/program/stages/:stageId',
      title: 'Shape the route',
      right: 'editDraft',
      component: lazyComponent(
        () => import('../../screens/RouteEditorScreen.js'),
        'RouteEditorScreen',
      ),
    },
  ],
  rallyRows: [ExportRallyRow],
};
