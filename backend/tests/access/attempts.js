import { allRows, restoreRows } from '../support/tables.js';

/** Opens a socket, sends the frame if there is one, and answers as a request would. */
async function overSocket(caller, frame) {
  const socket = await caller.connect().catch((error) => error);
  if (socket instanceof Error) return { status: Number(/\d{3}/.exec(socket.message)) };
  if (frame) socket.send(frame);
  const frames = await socket.settle();
  await socket.close();
  return { status: frames.find(({ type }) => type === 'error')?.status ?? 200, body: frames };
}

function send(caller, route, { body, query, ...params }) {
  const [method, pattern] = route.split(' ');
  if (method === 'FRAME') return overSocket(caller, { type: pattern, ...body });
  if (pattern === '/ws') return overSocket(caller);
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  return caller.request(method, query ? `${path}?${new URLSearchParams(query)}` : path, body);
}

/**
 * Tries a row as each of `standings`. Gives `{standing, answer, before}`, where `before` is the
 * database ahead of the request, and puts the database back when the loop goes on.
 */
export async function* attempts(world, row, standings = Object.keys(world.people)) {
  const { ctx } = world.server;
  world.rows ??= await allRows(ctx.db);
  for (const standing of standings) {
    const caller = world.people[standing];
    try {
      const request = { id: world.rally.id, ...(await row.request(world, caller)) };
      const before = await allRows(ctx.db);
      yield { standing, before, answer: await send(caller, row.route, request) };
    } finally {
      await restoreRows(ctx, world.rows);
    }
  }
}
