import { readdir } from 'node:fs/promises';
import pLimit from 'p-limit';
import { Refusal } from '#domain/refusal.js';
import { parseInput, toRefusal } from '../errors.js';

const FRAMES_DIR = new URL('../frames/', import.meta.url);
const WAITING_FRAMES = 32;

/**
 * Each file in frames/ exports `{type, schema, handle(ctx, userId, frame, reply)}` by default.
 * `reply(frame)` answers that one socket.
 */
export async function loadFrameHandlers() {
  const files = await readdir(FRAMES_DIR);
  const modules = await Promise.all(files.map((file) => import(new URL(file, FRAMES_DIR))));
  return modules.map((module) => module.default);
}

function parseJson(data) {
  try {
    return JSON.parse(data);
  } catch {
    return undefined;
  }
}

/** Handles one socket's frames one at a time, so that a person's messages keep their order. */
export function receiveFrames(ctx, { socket, userId, send }, handlers) {
  const inTurn = pLimit(1);
  const reply = (frame) => send(JSON.stringify(frame));

  async function handle(frame) {
    const handler = handlers.find(({ type }) => type === frame?.type);
    if (!handler) throw new Refusal('unknown_frame');
    const { value, error } = parseInput(handler.schema, frame);
    if (error) throw error;
    await handler.handle(ctx, userId, value, reply);
  }

  function refuse(error, frame) {
    const { status, code, message, details } = toRefusal(error, ctx.log);
    const clientId = typeof frame?.clientId === 'string' ? frame.clientId : undefined;
    reply({ type: 'error', code, message, status, details, clientId });
  }

  socket.on('message', async (data) => {
    if (socket.readyState !== socket.OPEN) return;
    // A sender faster than the database waits in its own buffer, not in our memory.
    if (inTurn.pendingCount >= WAITING_FRAMES) socket.pause();
    const frame = parseJson(data);
    await inTurn(() => handle(frame).catch((error) => refuse(error, frame)));
    if (socket.isPaused && inTurn.pendingCount === 0) socket.resume();
  });
}
