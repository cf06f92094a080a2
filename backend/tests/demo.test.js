import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { overnightStays } from '#domain/program/hotels.js';
import { STOP_TYPES } from '#domain/program/stopTypes.js';
import { seedSampleRally } from '../../scripts/demo/seedSampleRally.js';
import { PACKAGE_DIR } from '../app/core/paths.js';
import { membersOf } from './support/members.js';
import { storageForTest } from './support/processes.js';
import { serverForFile } from './support/server.js';

const server = await serverForFile();
const { rally, program, people } = await seedSampleRally(server);
const stages = program.days.flatMap((day) => day.stages);

test('the sample rally has every type of entry, a two-night hotel and clean, shaped stages', () => {
  const types = new Set(program.days.flatMap((day) => day.stops.map(({ type }) => type)));
  assert.deepEqual([...types].sort(), Object.keys(STOP_TYPES).sort());
  assert.deepEqual(
    overnightStays(program).map((stay) => stay?.night),
    [1, 2, undefined],
  );
  assert.ok(stages.some(({ waypoints }) => waypoints.length > 1));
  assert.deepEqual(
    stages.flatMap(({ flags }) => flags),
    [],
  );
});

test('the sample rally has a request waiting, talk, an announcement, posts and positions', async () => {
  const members = await membersOf(people.ines, rally.id);
  assert.equal(members.filter(({ status }) => status === 'pending').length, 1);
  const read = (list) => people.helen.ok.get(`/rallies/${rally.id}/${list}`);
  for (const list of ['announcements', 'posts', 'locations'])
    assert.ok((await read(list)).length > 0);
  for (const { id } of await read('conversations')) {
    assert.ok((await people.helen.ok.get(`/conversations/${id}/messages`)).length > 1);
  }
});

test('the demo prints sign-ins that work, and keeps away from the real data folder', async (t) => {
  const storage = await storageForTest(t, { region: false });
  const demo = await storage.serve(
    {},
    { command: [process.execPath, join(PACKAGE_DIR, 'scripts/demo.js')] },
  );
  const [, email, password] = /organizer +(\S+) +(\S+)/.exec(demo.output());
  assert.ok((await demo.anonymous.ok.post('/auth/login', { email, password })).token);
  assert.equal((await demo.stop()).code, 0);
  assert.deepEqual(readdirSync(storage.dataDir), []);
});
