import { captionedIds } from '../src/components/map/captions.js';

// One thousandth of a degree is one point on this map.
const BOUNDS = [0, 0, 1, 1];
const SIZE = { width: 1000, height: 1000 };

const at = (id, x, more) => ({
  id,
  kind: 'stop',
  caption: 'Hotel Coma',
  lat: 0.5,
  lon: x / 1000,
  ...more,
});
const shown = (markers) => [...captionedIds(markers, BOUNDS, SIZE)].sort();

test('a caption gives way to the one before it, and to a selected marker’s', () => {
  expect(shown([at('a', 100), at('b', 140), at('c', 400)])).toEqual(['a', 'c']);
  expect(shown([at('a', 100), at('b', 140, { selected: true })])).toEqual(['b']);
});

test('a few people all keep their names, and a crowd only where there is room', () => {
  const people = (count) =>
    Array.from({ length: count }, (_, n) => at(`p${n}`, 100 + n, { kind: 'person' }));
  expect(shown(people(3))).toHaveLength(3);
  expect(shown([at('stop', 110), ...people(40)])).toEqual(['p0']);
});
