import { lazyComponent } from '../../components/lazyComponent.js';

export const editorArea = {
  screens: [
    {
      name: 'ProgramEditor',
      path: 'rallies/:rallyId/program',
      title: 'Program',
      right: 'editDraft',
      component: lazyComponent(
        () => import('../../screens/ProgramEditorScreen.js'),
        'ProgramEditorScreen',
      ),
    },
  ],
  moreRows: [
    {
      title: 'Edit the program',
      subtitle: 'Days, stops, routes and publishing',
      icon: 'route',
      screen: 'ProgramEditor',
      right: 'editDraft',
    },
  ],
};
