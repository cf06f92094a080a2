import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import sharp from 'sharp';
import { PLACES } from './support/demoRegion.js';
import { uploadPhoto } from './support/photos.js';
import { storageForTest } from './support/processes.js';
import { createRally, draftOf, generateAndPublish, planDay, sendEdit } from './support/program.js';

const KILLS = 20;
const pausesMs = fc.sample(fc.integer({ min: 0, max: 120 }), { seed: 8, numRuns: KILLS });

// Each kind of work has a `write(person, n)` that resolves once the server has acknowledged it, and
// a `check(person)` that looks for everything acknowledged so far, and for anything half done.

function edits(rally) {
  let acknowledged = 0;
  return {
    async write(person, n) {
      const { days } = await draftOf(person, rally);
      const titles = days.map(({ id }) => ({ type: 'setDayTitle', dayId: id, title: `${n}` }));
      assert.equal((await sendEdit(person, rally, { type: 'batch', edits: titles })).status, 200);
      acknowledged = n;
    },
    async check(person) {
      const { days } = await draftOf(person, rally);
      assert.equal(new Set(days.map(({ title, revision }) => `${title} ${revision}`)).size, 1);
      assert.ok(Number(days[0].title) >= acknowledged);
    },
  };
}

function publishes(rally) {
  let acknowledged;
  return {
    async write(person, n) {
      const stops = [PLACES.port, PLACES.plaza, n % 2 ? PLACES.rodo : PLACES.palace];
      await planDay(person, rally, stops);
      acknowledged = await generateAndPublish(person, rally);
    },
    async check(person) {
      const program = await person.ok.get(`/rallies/${rally.id}/program`);
      const { publishedVersion } = await person.ok.get(`/rallies/${rally.id}`);
      assert.equal(program.version, publishedVersion);
      assert.ok(program.version >= acknowledged.version);
      if (program.version === acknowledged.version) assert.deepEqual(program, acknowledged);

      const [{ stops, stages }] = (await draftOf(person, rally)).days;
      assert.deepEqual(
        stages.map(({ fromStopId, toStopId }) => [fromStopId, toStopId]),
        [0, 1].map((index) => [stops[index].id, stops[index + 1].id]),
      );
      assert.ok(stages.every(({ stale, geometry }) => stale || geometry));
    },
  };
}

function uploads() {
  const unchecked = [];
  return {
    write: async (person) => unchecked.push(await uploadPhoto(person)),
    async check(person) {
      for (const url of unchecked.splice(0).flatMap((full) => [full, `${full}?size=thumb`])) {
        await sharp(await person.ok.get(url)).stats();
      }
    },
  };
}

function messages(rally) {
  const acknowledged = [];
  const stored = [];
  const path = `/conversations/${rally.id}/messages`;
  return {
    async write(person, n) {
      const socket = await person.connect();
      socket.send({ type: 'message', conversationId: rally.id, clientId: `m${n}`, text: `${n}` });
      const id = await new Promise((resolve, reject) => {
        socket.raw.on('close', reject).on('message', (data) => {
          const frame = JSON.parse(data);
          if (frame.type === 'message' && frame.clientId === `m${n}`) resolve(frame.id);
        });
      });
      acknowledged.push(id);
      await socket.close();
    },
    async check(person) {
      let page;
      do {
        page = await person.ok.get(`${path}?after=${stored.length}&limit=200`);
        stored.push(...page);
      } while (page.length > 0);
      assert.ok(stored.every(({ seq }, index) => seq === index + 1));
      const storedIds = new Set(stored.map(({ id }) => id));
      assert.deepEqual(
        acknowledged.filter((id) => !storedIds.has(id)),
        [],
      );
    },
  };
}

test(`killed ${KILLS} times at work, the server loses nothing and half applies nothing`, async (t) => {
  const storage = await storageForTest(t);
  const serve = () => storage.serve({ RATE_LIMITS: 'off' });
  let server = await serve();
  const ana = await server.signUp('Ana');
  const kinds = [
    edits(await createRally(ana)),
    publishes(await createRally(ana)),
    uploads(),
    messages(await createRally(ana)),
  ];
  let writes = 0;

  for (const pauseMs of pausesMs) {
    const person = server.as(ana);
    const writeOnce = ({ write }) => write(person, (writes += 1));
    let killed = false;
    async function writeUntilKilled(kind) {
      try {
        while (!killed) await writeOnce(kind);
      } catch (error) {
        if (!killed || error instanceof assert.AssertionError) throw error;
      }
    }

    await Promise.all(kinds.map(writeOnce));
    const writing = Promise.all(kinds.map(writeUntilKilled));
    await sleep(pauseMs);
    killed = true;
    await Promise.all([server.stop('SIGKILL'), writing]);

    server = await serve();
    for (const { check } of kinds) await check(server.as(ana));
  }
});
