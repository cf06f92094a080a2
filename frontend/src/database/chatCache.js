import * as z from 'zod';
import { rallyKey, readCache, withCache, writeCache } from './cache.js';

// Enough to see what was last said. The room on the device is for the roadbook.
const KEPT_MESSAGES = 30;

export const messageSchema = z.looseObject({
  seq: z.int(),
  text: z.string(),
  senderName: z.string(),
  mentions: z.array(z.string()),
  sentAt: z.iso.datetime(),
});

const outboxSchema = z.array(
  z.looseObject({ clientId: z.string(), conversationId: z.string(), text: z.string() }),
);

const keyOf = (rallyId, conversationId, name) =>
  rallyKey(rallyId, `chat/${conversationId}/${name}`);

export const readMessages = ({ rallyId, id }) =>
  readCache(keyOf(rallyId, id, 'messages'), z.array(messageSchema));

export const keepMessages = ({ rallyId, id }, messages) =>
  writeCache(keyOf(rallyId, id, 'messages'), messages.slice(-KEPT_MESSAGES));

export const readTyped = (rallyId, id) => readCache(keyOf(rallyId, id, 'typed'), z.string());

export const keepTyped = (rallyId, id, text) => writeCache(keyOf(rallyId, id, 'typed'), text);

/** Erases what is kept of a rally's other conversations. */
export function keepOnlyConversations(rallyId, conversations) {
  const isListed = (key) => conversations.some(({ id }) => key.startsWith(keyOf(rallyId, id, '')));
  return withCache(({ erase }) =>
    erase((key) => key.startsWith(rallyKey(rallyId, 'chat/')) && !isListed(key)),
  );
}

export const readOutbox = (rallyId) => readCache(rallyKey(rallyId, 'outbox'), outboxSchema);

/** Changes what is stored, not a copy of it: a browser's other tabs keep their messages there too. */
export function changeOutbox(rallyId, change) {
  const key = rallyKey(rallyId, 'outbox');
  const stored = withCache(async ({ read, write }) =>
    write(key, change((await read(key, outboxSchema)) ?? [])),
  );
  // With the storage full, the message still goes out for as long as the app stays open.
  return stored.catch(() => {});
}
