import { addIndex, key, partOf, pointsTo, required } from '../columns.js';

export async function up(db) {
  // A row means that sharing is on. It ends with the session that switched it on.
  await db.schema
    .createTable('location_shares')
    .addColumn('rally_id', 'text', partOf('rallies'))
    .addColumn('user_id', 'text', partOf('users'))
    .addColumn('session_key', 'text', (column) =>
      column.notNull().references('sessions.token_hash').onDelete('cascade'),
    )
    .addColumn('lat', 'double precision')
    .addColumn('lon', 'double precision')
    .addColumn('heading', 'double precision')
    .addColumn('fixed_at', 'text')
    .addColumn('received_at', 'text')
    .addPrimaryKeyConstraint('location_shares_key', ['rally_id', 'user_id'])
    .execute();
  await addIndex(db, 'location_shares', ['user_id']);
  await addIndex(db, 'location_shares', ['session_key']);

  // A post keeps its stop's name, since it outlives the stop.
  await db.schema
    .createTable('posts')
    .addColumn('id', 'text', key)
    .addColumn('rally_id', 'text', partOf('rallies'))
    .addColumn('seq', 'integer', required)
    .addColumn('author_id', 'text', pointsTo('users'))
    .addColumn('client_id', 'text')
    .addColumn('text', 'text')
    .addColumn('photo_url', 'text')
    .addColumn('stop_id', 'text')
    .addColumn('stop_name', 'text')
    .addColumn('created_at', 'text', required)
    .addUniqueConstraint('posts_in_order', ['rally_id', 'seq'])
    .addUniqueConstraint('posts_once', ['author_id', 'rally_id', 'client_id'])
    .execute();
  await addIndex(db, 'posts', ['photo_url']);

  await db.schema
    .createTable('transfer_trips')
    .addColumn('id', 'text', key)
    .addColumn('rally_id', 'text', partOf('rallies'))
    .addColumn('user_id', 'text', partOf('users'))
    .addColumn('direction', 'text', required)
    .addColumn('origin_name', 'text', required)
    .addColumn('origin_lat', 'double precision', required)
    .addColumn('origin_lon', 'double precision', required)
    .addColumn('legs', 'text', required)
    .addUniqueConstraint('transfer_trips_one_each', ['rally_id', 'user_id'])
    .execute();
  await addIndex(db, 'transfer_trips', ['user_id']);
}
