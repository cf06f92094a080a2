import { addIndex, key, partOf, pointsTo, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('password_hash', 'text', required)
    .addColumn('display_name', 'text')
    .addColumn('phone', 'text')
    .addColumn('photo_url', 'text')
    .addColumn('created_at', 'text', required)
    .execute();
  await addIndex(db, 'users', ['photo_url']);

  await db.schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('user_id', 'text', partOf('users'))
    .addColumn('expires_at', 'text', required)
    .execute();
  await addIndex(db, 'sessions', ['user_id']);

  await db.schema
    .createTable('throttles')
    .addColumn('key_hash', 'text', key)
    .addColumn('attempts', 'integer', required)
    .addColumn('resets_at', 'text', required)
    .execute();

  await db.schema
    .createTable('media')
    .addColumn('url', 'text', key)
    .addColumn('uploader_id', 'text', pointsTo('users'))
    .addColumn('created_at', 'text', required)
    .execute();
  await addIndex(db, 'media', ['uploader_id']);
}
