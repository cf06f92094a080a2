import { requireRight } from '../access.js';
import { nameOf } from './queries.js';

/** One entry for each of `subjectIds`. The caller has locked the rally. No entry holds a code. */
export async function recordHistory(trx, now, { rallyId, actorId, action, subjectIds = [null] }) {
  const { last } = await trx
    .selectFrom('memberHistory')
    .select((eb) => eb.fn.max('seq').as('last'))
    .where('rallyId', '=', rallyId)
    .executeTakeFirstOrThrow();
  const entry = { rallyId, actorId, action, createdAt: now.toISOString() };
  const entries = subjectIds.map((subjectId, index) => ({
    ...entry,
    subjectId,
    seq: (last ?? 0) + index + 1,
  }));
  await trx.insertInto('memberHistory').values(entries).execute();
}

/** Newest first. A name is null once its account is deleted. */
export async function readHistory({ db }, userId, rallyId, { before, limit }) {
  await requireRight(db, userId, rallyId, 'readHistory');
  return db
    .selectFrom('memberHistory as entry')
    .leftJoin('users as actor', 'actor.id', 'entry.actorId')
    .leftJoin('users as subject', 'subject.id', 'entry.subjectId')
    .select(['entry.seq', 'entry.action', 'entry.actorId', 'entry.subjectId', 'entry.createdAt'])
    .select([nameOf('actor').as('actorName'), nameOf('subject').as('subjectName')])
    .where('entry.rallyId', '=', rallyId)
    .$if(before !== undefined, (query) => query.where('entry.seq', '<', before))
    .orderBy('entry.seq', 'desc')
    .limit(limit)
    .execute();
}
