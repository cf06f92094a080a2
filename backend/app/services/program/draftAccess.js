import { Refusal } from '#domain/refusal.js';
import { lockRally, requireRight } from '../access.js';

/** Locks the rally first, so that neither the right nor the draft changes until `trx` ends. */
export async function lockFor(trx, userId, rallyId, right) {
  await lockRally(trx, rallyId);
  return requireRight(trx, userId, rallyId, right);
}

const notFound = () => new Refusal('not_found');

export const placeOfDay = (db, dayId) =>
  db
    .selectFrom('days')
    .select(['id as dayId', 'rallyId'])
    .where('id', '=', dayId)
    .executeTakeFirstOrThrow(notFound);

export const placeOfStage = (db, stageId) =>
  db
    .selectFrom('stages')
    .innerJoin('days', 'days.id', 'stages.dayId')
    .select(['dayId', 'rallyId'])
    .where('stages.id', '=', stageId)
    .executeTakeFirstOrThrow(notFound);
