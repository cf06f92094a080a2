import { addIndex, key, required, startingAt } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('rallies')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('description', 'text', startingAt(''))
    .addColumn('cover_url', 'text')
    .addColumn('owner_id', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('start_date', 'text', required)
    .addColumn('end_date', 'text', required)
    .addColumn('published_start_date', 'text')
    .addColumn('published_end_date', 'text')
    .addColumn('published_version', 'integer', startingAt(0))
    .addColumn('draft_version', 'integer', startingAt(0))
    .addColumn('road_options', 'text', required)
    .addColumn('published_at', 'text')
    // When the last published day is over. An editor can move finishes_at away from it.
    .addColumn('ends_at', 'text')
    .addColumn('finishes_at', 'text')
    .addColumn('created_at', 'text', required)
    .execute();
  await addIndex(db, 'rallies', ['owner_id']);
  await addIndex(db, 'rallies', ['cover_url']);
}
