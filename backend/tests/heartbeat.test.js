import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import WebSocket from 'ws';
import { startTestServer } from './support/server.js';
import { socketUrl } from './support/socket.js';

// In a file of its own, because a mocked clearInterval cannot stop another server's real timers.
test('a heartbeat drops the socket that stopped answering', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const server = await startTestServer();
  t.after(server.close);
  const person = await server.signUp();
  const live = await person.connect();
  const dead = new WebSocket(socketUrl(server), ['bearer', person.token], { autoPong: false });
  await once(dead, 'open');

  t.mock.timers.tick(30_000);
  await once(live.raw, 'ping');
  await live.settle();
  t.mock.timers.tick(30_000);

  assert.equal((await once(dead, 'close'))[0], 1006);
  assert.deepEqual(await live.settle(), []);
});
