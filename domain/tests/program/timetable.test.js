import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { clockTime } from '../../clock.js';
import { formatTimetableTime, timetableOf } from '../../program/timetable.js';
import { draftOf, routed, stop } from './drafts.js';

const dayWith = (fields, driveMin) =>
  routed(draftOf(fields.map((own, n) => stop('ABCDEFGH'[n], n * 10, own))), driveMin * 60).days[0];
const shown = (minutes) => (minutes === null ? null : formatTimetableTime(minutes));
const times = (day) => timetableOf(day).map((row) => [shown(row.arrival), shown(row.departure)]);
const start = (plannedTime) => ({ type: 'start', plannedTime, stayMin: 30 });

test('departure is the later of plan and arrival, plus the stay; a start has no stay', () => {
  const day = dayWith([start('09:00'), { stayMin: 20 }, { plannedTime: '12:00', stayMin: 60 }], 45);
  assert.deepEqual(times(day), [
    [null, '09:00'],
    ['09:45', '10:05'],
    ['10:50', '13:00'],
  ]);
  assert.deepEqual(
    timetableOf(day).map((row) => row.departureIsEstimate),
    [false, true, false],
  );
});

test('a late arrival is named', () => {
  const lunch = { type: 'meal', plannedTime: '13:00', details: { meal: 'lunch' } };
  const [, row] = timetableOf(dayWith([start('12:00'), lunch], 80));
  assert.equal(row.warning, 'Arrives 13:20, lunch is at 13:00');
});

test('times out of order warn on the later stop, with or without routes', () => {
  const stops = [
    stop('A', 0, { plannedTime: '09:00' }),
    stop('B', 1),
    stop('C', 2, { plannedTime: '08:00' }),
  ];
  for (const { days } of [draftOf(stops), routed(draftOf(stops))]) {
    assert.deepEqual(
      timetableOf(days[0]).map((row) => row.warning),
      [null, null, 'Times out of order: 08:00 comes after 09:00 at A'],
    );
  }
});

test('no arrival is estimated across a stage without a route', () => {
  const { days } = draftOf([stop('A', 0, start('09:00')), stop('B', 10)]);
  assert.deepEqual(times(days[0])[1], [null, null]);
});

test("a time after midnight is tomorrow's", () => {
  const day = dayWith([start('23:00'), { plannedTime: '00:45' }], 90);
  assert.deepEqual(times(day)[1], ['00:30 next day', '00:45 next day']);
  assert.equal(timetableOf(day)[1].warning, null);
});

test('a border changes the clock', () => {
  const day = dayWith([start('10:00'), { plannedTime: '09:45' }], 30);
  const [spain, portugal] = day.stops;
  const stops = [
    { ...spain, timeZone: 'Europe/Madrid', utcOffsetMin: 60 },
    { ...portugal, timeZone: 'Europe/Lisbon', utcOffsetMin: 0 },
  ];
  const [, row] = timetableOf({ ...day, stops });
  assert.deepEqual([shown(row.arrival), row.clockChangeMin, row.warning], ['09:30', -60, null]);
});

test('it never departs before it arrives or before the planned time', () => {
  const fields = fc.record({
    plannedTime: fc.option(fc.nat(1439).map(clockTime)),
    stayMin: fc.option(fc.nat(300)),
  });
  const property = fc.property(fc.array(fields, { maxLength: 8 }), fc.nat(600), (stops, drive) => {
    for (const { arrival, planned, departure } of timetableOf(dayWith(stops, drive))) {
      if (arrival !== null) assert.ok(departure >= arrival);
      if (planned !== null) assert.ok(departure >= planned);
    }
  });
  fc.assert(property, { seed: 9, numRuns: 300 });
});
