import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from './support/client.js';
import { PLACES } from './support/demoRegion.js';
import { rallyWith } from './support/members.js';
import {
  createRally,
  draftOf,
  generateAndPublish,
  planDay,
  publishedRally,
} from './support/program.js';
import { serverForFile } from './support/server.js';

const server = await serverForFile();
const ana = await server.signUp('Ana');

const change = (editor, rally, changes) => editor.patch(`/rallies/${rally.id}`, changes);
const read = (member, rally) => member.ok.get(`/rallies/${rally.id}`);
const calendar = async (rally) =>
  (await draftOf(ana, rally)).days.map(({ date, stops }) => `${date.slice(5)}:${stops.length}`);

test('a new rally has its days, its owner, and avoids motorways', async () => {
  const rally = await createRally(ana, { name: '  Café & Bar <Süd> ' });
  const { name, status, memberCount, membership } = rally;
  assert.deepEqual(
    [name, status, memberCount, membership.role],
    ['Café & Bar <Süd>', 'draft', 1, 'owner'],
  );
  assert.deepEqual(await calendar(rally), ['03-27:0', '03-28:0', '03-29:0']);
  assert.equal((await draftOf(ana, rally)).roadOptions.avoidMotorways, true);
  assert.deepEqual((await ana.ok.get('/rallies'))[0], rally);
});

test('impossible rallies are refused and leave nothing behind', async () => {
  const ben = await server.signUp('Ben');
  const create = (fields) =>
    ben.post('/rallies', {
      name: 'Tour',
      startDate: '2027-03-27',
      endDate: '2027-03-29',
      ...fields,
    });
  assertRefused(await create({ endDate: '2027-03-26' }), 400, 'ends_before_start');
  assertRefused(await create({ endDate: '2027-05-26' }), 400, 'too_many_days');
  assertRefused(await create({ startDate: '2027-02-30' }), 400, 'bad_input');
  assertRefused(await create({ name: 'x'.repeat(121) }), 400, 'bad_input');
  assertRefused(await create({ coverUrl: '/api/v1/media/not-mine' }), 400, 'photo_not_yours');
  assert.deepEqual(await ben.ok.get('/rallies'), []);
});

test('moving the dates keeps every stop, and cutting them waits for a confirmation', async () => {
  const rally = await createRally(ana);
  for (const index of [0, 1, 2]) await planDay(ana, rally, [PLACES.port], index);
  await change(ana, rally, { startDate: '2099-04-03', endDate: '2099-04-05' });
  await change(ana, rally, { startDate: '2099-04-02' });
  assert.deepEqual(await calendar(rally), ['04-02:0', '04-03:1', '04-04:1', '04-05:1']);

  const cut = { name: 'Shorter', endDate: '2099-04-03' };
  const answer = await change(ana, rally, cut);
  assertRefused(answer, 409, 'days_have_stops');
  assert.deepEqual(
    answer.body.details.days.map(({ date }) => date),
    ['2099-04-04', '2099-04-05'],
  );
  assert.equal((await read(ana, rally)).name, rally.name);
  await change(ana, rally, { ...cut, dropDays: true });
  assert.deepEqual(await calendar(rally), ['04-02:0', '04-03:1']);
});

test('participants see the published dates until the next publish', async () => {
  const { rally, owner, ben } = await rallyWith(server, { ben: 'participant' });
  await generateAndPublish(owner, rally);
  await change(owner, rally, { endDate: '2090-05-20' });
  const endDates = async () => [
    (await read(owner, rally)).endDate,
    (await read(ben, rally)).endDate,
  ];
  assert.deepEqual(await endDates(), ['2090-05-20', rally.endDate]);
  await generateAndPublish(owner, rally);
  assert.deepEqual(await endDates(), ['2090-05-20', '2090-05-20']);
});

test('a rally finishes when its last day is over where it takes place, and can be reopened', async (t) => {
  t.after(() => server.setClock(Date.now()));
  const day = new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10);
  const rally = await publishedRally(ana, { startDate: day, endDate: day });
  const status = async () => (await read(ana, rally)).status;
  assert.equal((await change(ana, rally, { finished: true })).body.status, 'finished');
  assert.equal((await change(ana, rally, { finished: false })).body.status, 'published');

  // Montevideo is three hours behind UTC.
  server.setClock(Date.parse(day) + 26.9 * 3_600_000);
  assert.equal(await status(), 'published');
  server.advanceClock(0.2 * 3_600_000);
  assert.equal(await status(), 'finished');
  await change(ana, rally, { finished: false });
  await generateAndPublish(ana, rally);
  assert.equal(await status(), 'published');
});

test('deleting a rally tells its members and closes it to them', async () => {
  const { rally, owner, ben } = await rallyWith(server, { ben: 'admin' });
  assertRefused(await ben.delete(`/rallies/${rally.id}`), 403, 'not_allowed');
  const socket = await ben.connect();
  await owner.ok.delete(`/rallies/${rally.id}`);
  assert.equal((await socket.next('rally')).rallyId, rally.id);
  assertRefused(await ben.get(`/rallies/${rally.id}`), 404, 'not_found');
});
