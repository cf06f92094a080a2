import { api } from './http.js';
import { onChange, onFrame } from './socket.js';

/** 500 cars send 17 positions a second. A map takes them in batches. */
const BATCH_MS = 2000;

// Each clock may be wrong, so the one that makes the position older counts.
function withTime(position) {
  const fixedAt = Math.min(Date.parse(position.updatedAt), Date.now() - position.ageS * 1000);
  return { ...position, fixedAt };
}

function follow(rallyId, byUser, listener) {
  // Those heard of while the list is being fetched: the frame is at least as new as the answer.
  let heardMeanwhile = null;
  let timer = null;

  function announce() {
    clearTimeout(timer);
    timer = null;
    listener();
  }

  function hear(frame, position) {
    if (frame.rallyId !== rallyId) return;
    if (position) byUser.set(frame.userId, withTime(position));
    else byUser.delete(frame.userId);
    heardMeanwhile?.add(frame.userId);
    timer ??= setTimeout(announce, BATCH_MS);
  }

  async function refresh() {
    const heard = (heardMeanwhile = new Set());
    // Without a connection the last positions stay, and go on ageing.
    const positions = await api.get(`/rallies/${rallyId}/locations`).catch(() => null);
    if (!positions || heard !== heardMeanwhile) return;
    heardMeanwhile = null;
    for (const userId of byUser.keys()) if (!heard.has(userId)) byUser.delete(userId);
    for (const position of positions) {
      if (!heard.has(position.userId)) byUser.set(position.userId, withTime(position));
    }
    announce();
  }

  const stops = [
    onFrame('location', (frame) => hear(frame, frame)),
    onFrame('sharing', (frame) => !frame.active && hear(frame, null)),
    onChange(['members', 'rally'], (frame) => (!frame || frame.rallyId === rallyId) && refresh()),
  ];
  refresh();

  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
    heardMeanwhile = null;
  };
}

/**
 * A rally's `positions()`, each with `fixedAt` by this device's clock. `start(listener)` keeps
 * them up to date and tells of changes, until the function that it returns is called.
 */
export function createPositionWatch(rallyId) {
  const byUser = new Map();
  return {
    positions: () => [...byUser.values()],
    start: (listener) => follow(rallyId, byUser, listener),
  };
}
