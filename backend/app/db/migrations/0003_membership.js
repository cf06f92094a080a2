import { addIndex, key, partOf, pointsTo, required } from '../columns.js';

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
}
