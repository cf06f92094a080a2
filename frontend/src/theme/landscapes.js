/** The colours of the drawn covers: the sky from top to horizon, then the ridges from far to near. */
export const LANDSCAPES = [
  {
    sky: ['#6f9bdc', '#fdf0c4'],
    sun: '#fff8d6',
    ridges: ['#a9bce0', '#7492c6', '#4669a8', '#264783'],
    road: '#f7f2e8',
    trees: '#172f5e',
  },
  {
    sky: ['#e58f6b', '#ffe6a3'],
    sun: '#fff6d2',
    ridges: ['#e0a184', '#b8747a', '#7d527a', '#433a6a'],
    road: '#fde9c8',
    trees: '#2b2750',
  },
  {
    sky: ['#7dbbd8', '#f3f3d2'],
    sun: '#fffbe0',
    ridges: ['#a6c9c0', '#72a795', '#44826f', '#245b55'],
    road: '#f7f2e8',
    trees: '#143d3d',
  },
  {
    sky: ['#8db4d9', '#ffedb8'],
    sun: '#fffadf',
    ridges: ['#c9c9a6', '#c9b062', '#97923f', '#5a6d36'],
    road: '#fff6dc',
    trees: '#2c4427',
  },
  {
    sky: ['#3c4f9b', '#f5bfa6'],
    sun: '#ffec80',
    ridges: ['#a690b8', '#726ba6', '#484d8c', '#283468'],
    road: '#f2dfd2',
    trees: '#161f48',
  },
  {
    sky: ['#5fa6c4', '#fbe5c0'],
    sun: '#fff8dc',
    ridges: ['#dcb99b', '#cc8f68', '#a55f45', '#6e3d3a'],
    road: '#fdeed6',
    trees: '#3f2830',
  },
];

/** Below the app's name. Its sky starts in the blue of the page's head. */
export const NIGHTFALL = {
  sky: ['#1e3e7b', '#6f8fcf'],
  sun: '#ffec80',
  ridges: ['#4a6cb0', '#385a9e', '#284885', '#1a3468'],
  road: '#f7f2e8',
  trees: '#0f2249',
};
