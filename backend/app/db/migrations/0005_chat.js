import { addIndex, key, partOf, pointsTo, required, startingAt } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('conversations')
    .addColumn('id', 'text', key)
    .addColumn('rally_id', 'text', partOf('rallies'))
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text')
    .addColumn('created_at', 'text', required)
    .execute();
  await addIndex(db, 'conversations', ['rally_id']);

  await db.schema
    .createTable('conversation_members')
    .addColumn('conversation_id', 'text', partOf('conversations'))
    .addColumn('rally_id', 'text', partOf('rallies'))
    .addColumn('user_id', 'text', partOf('users'))
    .addPrimaryKeyConstraint('conversation_members_key', ['conversation_id', 'user_id'])
    .execute();
  await addIndex(db, 'conversation_members', ['user_id', 'rally_id']);

  await db.schema
    .createTable('messages')
    .addColumn('id', 'text', key)
    .addColumn('conversation_id', 'text', partOf('conversations'))
    .addColumn('seq', 'integer', required)
    .addColumn('sender_id', 'text', pointsTo('users'))
    .addColumn('client_id', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('photo_url', 'text')
    .addColumn('mentions', 'text', startingAt('[]'))
    .addColumn('sent_at', 'text', required)
    .addUniqueConstraint('messages_in_order', ['conversation_id', 'seq'])
    .addUniqueConstraint('messages_once', ['sender_id', 'client_id'])
    .execute();
  await addIndex(db, 'messages', ['photo_url']);
}
