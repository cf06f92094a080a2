import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from './support/client.js';
import { OPEN_WATER, PARIS, PLACES } from './support/demoRegion.js';
import { eventually } from './support/eventually.js';
import { createRally, draftOf, planDay, sendEdit } from './support/program.js';
import { serverForFile } from './support/server.js';

const server = await serverForFile();
const ana = await server.signUp('Ana');
const { port, stadium, carrasco, pocitos, prado } = PLACES;

const generate = (day, body) => ana.post(`/days/${day.id}/generate`, body);
const firstDay = async (rally) => (await draftOf(ana, rally)).days[0];
const staleness = (day) => day.stages.map(({ stale }) => stale);
const changeStop = (rally, day, at, changes) =>
  sendEdit(ana, rally, { type: 'changeStop', dayId: day.id, stopId: day.stops[at].id, changes });

async function routedRally(places) {
  const rally = await createRally(ana);
  const { body: day } = await generate(await planDay(ana, rally, places));
  return { rally, day };
}

/** Holds back the real engine's answers for the points that `isHeld` picks, until `release()`. */
function holdEngine(t, isHeld = () => true) {
  const { geo } = server.ctx;
  const route = geo.route.bind(geo);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const { mock } = t.mock.method(geo, 'route', async (points, options) => {
    if (isHeld(points)) await released;
    return route(points, options);
  });
  return { release, calls: () => mock.callCount() };
}

test('three stops give two stages on real roads, and the total is their sum', async () => {
  const { day } = await routedRally([port, stadium, carrasco]);
  const [a, b] = day.stages;
  assert.deepEqual(staleness(day), [false, false]);
  assert.ok(a.distanceM > 5300 && b.distanceM > 9100 && a.turns.length > 2 && b.durationS > 300);
  assert.deepEqual(
    [day.distanceM, day.durationS],
    [a.distanceM + b.distanceM, a.durationS + b.durationS],
  );
  assert.equal(day.revision, 1, 'generating raises no revision');
});

test('H, X, H is two stages, and a day with only H is 0 km and can be published', async () => {
  const { rally, day } = await routedRally([carrasco, stadium, carrasco]);
  assert.deepEqual(staleness(day), [false, false]);
  await planDay(ana, rally, [carrasco], 1);
  await ana.ok.post(`/rallies/${rally.id}/publish`);
  const { days } = await ana.ok.get(`/rallies/${rally.id}/program`);
  assert.deepEqual([days[1].distanceM, days[1].stages], [0, []]);
});

test('a waypoint changes only its stage, which remembers the line before', async () => {
  const { day } = await routedRally([port, stadium, carrasco]);
  const shaping = { revision: day.revision, waypoints: [prado] };
  const shaped = await ana.ok.put(`/stages/${day.stages[0].id}/waypoints`, shaping);
  assert.deepEqual(shaped.stages[0].staleCause, {
    reason: 'waypoints',
    by: { id: ana.id, name: 'Ana' },
  });
  const { stages } = (await generate(day)).body;
  assert.ok(stages[0].distanceM > day.stages[0].distanceM + 3000);
  assert.equal(stages[0].previous.geometry, day.stages[0].geometry);
  assert.deepEqual(stages[1], day.stages[1]);
});

test('one stage can be updated alone', async () => {
  const day = await planDay(ana, await createRally(ana), [port, stadium, carrasco]);
  assert.deepEqual(staleness((await generate(day, { stageId: day.stages[1].id })).body), [
    true,
    false,
  ]);
  assertRefused(await generate(day, { stageId: 'other' }), 404, 'gone_from_program');
});

test('after a note was edited, the stored routes are reused without the engine', async (t) => {
  const { rally, day } = await routedRally([port, stadium, carrasco]);
  await changeStop(rally, day, 1, { note: 'Gate 4' });
  assert.deepEqual(staleness(await firstDay(rally)), [true, true]);
  const engine = holdEngine(t, () => false);
  assert.deepEqual((await generate(day)).body.stages, day.stages);
  assert.equal(engine.calls(), 0);
});

test('with one of three stages unroutable, two are stored and the third keeps its line', async () => {
  const { rally, day } = await routedRally([port, stadium, pocitos, carrasco]);
  await changeStop(rally, day, 1, prado);
  await changeStop(rally, day, 3, PARIS);
  const answer = await generate(day);
  assertRefused(answer, 422, 'no_route');
  assert.equal(answer.body.message, 'No drivable route between these points');
  assert.deepEqual(
    answer.body.details.stages.map(({ stageId, explanation }) => [stageId, explanation]),
    [[day.stages[2].id, 'Paris is outside the region that this server has maps for.']],
  );
  const after = await firstDay(rally);
  assert.deepEqual(staleness(after), [false, false, true]);
  assert.equal(after.stages[2].geometry, day.stages[2].geometry);
});

test('a waypoint with no road near is named by its number', async () => {
  const { day } = await routedRally([port, carrasco]);
  const waypoints = [pocitos, OPEN_WATER];
  await ana.ok.put(`/stages/${day.stages[0].id}/waypoints`, { revision: day.revision, waypoints });
  const [failure] = (await generate(day)).body.details.stages;
  assert.equal(failure.explanation, 'Waypoint 2 has no road near it.');
});

test('an edit that lands while Generate runs leaves its stage stale', async (t) => {
  const rally = await createRally(ana);
  const day = await planDay(ana, rally, [port, stadium, carrasco]);
  const engine = holdEngine(t);
  const running = generate(day);
  await eventually(() => assert.equal(engine.calls(), 2));
  await changeStop(rally, day, 2, pocitos);
  engine.release();
  const { stages } = (await running).body;
  assert.deepEqual([stages[0].stale, stages[1].stale, stages[1].geometry], [false, true, null]);
});

test('a slow day stores its routes as they come, and a retry joins the work', async (t) => {
  const rally = await createRally(ana);
  const day = await planDay(ana, rally, [port, stadium, carrasco]);
  const engine = holdEngine(t, (points) => points[1].name === carrasco.name);
  const first = generate(day);
  await eventually(async () => assert.deepEqual(staleness(await firstDay(rally)), [false, true]));
  const retry = generate(day);
  await firstDay(rally);
  engine.release();
  for (const answer of [first, retry])
    assert.deepEqual(staleness((await answer).body), [false, false]);
  assert.equal(engine.calls(), 2);
});
