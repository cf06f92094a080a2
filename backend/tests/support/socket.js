import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { findSession } from '../../app/services/accounts/sessions.js';
import { eventually } from './eventually.js';

export const socketUrl = (server) => `${server.url.replace('http', 'ws')}/api/v1/ws`;

export async function connectSocket(server, token) {
  const raw = new WebSocket(socketUrl(server), { headers: { authorization: `Bearer ${token}` } });
  const frames = [];
  const taken = new Set();
  const markers = new Set();
  raw.on('message', (data) => {
    const frame = JSON.parse(data);
    if (frame.type === 'marker') markers.add(frame.id);
    else frames.push(frame);
  });
  const closed = new Promise((resolve) => raw.on('close', resolve));
  await once(raw, 'open');
  raw.on('error', () => {});

  /** The oldest frame not yet taken that has this type, or passes this test. */
  function next(wanted) {
    const matches = typeof wanted === 'string' ? ({ type }) => type === wanted : wanted;
    return eventually(() => {
      const frame = frames.find((candidate) => !taken.has(candidate) && matches(candidate));
      if (!frame) throw new Error(`No frame ${wanted} among ${frames.map(({ type }) => type)}`);
      taken.add(frame);
      return frame;
    });
  }

  /**
   * Waits until this socket's frames are handled and all committed events have arrived, and gives
   * the frames not yet taken. It shows that something did not come, without a sleep.
   */
  async function settle() {
    raw.send(JSON.stringify({ type: 'ping' }));
    const pong = await next('pong');
    frames.splice(frames.indexOf(pong), 1);

    const { userId } = await findSession(server.ctx, token);
    const id = randomUUID();
    await server.ctx.emit({ userIds: [userId] }, { type: 'marker', id });
    await eventually(() => assert.ok(markers.has(id)));
    return frames.filter((frame) => !taken.has(frame));
  }

  return {
    raw,
    frames,
    next,
    settle,
    /** Resolves with the close code. */
    closed,
    send: (frame) => raw.send(JSON.stringify(frame)),
    close() {
      raw.close();
      return closed;
    },
  };
}
