import { addIndex, key, partOf, pointsTo, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('days')
    .addColumn('id', 'text', key)
    .addColumn('rally_id', 'text', partOf('rallies'))
    .addColumn('position', 'integer', required)
    .addColumn('date', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('revision', 'integer', required)
    // The rally's draft_version when this day last changed, so that apps fetch only what is new.
    .addColumn('draft_version', 'integer', required)
    .execute();
  await addIndex(db, 'days', ['rally_id']);

  await db.schema
    .createTable('stops')
    .addColumn('id', 'text', key)
    .addColumn('day_id', 'text', partOf('days'))
    .addColumn('position', 'integer', required)
    .addColumn('type', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lon', 'double precision', required)
    .addColumn('planned_time', 'text')
    .addColumn('note', 'text')
    .addColumn('stay_min', 'integer')
    .addColumn('details', 'text', required)
    .addColumn('time_zone', 'text', required)
    .addColumn('linked_stop_id', 'text')
    .execute();
  await addIndex(db, 'stops', ['day_id']);
  await addIndex(db, 'stops', ['linked_stop_id']);

  await db.schema
    .createTable('stages')
    .addColumn('id', 'text', key)
    .addColumn('day_id', 'text', partOf('days'))
    .addColumn('from_stop_id', 'text', required)
    .addColumn('to_stop_id', 'text', required)
    .addColumn('waypoints', 'text', required)
    .addColumn('road_options', 'text', required)
    // Null while the route is up to date.
    .addColumn('stale_reason', 'text')
    .addColumn('stale_by', 'text', pointsTo('users'))
    .addColumn('route', 'text', required)
    .execute();
  await addIndex(db, 'stages', ['day_id']);
  await addIndex(db, 'stages', ['stale_by']);

  await db.schema
    .createTable('published_programs')
    .addColumn('rally_id', 'text', partOf('rallies'))
    .addColumn('version', 'integer', required)
    .addColumn('gzipped_json', 'bytea', required)
    .addPrimaryKeyConstraint('published_programs_key', ['rally_id', 'version'])
    .execute();
}
