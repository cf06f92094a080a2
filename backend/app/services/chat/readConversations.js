import { nameOrDeleted } from '#domain/chat/wording.js';
import { requireRight } from '../access.js';
import { membersOf, partnerIdOf, rallyChat, userIdsOf } from './conversationAccess.js';
import { unreadCount } from './readMarks.js';
import { findMessages } from './readMessages.js';

async function readPartner(db, conversation, userId) {
  const partner = await db
    .selectFrom('users')
    .innerJoin('memberships', 'memberships.userId', 'users.id')
    .select(['userId', 'displayName', 'photoUrl', 'status'])
    .where('users.id', '=', partnerIdOf(conversation, userId))
    .where('rallyId', '=', conversation.rallyId)
    .executeTakeFirst();
  return {
    userId: partner?.userId ?? null,
    displayName: nameOrDeleted(partner?.displayName),
    photoUrl: partner?.photoUrl ?? null,
    inRally: partner?.status === 'approved',
  };
}

/** The conversation as `userId` sees it in the list. Each query reads a few rows of an index. */
export async function describeConversation(db, userId, conversation) {
  const { id, rallyId, kind, title, createdAt } = conversation;
  const [lastMessage = null] = await findMessages(db, rallyId, (query) =>
    query.where('conversationId', '=', id).orderBy('seq', 'desc').limit(1),
  );
  const mark = await db
    .selectFrom('conversationMembers')
    .select(['readSeq', 'sentSinceRead'])
    .where('conversationId', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return {
    id,
    rallyId,
    kind,
    title,
    createdAt,
    memberIds: await userIdsOf(membersOf(db, conversation)),
    partner: kind === 'direct' ? await readPartner(db, conversation, userId) : null,
    lastMessage,
    readSeq: mark?.readSeq ?? 0,
    unreadCount: unreadCount(lastMessage?.seq ?? 0, mark ?? {}),
  };
}

/** The rally chat, then the caller's groups and direct conversations, newest first. */
export function listConversations(ctx, userId, rallyId) {
  return ctx.read(async (trx) => {
    await requireRight(trx, userId, rallyId, 'talk');
    const own = await trx
      .selectFrom('conversationMembers as member')
      .innerJoin('conversations', 'conversations.id', 'member.conversationId')
      .selectAll('conversations')
      .where('member.userId', '=', userId)
      .where('member.rallyId', '=', rallyId)
      .where('kind', '!=', 'rally')
      .orderBy('createdAt', 'desc')
      .execute();
    return Promise.all(
      [rallyChat(rallyId), ...own].map((one) => describeConversation(trx, userId, one)),
    );
  });
}
