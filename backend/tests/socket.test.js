import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import WebSocket from 'ws';
import { serverForFile } from './support/server.js';
import { socketUrl } from './support/socket.js';

const server = await serverForFile();

test('a browser offers its token as a subprotocol, which is not echoed', async () => {
  const { token } = await server.signUp();
  const socket = new WebSocket(socketUrl(server), ['bearer', token]);
  await once(socket, 'open');
  assert.equal(socket.protocol, 'bearer');
  socket.close();
});

test('the handshake is refused with no token, a wrong one or one in the address', async () => {
  const { token } = await server.signUp();
  const url = socketUrl(server);
  for (const attempt of [[url], [url, ['bearer', 'made-up']], [`${url}?token=${token}`]]) {
    await assert.rejects(once(new WebSocket(...attempt), 'open'), /401/);
  }
});

test('the server hangs up on a handshake that it refuses', async () => {
  for (const path of ['/api/v1/ws', '/api/v1/elsewhere']) {
    const connection = connect(new URL(server.url).port, '127.0.0.1');
    connection.write(
      `GET ${path} HTTP/1.1\r\nHost: test\r\nConnection: upgrade\r\nUpgrade: websocket\r\n\r\n`,
    );
    assert.match(await text(connection), /^HTTP\/1.1 40[01]/);
  }
});

test('events arrive after the commit, in order and whole, on all devices of their audience', async () => {
  const [ana, bruno] = [await server.signUp(), await server.signUp()];
  const [phone, laptop, other] = [await ana.connect(), await ana.connect(), await bruno.connect()];
  const audience = { userIds: [ana.id] };
  const long = { type: 'note', text: '🏔'.repeat(9000) };
  const frames = [long, long, { type: 'note', text: 'short' }];

  const undone = server.ctx.write(async (_trx, emit) => {
    emit(audience, { type: 'undone' });
    throw new Error('rolled back');
  });
  await assert.rejects(undone, /rolled back/);
  await server.ctx.write(async (_trx, emit) => frames.forEach((frame) => emit(audience, frame)));

  assert.deepEqual(await phone.settle(), frames);
  assert.deepEqual(await laptop.settle(), frames);
  assert.deepEqual(await other.settle(), []);
});

test('a flood of frames is answered in full', async () => {
  const socket = await (await server.signUp()).connect();
  for (let n = 0; n < 5000; n += 1) socket.send({ type: 'nonsense', clientId: `${n}` });
  const answers = await socket.settle();
  assert.deepEqual(
    answers.map(({ code, clientId }) => `${code} ${clientId}`),
    Array.from({ length: 5000 }, (_, n) => `unknown_frame ${n}`),
  );
});

test('a socket closes when its session expires', async () => {
  const socket = await (await server.signUp()).connect();
  server.advanceClock(91 * 24 * 60 * 60_000);
  assert.equal(await socket.closed, 4401);
});
