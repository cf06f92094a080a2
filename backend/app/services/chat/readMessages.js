import { nameOrDeleted } from '#domain/chat/wording.js';
import { requireConversation } from './conversationAccess.js';

/** The messages of one rally that `narrow(query)` selects, as members get them. */
export async function findMessages(db, rallyId, narrow) {
  const rows = await narrow(
    db
      .selectFrom('messages')
      .leftJoin('users', 'users.id', 'messages.senderId')
      .selectAll('messages')
      .select(['users.displayName as senderName', 'users.photoUrl as senderPhotoUrl']),
  ).execute();
  if (rows.length === 0) return [];

  const mentioned = new Map(rows.map(({ id }) => [id, []]));
  const mentions = await db
    .selectFrom('mentions')
    .selectAll()
    .where('messageId', 'in', [...mentioned.keys()])
    .execute();
  for (const { messageId, userId } of mentions) mentioned.get(messageId).push(userId);

  return rows.map((row) => ({
    ...row,
    rallyId,
    senderName: nameOrDeleted(row.senderName),
    mentions: mentioned.get(row.id).sort(),
  }));
}

/** Oldest first: the first ones that follow `after`, or else the last ones that precede `before`. */
export async function listMessages(ctx, userId, conversationId, { after, before, limit }) {
  const { rallyId } = await requireConversation(ctx.db, userId, conversationId);
  const forwards = after !== undefined;
  const messages = await findMessages(ctx.db, rallyId, (query) =>
    query
      .where('conversationId', '=', conversationId)
      .$if(forwards, (page) => page.where('seq', '>', after))
      .$if(before !== undefined, (page) => page.where('seq', '<', before))
      .orderBy('seq', forwards ? 'asc' : 'desc')
      .limit(limit),
  );
  return forwards ? messages : messages.reverse();
}

export async function lastSeqOf(db, conversationId) {
  const { seq } = await db
    .selectFrom('messages')
    .select((eb) => eb.fn.max('seq').as('seq'))
    .where('conversationId', '=', conversationId)
    .executeTakeFirst();
  return seq ?? 0;
}
