import { RoadbookScreen } from '../../screens/RoadbookScreen.js';

export const programArea = {
  tabs: [{ name: 'Roadbook', path: 'roadbook', icon: 'book-open', component: RoadbookScreen }],
};
