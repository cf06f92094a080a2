import { sql } from 'kysely';
import { addIndex, key, partOf, pointsTo, required } from '../columns.js';

const onePerRally = (db, table, column, value) =>
  db.schema
    .createIndex(`${table}_one_${column}`)
    .unique()
    .on(table)
    .column('rally_id')
    .where(sql.ref(column), '=', sql.lit(value))
    .execute();

export async function up(db) {
  await db.schema
    .createTable('memberships')
    .addColumn('id', 'text', key)
    .addColumn('rally_id', 'text', partOf('rallies'))
    .addColumn('user_id', 'text', partOf('users'))
    .addColumn('role', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('earlier_status', 'text')
    .addColumn('requested_at', 'text', required)
    .addColumn('decided_by', 'text', pointsTo('users'))
    .addColumn('decided_at', 'text')
    .addUniqueConstraint('memberships_once', ['rally_id', 'user_id'])
    .execute();
  await addIndex(db, 'memberships', ['user_id']);
  await addIndex(db, 'memberships', ['decided_by']);
  await onePerRally(db, 'memberships', 'role', 'owner');

  // A code outlives its rally, so that an old invitation never leads into another one.
  await db.schema
    .createTable('invite_codes')
    .addColumn('code', 'text', key)
    .addColumn('rally_id', 'text', pointsTo('rallies'))
    .addColumn('active', 'integer', required)
    .execute();
  await addIndex(db, 'invite_codes', ['rally_id']);
  await onePerRally(db, 'invite_codes', 'active', 1);

  await db.schema
    .createTable('member_history')
    .addColumn('rally_id', 'text', partOf('rallies'))
    .addColumn('seq', 'integer', required)
    .addColumn('action', 'text', required)
    .addColumn('actor_id', 'text', pointsTo('users'))
    .addColumn('subject_id', 'text', pointsTo('users'))
    .addColumn('created_at', 'text', required)
    .addPrimaryKeyConstraint('member_history_key', ['rally_id', 'seq'])
    .execute();
  await addIndex(db, 'member_history', ['actor_id']);
  await addIndex(db, 'member_history', ['subject_id']);
}
