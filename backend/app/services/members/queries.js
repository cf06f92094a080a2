import { sql } from 'kysely';

/** The name of a joined user. Through the API, somebody can join before setting up a profile. */
export const nameOf = (user) =>
  sql`case when ${sql.ref(`${user}.id`)} is not null
    then coalesce(${sql.ref(`${user}.displayName`)}, 'Unnamed member') end`;

export const selectMemberships = (db) =>
  db
    .selectFrom('memberships')
    .leftJoin('users as decider', 'decider.id', 'memberships.decidedBy')
    .selectAll('memberships')
    .select(nameOf('decider').as('deciderName'));

export async function countWithStatus(db, rallyId, status) {
  const { count } = await db
    .selectFrom('memberships')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('rallyId', '=', rallyId)
    .where('status', '=', status)
    .executeTakeFirstOrThrow();
  return Number(count);
}
