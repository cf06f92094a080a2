import { randomUUID } from 'node:crypto';
import { withoutMuted } from './topics.js';

/** With no `conversationId`, its subject is the rally's announcements. */
export const pushFrame = ({ id, rallyId, conversationId = null, title, body }) => ({
  type: 'push',
  id,
  rallyId,
  conversationId,
  title,
  body,
});

/**
 * Sends a push to those of `userIds` who want the topic, with the transaction that causes it, and
 * keeps it for each until they have received it. It is deleted with the account of `namedUserId`.
 */
export async function sendPush(ctx, trx, emit, { topic, userIds, ...content }) {
  const recipients = await withoutMuted(trx, topic, userIds);
  if (recipients.length === 0) return;
  const push = { ...content, id: randomUUID(), createdAt: ctx.now().toISOString() };
  await trx
    .insertInto('pushes')
    .values(recipients.map((userId) => ({ ...push, userId })))
    .execute();

  const { id, rallyId } = push;
  emit({ rallyId, userIds: recipients }, pushFrame(push));
  ctx.log.info({ pushId: id, topic, rallyId, recipients: recipients.length }, 'Sending a push');
}
