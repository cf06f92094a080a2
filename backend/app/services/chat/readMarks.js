import { addMembers, lockConversation, requireConversation } from './conversationAccess.js';
import { lastSeqOf } from './readMessages.js';

/** Message numbers have no gaps, so this takes no counting however long the conversation is. */
export const unreadCount = (lastSeq, { readSeq = 0, sentSinceRead = 0 }) =>
  lastSeq - readSeq - sentSinceRead;

async function changeMark(trx, conversation, userId, narrow) {
  if (conversation.kind === 'rally') await addMembers(trx, conversation, [userId]);
  const mark = trx
    .updateTable('conversationMembers')
    .where('conversationId', '=', conversation.id)
    .where('userId', '=', userId);
  return narrow(mark).returning(['readSeq', 'sentSinceRead']).executeTakeFirst();
}

/** Sending is not reading: a queued message may go out before its writer has seen what came. */
export const countOwnMessage = (trx, conversation, userId) =>
  changeMark(trx, conversation, userId, (mark) =>
    mark.set((eb) => ({ sentSinceRead: eb('sentSinceRead', '+', 1) })),
  );

/** The mark only moves forward, and the person's other devices are told. */
export function markRead(ctx, userId, conversationId, seq) {
  return ctx.write(async (trx, emit) => {
    const conversation = await requireConversation(trx, userId, conversationId);
    await lockConversation(trx, conversation, ctx.now());
    const lastSeq = await lastSeqOf(trx, conversationId);
    const readSeq = Math.min(seq, lastSeq);
    const sentSinceRead = trx
      .selectFrom('messages')
      .select((eb) => eb.fn.countAll().filterWhere('senderId', '=', userId).as('own'))
      .where('conversationId', '=', conversationId)
      .where('seq', '>', readSeq);
    const moved = await changeMark(trx, conversation, userId, (mark) =>
      mark.set({ readSeq, sentSinceRead }).where('readSeq', '<', readSeq),
    );
    if (!moved) return;

    const { rallyId } = conversation;
    const unread = { readSeq, unreadCount: unreadCount(lastSeq, moved) };
    emit({ rallyId, userIds: [userId] }, { type: 'read', rallyId, conversationId, ...unread });
  });
}
