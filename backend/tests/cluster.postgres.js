// Two server processes on one PostgreSQL and one media folder.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from './support/client.js';
import { PLACES } from './support/demoRegion.js';
import { eventually } from './support/eventually.js';
import { rallyWith } from './support/members.js';
import { uploadPhoto } from './support/photos.js';
import { startPostgres } from './support/postgres.js';
import { storageForTest } from './support/processes.js';
import { draftOf, generateAndPublish, planDay } from './support/program.js';

const postgres = await startPostgres();
after(postgres.remove);

/** Both start at once on an empty database. The owner uses `left`, and Ben and Cleo use `right`. */
async function startPair(t) {
  const storage = await storageForTest(t, { postgresUrl: postgres.url });
  const [left, right] = await Promise.all([storage.serve(), storage.serve()]);
  const { rally, owner, ben, cleo } = await rallyWith(left, { ben: 'admin', cleo: 'participant' });
  return { storage, left, right, rally, owner, ben: right.as(ben), cleo: right.as(cleo) };
}

const say = (socket, rally, text, more) =>
  socket.send({ type: 'message', conversationId: rally.id, text, ...more });

const framesOfType = (socket, type) => socket.frames.filter((frame) => frame.type === type);

const healthOf = async ({ url }) => (await fetch(`${url}/health`)).status;

test('messages, photos, pushes and positions cross between servers', async (t) => {
  const { rally, owner, cleo } = await startPair(t);
  const [ownerSocket, cleoSocket] = [await owner.connect(), await cleo.connect()];

  const [text, photoUrl] = ['山'.repeat(4000), await uploadPhoto(owner)];
  say(ownerSocket, rally, text, { photoUrl, mentions: [cleo.id] });
  assert.equal((await cleoSocket.next('message')).text, text);
  assert.equal((await cleoSocket.next('push')).conversationId, rally.id);
  await cleo.ok.get(photoUrl);

  await cleo.ok.put(`/rallies/${rally.id}/sharing`, { active: true });
  cleoSocket.send({ type: 'location', rallyId: rally.id, lat: -34.9, lon: -56.2 });
  const { userId, lat } = await ownerSocket.next('location');
  assert.deepEqual([userId, lat], [cleo.id, -34.9]);
});

test('messages sent through both at once reach everyone in one order', async (t) => {
  const { rally, owner, cleo } = await startPair(t);
  const sockets = [await owner.connect(), await cleo.connect()];
  for (let n = 0; n < 100; n += 1) say(sockets[n % 2], rally, `${n}`);

  const inOrder = Array.from({ length: 100 }, (_, n) => n + 1);
  for (const socket of sockets) {
    await eventually(() =>
      assert.deepEqual(
        framesOfType(socket, 'message').map(({ seq }) => seq),
        inOrder,
      ),
    );
  }
});

test('program changes cross, and of two edits on one revision one wins', async (t) => {
  const { rally, owner, ben, cleo } = await startPair(t);
  const [benSocket, cleoSocket] = [await ben.connect(), await cleo.connect()];

  for (const destination of [PLACES.rodo, PLACES.prado]) {
    await planDay(owner, rally, [PLACES.port, destination]);
    await benSocket.next('draft');
    const program = await generateAndPublish(owner, rally);
    assert.equal((await cleoSocket.next('published')).version, program.version);
    assert.deepEqual(await cleo.ok.get(`/rallies/${rally.id}/program`), program);
  }
  assert.deepEqual(framesOfType(cleoSocket, 'draft'), []);

  const { id, revision } = (await draftOf(owner, rally)).days[1];
  const body = { revision, stops: [{ ...PLACES.cerro, type: 'poi' }] };
  const answers = await Promise.all(
    [owner, ben].map((editor) => editor.put(`/days/${id}/stops`, body)),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test('access lost on one server is lost on the other at once', async (t) => {
  const { left, rally, owner, ben, cleo } = await startPair(t);
  const [ownerSocket, benSocket, cleoSocket] = await Promise.all(
    [owner, ben, cleo].map((person) => person.connect()),
  );

  await owner.ok.patch(`/memberships/${ben.membershipId}`, { role: 'participant' });
  assertRefused(await ben.get(`/rallies/${rally.id}/invite-code`), 403, 'not_allowed');

  await owner.ok.patch(`/memberships/${cleo.membershipId}`, { status: 'removed' });
  assertRefused(await cleo.get(`/rallies/${rally.id}/members`), 404, 'not_found');
  say(ownerSocket, rally, 'For members only');
  await benSocket.next('message');

  await left.as(cleo).ok.post('/auth/logout');
  assert.equal(await cleoSocket.closed, 4401);
  assert.deepEqual(framesOfType(cleoSocket, 'message'), []);
});

test('throttles on passwords and codes hold across both', async (t) => {
  const { left, right, cleo } = await startPair(t);
  async function statusesOf(guess) {
    const answers = await Promise.all(
      Array.from({ length: 16 }, (_, n) => guess(n % 2 ? left : right)),
    );
    return answers.map(({ status }) => status).sort();
  }
  const tenThenThrottled = (status) => [...Array(10).fill(status), ...Array(6).fill(429)];

  const wrongPassword = { email: cleo.email, password: 'a guess' };
  assert.deepEqual(
    await statusesOf((server) => server.anonymous.post('/auth/login', wrongPassword)),
    tenThenThrottled(401),
  );
  assert.deepEqual(
    await statusesOf((server) => server.as(cleo).post('/rallies/join', { code: 'ZZZZZZ' })),
    tenThenThrottled(404),
  );
});

test('when one is killed, its people move to the other and lose nothing', async (t) => {
  const { left, right, rally, owner, cleo } = await startPair(t);
  const [ownerSocket, cleoSocket] = [await owner.connect(), await cleo.connect()];
  const texts = Array.from({ length: 60 }, (_, n) => `${n}`);
  const sendAll = (socket) => texts.forEach((text) => say(socket, rally, text, { clientId: text }));

  sendAll(ownerSocket);
  await ownerSocket.next('message');
  await left.stop('SIGKILL');
  const movedSocket = await right.as(owner).connect();
  sendAll(movedSocket);
  say(movedSocket, rally, 'Done');

  await cleoSocket.next(({ text }) => text === 'Done');
  assert.deepEqual(
    framesOfType(cleoSocket, 'message').map(({ text }) => text),
    [...texts, 'Done'],
  );
});

for (const mode of ['fast', 'immediate']) {
  test(`both recover by themselves from a restart of PostgreSQL (${mode})`, async (t) => {
    const { left, right, rally, owner, cleo } = await startPair(t);
    const [busySocket, idleSocket] = [await owner.connect(), await cleo.connect()];
    for (let n = 0; n < 300; n += 1) say(busySocket, rally, `${n}`);
    await idleSocket.next('message');

    await postgres.stop(mode);
    try {
      // Events could be missed now, so apps are told to reconnect and catch up.
      assert.equal(await idleSocket.closed, 1012);
      assertRefused(await cleo.get('/rallies'), 503, 'database_unavailable');
      assert.equal(await healthOf(left), 503);
    } finally {
      await postgres.start();
    }

    for (const server of [left, right]) {
      await eventually(async () => assert.equal(await healthOf(server), 200));
    }
    const last = framesOfType(idleSocket, 'message').at(-1);
    const path = `/conversations/${rally.id}/messages?after=${last.seq - 1}&limit=1`;
    assert.equal((await cleo.ok.get(path))[0].id, last.id);

    const [ownerSocket, cleoSocket] = [await owner.connect(), await cleo.connect()];
    say(ownerSocket, rally, 'Back again');
    await cleoSocket.next(({ text }) => text === 'Back again');
  });
}
