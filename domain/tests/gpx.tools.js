// Needs gpsbabel and xmllint, so .ci/run runs it and `npm test` does not.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { writeGpx } from '../driving/gpx.js';
import { day } from './support/drive.js';

const run = (command, args, input) => execFileSync(command, args, { input, encoding: 'utf8' });

function readByGpsbabel(format) {
  const gpx = writeGpx({ name: 'Tour', drives: [day], format });
  run('xmllint', ['--noout', '-'], gpx);
  const args = ['-i', 'gpx', '-f', '-', '-x', 'transform,trk=rte', '-o', 'geojson', '-F', '-'];
  const { features } = JSON.parse(run('gpsbabel', args, gpx));
  const ofType = (type) => features.filter(({ geometry }) => geometry.type === type);
  return {
    stops: ofType('Point').map(({ properties }) => properties.name),
    latitudes: ofType('LineString').map(({ geometry }) =>
      geometry.coordinates.map(([, lat]) => lat),
    ),
  };
}

const stops = ['Ordino', 'Café & Bar <Süd>', '1984'];

test('gpsbabel reads every stop and the whole line of a track', () => {
  assert.deepEqual(readByGpsbabel('track'), {
    stops,
    latitudes: [[42.5, 42.55, 42.6, 42.6, 42.7]],
  });
});

test('gpsbabel reads every stop and waypoint of a route', () => {
  assert.deepEqual(readByGpsbabel('route'), {
    stops,
    latitudes: [[42.5, 42.52, 42.58, 42.6, 42.7]],
  });
});
