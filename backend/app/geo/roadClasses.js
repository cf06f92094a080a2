/** OpenStreetMap's `highway` values for public roads, with Valhalla's number for the class. */
export const ROAD_CLASSES = new Map([
  ['motorway', 0],
  ['trunk', 1],
  ['primary', 2],
  ['secondary', 3],
  ['tertiary', 4],
  ['unclassified', 5],
  ['residential', 6],
  ['living_street', 6],
]);
