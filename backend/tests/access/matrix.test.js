import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadFrameHandlers } from '../../app/api/socket/incoming.js';
import { serverForFile } from '../support/server.js';
import { allRows } from '../support/tables.js';
import { attempts } from './attempts.js';
import { ROWS, SESSION_ROWS } from './rows.js';
import { buildWorld } from './world.js';

const server = await serverForFile();
const world = await buildWorld(server);
const rows = [...ROWS, ...SESSION_ROWS];

test('every route and every socket frame of the server has a row in rows.js', async () => {
  const served = [
    ...server.routes.map(({ method, url }) => `${method} ${url.replace('/api/v1', '')}`),
    ...(await loadFrameHandlers()).map(({ type }) => `FRAME ${type}`),
  ];
  assert.deepEqual([...new Set(rows.map(({ route }) => route))].sort(), served.sort());
});

for (const row of rows) {
  test(`who may ${row.route}${row.when ? ` (${row.when})` : ''}`, async () => {
    const outcomes = {};
    for await (const { standing, answer, before } of attempts(world, row)) {
      outcomes[standing] = answer.status >= 200 && answer.status < 300 ? 'ok' : answer.status;
      if (outcomes[standing] === 'ok') continue;
      assert.deepEqual(await allRows(server.ctx.db), before, `Refusing ${standing} changed data`);
    }
    assert.deepEqual(outcomes, row.expected);
  });
}
