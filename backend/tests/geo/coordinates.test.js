import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseCoordinates } from '../../app/geo/places/coordinates.js';

function assertReads(pasted, lat, lon) {
  const point = parseCoordinates(pasted);
  const isRight = point && Math.abs(point.lat - lat) < 1e-4 && Math.abs(point.lon - lon) < 1e-4;
  assert.ok(isRight, `${pasted} gave ${JSON.stringify(point)}`);
}

test('coordinates are read as people paste them', () => {
  for (const pasted of [
    '42.5561, 1.5723',
    ' 42.5561 1.5723\n',
    '42.5561\t1.5723',
    '42.5561,1.5723',
    '(42.5561; 1.5723)',
    '42,5561, 1,5723',
    '42,5561 1,5723',
    '42,5561;1,5723',
    '42.5561°N 1.5723°E',
    '42.5561° N, 1.5723° E',
    'N42.5561 E1.5723',
    '1.5723e 42.5561n',
    `42°33'22.0"N 1°34'20.3"E`,
    '42° 33′ 22″ N, 1° 34′ 20″ E',
    "N 42° 33.366' E 001° 34.338'",
    'Lat: 42.5561, Lon: 1.5723',
    'latitude 42.5561 longitude 1.5723',
    'geo:42.5561,1.5723?z=15',
    'https://www.google.com/maps/@42.5561,1.5723,15z',
    'https://www.google.com/maps/place/Coll/@42.5,1.5,12z/data=!4m6!3m5!8m2!3d42.5561!4d1.5723',
    'https://www.google.com/maps/search/?api=1&query=42.5561%2C1.5723',
    'https://maps.apple.com/?ll=42.5561,1.5723&q=Pin',
    'https://www.openstreetmap.org/#map=15/42.5561/1.5723',
    'https://www.openstreetmap.org/?mlat=42.5561&mlon=1.5723#map=9/42.1/1.1',
  ]) {
    assertReads(pasted, 42.5561, 1.5723);
  }
});

test('south and west are negative, however they are written', () => {
  for (const pasted of ['-34.9, -56.2', '−34.9 −56.2', `34°54'S 56°12'W`, 'S34.9 W56.2']) {
    assertReads(pasted, -34.9, -56.2);
  }
});

test('names, addresses and impossible positions are not coordinates', () => {
  for (const text of [
    '',
    '18 de Julio 1234',
    'N 20',
    '12 34',
    '42,5561',
    '91.0, 10.0',
    '10.0, 181.0',
    `42°61'N 1°10'E`,
    '42.5N 1.5S',
    'https://example.org/hotel',
  ]) {
    assert.equal(parseCoordinates(text), null, text);
  }
});

test('any position is read back from its decimals', () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((n) => n / 1e5);
  const separator = fc.constantFrom(', ', ',', ' ', '; ');
  const property = fc.property(degrees(90), degrees(180), separator, (lat, lon, between) =>
    assertReads(lat.toFixed(5) + between + lon.toFixed(5), lat, lon),
  );
  fc.assert(property, { seed: 2 });
});
