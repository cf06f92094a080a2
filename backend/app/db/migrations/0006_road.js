import { partOf, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('location_shares')
    .addColumn('rally_id', 'text', partOf('rallies'))
    .addColumn('user_id', 'text', partOf('users'))
    .addColumn('lat', 'double precision')
    .addColumn('lon', 'double precision')
    .addColumn('heading', 'double precision')
    .addColumn('updated_at', 'text')
    .addPrimaryKeyConstraint('location_shares_key', ['rally_id', 'user_id'])
    .execute();

  await db.schema
    .createTable('transfer_trips')
    .addColumn('rally_id', 'text', partOf('rallies'))
    .addColumn('user_id', 'text', partOf('users'))
    .addColumn('direction', 'text', required)
    .addPrimaryKeyConstraint('transfer_trips_key', ['rally_id', 'user_id'])
    .execute();
}
