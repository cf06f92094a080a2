import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatAge, freshness } from '../positions.js';

const MINUTE = 60_000;

test('a position is grey after 10 minutes and gone after 2 hours', () => {
  const ages = [0, 10 * MINUTE, 10 * MINUTE + 1, 120 * MINUTE, 120 * MINUTE + 1];
  assert.deepEqual(ages.map(freshness), ['fresh', 'fresh', 'greyed', 'greyed', 'gone']);
});

test('an age reads in whole minutes', () => {
  const ages = [-5000, 59_999, MINUTE, 65.9 * MINUTE];
  assert.deepEqual(ages.map(formatAge), ['just now', 'just now', '1 min ago', '1 h 05 min ago']);
});

test('a position never looks fresher as it gets older', () => {
  const rank = (ms) => ['fresh', 'greyed', 'gone'].indexOf(freshness(ms));
  const age = fc.integer({ min: 0, max: 180 * MINUTE });
  fc.assert(
    fc.property(age, age, (ms, more) => rank(ms + more) >= rank(ms)),
    { seed: 1 },
  );
});
