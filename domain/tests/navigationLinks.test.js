import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { navigationParts } from '../driving/navigationLinks.js';
import { LIMITS } from '../limits.js';

const pointsOf = (count) =>
  Array.from({ length: count }, (_, at) => ({ lat: 42.5 + at / 100, lon: 1.5 + at / 100 }));

/** The points that an app would read from a link, after the one it starts from. */
function linkedPoints(url) {
  const query = new URL(url).searchParams;
  const destination = query.get('destination') ?? query.get('daddr') ?? query.get('ll');
  return [...(query.get('waypoints')?.split('|') ?? []), destination].map((pair) =>
    pair.split(',').map(Number),
  );
}

test('a stage with nine waypoints is one Google Maps link, and with ten it is two', () => {
  assert.equal(navigationParts(pointsOf(11), 'google').length, 1);
  assert.deepEqual(
    navigationParts(pointsOf(12), 'google').map((part) => part.via.length),
    [5, 4],
  );
});

test('a Google Maps link names the stops, the waypoints and the roads to avoid', () => {
  const [{ url }] = navigationParts(pointsOf(4), 'google', {
    avoidMotorways: true,
    avoidFerries: true,
  });
  assert.equal(
    url,
    'https://www.google.com/maps/dir/?api=1&origin=42.5%2C1.5&destination=42.53%2C1.53' +
      '&waypoints=42.51%2C1.51%7C42.52%2C1.52&travelmode=driving&avoid=highways%2Cferries',
  );
});

test('in every app the parts join up, keep its limits and drop no waypoint', () => {
  const microdegrees = (limit) =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((n) => n / 1e6);
  const point = fc.record({ lat: microdegrees(90), lon: microdegrees(180) });
  const stage = fc.array(point, {
    minLength: 2,
    maxLength: LIMITS.waypointsPerStage + 2,
    size: 'max',
  });
  const apps = fc.constantFrom(
    ['google', 9],
    ['googleInPhoneBrowser', 3],
    ['apple', 0],
    ['waze', 0],
  );

  fc.assert(
    fc.property(stage, apps, (points, [app, limit]) => {
      const parts = navigationParts(points, app);
      assert.deepEqual(
        parts.flatMap(({ url }) => linkedPoints(url)),
        points.slice(1).map(({ lat, lon }) => [lat, lon]),
      );
      parts.forEach(({ from, via, url }, at) => {
        assert.equal(from, parts[at - 1]?.to ?? points[0]);
        assert.ok(via.length <= limit);
        assert.ok(url.length <= 2048);
      });
    }),
    { seed: 5 },
  );
});
