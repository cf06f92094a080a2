import { addIndex, key, partOf, pointsTo, required, startingAt } from '../columns.js';

const maybePartOf = (table) => (column) => column.references(`${table}.id`).onDelete('cascade');

async function createConversations(db) {
  await db.schema
    .createTable('conversations')
    .addColumn('id', 'text', key)
    .addColumn('rally_id', 'text', partOf('rallies'))
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text')
    // The two people of a direct conversation, in the order of their ids.
    .addColumn('first_user_id', 'text', pointsTo('users'))
    .addColumn('second_user_id', 'text', pointsTo('users'))
    .addColumn('created_at', 'text', required)
    .addUniqueConstraint('one_for_a_pair', ['first_user_id', 'second_user_id', 'rally_id'])
    .execute();
  await addIndex(db, 'conversations', ['rally_id']);
  await addIndex(db, 'conversations', ['second_user_id']);

  // The rally chat is open to all approved members. Its rows here only say how far each has read.
  await db.schema
    .createTable('conversation_members')
    .addColumn('conversation_id', 'text', partOf('conversations'))
    .addColumn('rally_id', 'text', partOf('rallies'))
    .addColumn('user_id', 'text', partOf('users'))
    .addColumn('read_seq', 'integer', startingAt(0))
    .addColumn('sent_since_read', 'integer', startingAt(0))
    .addPrimaryKeyConstraint('conversation_members_key', ['conversation_id', 'user_id'])
    .execute();
  await addIndex(db, 'conversation_members', ['user_id', 'rally_id']);
}

async function createMessages(db) {
  await db.schema
    .createTable('messages')
    .addColumn('id', 'text', key)
    .addColumn('conversation_id', 'text', partOf('conversations'))
    .addColumn('seq', 'integer', required)
    .addColumn('sender_id', 'text', pointsTo('users'))
    .addColumn('client_id', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('photo_url', 'text')
    .addColumn('sent_at', 'text', required)
    .addUniqueConstraint('messages_in_order', ['conversation_id', 'seq'])
    .addUniqueConstraint('messages_once', ['sender_id', 'client_id', 'conversation_id'])
    .execute();
  await addIndex(db, 'messages', ['photo_url']);

  await db.schema
    .createTable('mentions')
    .addColumn('message_id', 'text', partOf('messages'))
    .addColumn('user_id', 'text', partOf('users'))
    .addPrimaryKeyConstraint('mentions_key', ['message_id', 'user_id'])
    .execute();
  await addIndex(db, 'mentions', ['user_id']);

  await db.schema
    .createTable('announcements')
    .addColumn('id', 'text', key)
    .addColumn('rally_id', 'text', partOf('rallies'))
    .addColumn('seq', 'integer', required)
    .addColumn('author_id', 'text', pointsTo('users'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('created_at', 'text', required)
    .addUniqueConstraint('announcements_in_order', ['rally_id', 'seq'])
    .execute();
  await addIndex(db, 'announcements', ['author_id']);
}

async function createPushes(db) {
  // A row lasts until one of the person's devices has received the push.
  await db.schema
    .createTable('pushes')
    .addColumn('id', 'text', required)
    .addColumn('user_id', 'text', partOf('users'))
    .addColumn('rally_id', 'text', partOf('rallies'))
    .addColumn('conversation_id', 'text', maybePartOf('conversations'))
    .addColumn('named_user_id', 'text', maybePartOf('users'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('created_at', 'text', required)
    .addPrimaryKeyConstraint('pushes_key', ['user_id', 'id'])
    .execute();

  await db.schema
    .createTable('muted_topics')
    .addColumn('user_id', 'text', partOf('users'))
    .addColumn('topic', 'text', required)
    .addPrimaryKeyConstraint('muted_topics_key', ['user_id', 'topic'])
    .execute();
}

export async function up(db) {
  await createConversations(db);
  await createMessages(db);
  await createPushes(db);
}
