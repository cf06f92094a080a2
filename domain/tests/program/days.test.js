import assert from 'node:assert/strict';
import { test } from 'node:test';
import { draftOf, edit, namesOf, refusedWith, routed, stop } from './drafts.js';

const fiveDays = () => routed(draftOf(...['A', 'B', 'C', 'D', 'E'].map((id) => [stop(id, 0)])));
const calendar = (program) =>
  program.days.map((day) => `${day.date.slice(5)} ${namesOf(day)}`.trim());
const withDates = (startDate, endDate, dropDays) =>
  edit(fiveDays(), { type: 'changeDates', startDate, endDate, idPrefix: 'n', dropDays });

test('five filled days moved by a week keep every stop', () => {
  const expected = ['04-03 A', '04-04 B', '04-05 C', '04-06 D', '04-07 E'];
  assert.deepEqual(calendar(withDates('2027-04-03', '2027-04-07')), expected);
});

test('an arrival day in front shifts nothing', () => {
  const expected = ['03-26', '03-27 A', '03-28 B', '03-29 C', '03-30 D', '03-31 E'];
  assert.deepEqual(calendar(withDates('2027-03-26', '2027-03-31')), expected);
  const inserted = edit(fiveDays(), { type: 'insertDay', id: 'n', afterDayId: null });
  assert.deepEqual(calendar(inserted), expected);
});

test('cut to three, the two days at risk are named and go only once confirmed', () => {
  assert.throws(() => withDates('2027-03-27', '2027-03-29'), /day 4 \(2027-03-30\), day 5/);
  const cut = withDates('2027-03-27', '2027-03-29', true);
  assert.deepEqual(calendar(cut), ['03-27 A', '03-28 B', '03-29 C']);
});

test('a day inserted or removed in the middle moves the later ones', () => {
  const longer = edit(fiveDays(), { type: 'insertDay', id: 'n', afterDayId: 'd-3' });
  assert.deepEqual(calendar(longer).slice(3), ['03-30 D', '03-31', '04-01 E']);
  const remove = { type: 'removeDay', dayId: 'd-3' };
  assert.throws(() => edit(fiveDays(), remove), refusedWith('days_have_stops'));
  assert.deepEqual(calendar(edit(fiveDays(), { ...remove, dropDays: true })).slice(3), ['03-30 E']);
});

test('impossible ranges are refused', () => {
  assert.throws(() => withDates('2027-03-27', '2027-03-26'), refusedWith('ends_before_start'));
  assert.throws(() => withDates('2027-03-27', '2027-05-26'), /at most 60 days/);
  assert.equal(withDates('2027-03-27', '2027-05-25').days.length, 60);
  assert.throws(() => withDates('2027-02-29', '2027-03-31'), /real date/);
  const only = { type: 'removeDay', dayId: 'd-0' };
  assert.throws(() => edit(draftOf([]), only), refusedWith('last_day'));
});
