import * as z from 'zod';

/** Apps cannot see the protocol's own pings, so this is how they notice a dead connection. */
export default {
  type: 'ping',
  schema: z.object({}),
  handle: (_ctx, _userId, _frame, reply) => reply({ type: 'pong' }),
};
