import { PUSH_TOPICS } from '#domain/chat/schemas.js';

/** For each topic, whether this person gets its pushes. */
export async function readTopics(db, userId) {
  const muted = await db
    .selectFrom('mutedTopics')
    .select('topic')
    .where('userId', '=', userId)
    .execute();
  const isOn = (topic) => !muted.some((row) => row.topic === topic);
  return Object.fromEntries(PUSH_TOPICS.map((topic) => [topic, isOn(topic)]));
}

export function changeTopics(ctx, userId, changes) {
  return ctx.write(async (trx) => {
    for (const [topic, on] of Object.entries(changes)) {
      const row = { userId, topic };
      const change = on
        ? trx.deleteFrom('mutedTopics').where((eb) => eb.and(row))
        : trx
            .insertInto('mutedTopics')
            .values(row)
            .onConflict((conflict) => conflict.doNothing());
      await change.execute();
    }
    return readTopics(trx, userId);
  });
}

export async function withoutMuted(db, topic, userIds) {
  if (userIds.length === 0) return [];
  const rows = await db
    .selectFrom('mutedTopics')
    .select('userId')
    .where('userId', 'in', userIds)
    .where('topic', '=', topic)
    .execute();
  const muted = new Set(rows.map(({ userId }) => userId));
  return userIds.filter((userId) => !muted.has(userId));
}
