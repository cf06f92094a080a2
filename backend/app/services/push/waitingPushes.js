import { pushFrame } from './sendPush.js';

/** The frames of the pushes that no device of this person has received, oldest first. */
export async function waitingPushes(ctx, userId) {
  const pushes = await ctx.db
    .selectFrom('pushes')
    .innerJoin('memberships', (join) =>
      join
        .onRef('memberships.userId', '=', 'pushes.userId')
        .onRef('memberships.rallyId', '=', 'pushes.rallyId'),
    )
    .selectAll('pushes')
    .where('pushes.userId', '=', userId)
    .where('memberships.status', '=', 'approved')
    .orderBy('pushes.createdAt')
    .execute();
  return pushes.map(pushFrame);
}

/** `receipts` are `{userId, id}`. */
export function dropReceivedPushes(ctx, receipts) {
  return ctx.write(async (trx) => {
    for (const receipt of receipts) {
      await trx
        .deleteFrom('pushes')
        .where((eb) => eb.and(receipt))
        .execute();
    }
  });
}
