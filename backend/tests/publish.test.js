import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from './support/client.js';
import { PLACES } from './support/demoRegion.js';
import {
  createRally,
  draftOf,
  generateAndPublish,
  planDay,
  publishedRally,
  sendEdit,
} from './support/program.js';
import { serverForFile } from './support/server.js';

const server = await serverForFile();
const ana = await server.signUp('Ana');

const publish = (rally, body) => ana.post(`/rallies/${rally.id}/publish`, body);
const readProgram = (rally, headers) => ana.get(`/rallies/${rally.id}/program`, undefined, headers);

test('before the first publish there is no program', async () => {
  assertRefused(await readProgram(await createRally(ana)), 404, 'not_published');
});

test('publishing is refused while a stage is stale, and names it', async () => {
  const rally = await createRally(ana);
  const day = await planDay(ana, rally, [PLACES.port, PLACES.rodo]);
  const answer = await publish(rally);
  assertRefused(answer, 409, 'stale_stages');
  assert.deepEqual(answer.body.details.stages, [{ dayId: day.id, stageId: day.stages[0].id }]);
});

test('only the version that was reviewed is published', async () => {
  const rally = await createRally(ana);
  const { draftVersion } = await draftOf(ana, rally);
  await planDay(ana, rally, [PLACES.port]);
  assertRefused(await publish(rally, { draftVersion }), 409, 'draft_changed');
  assert.deepEqual((await publish(rally, { draftVersion: draftVersion + 1 })).body, { version: 1 });
});

test('the published copy stays as it is until the next publish, also over a restart', async () => {
  const rally = await publishedRally(ana);
  const etag = (await readProgram(rally)).headers.get('etag');
  await planDay(ana, rally, [PLACES.cerro, PLACES.prado], 1);
  await server.restart();
  assert.deepEqual(
    (await readProgram(rally, { 'accept-encoding': 'identity' })).body,
    rally.program,
  );
  assert.equal((await readProgram(rally, { 'if-none-match': etag })).status, 304);

  const socket = await ana.connect();
  const { version, days } = await generateAndPublish(ana, rally);
  assert.deepEqual([version, days.map(({ changedIn }) => changedIn)], [2, [1, 2, 1]]);
  assert.equal((await socket.next('published')).version, 2);
  assert.equal((await readProgram(rally, { 'if-none-match': etag })).status, 200);
});

test('an edit racing Publish cannot publish a stale stage', async () => {
  const rally = await publishedRally(ana);
  const [{ id: dayId, stages }] = rally.program.days;
  for (const waypoint of Object.values(PLACES).slice(2)) {
    const edit = { type: 'shapeStage', dayId, stageId: stages[0].id, waypoints: [waypoint] };
    const [, ...publishes] = await Promise.all([
      sendEdit(ana, rally, edit),
      publish(rally),
      draftOf(ana, rally).then(() => publish(rally)),
    ]);
    for (const { status, body } of publishes)
      assert.ok(status === 200 || body.code === 'stale_stages');
    const [published] = (await readProgram(rally)).body.days[0].stages;
    assert.equal(published.stale, false);
    assert.notDeepEqual(published.waypoints, [waypoint]);
    await ana.ok.post(`/days/${dayId}/generate`);
  }
});
