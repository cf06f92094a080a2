import { randomUUID } from 'node:crypto';
import { blankDays } from '#domain/program/dayEdits.js';
import { DEFAULT_ROAD_OPTIONS } from '#domain/program/roadOptions.js';
import { attachPhoto } from '../media/photos.js';
import { storeDays } from '../program/storeDraft.js';
import { listedRally } from './listRallies.js';

export async function createRally(ctx, userId, fields) {
  const rallyId = randomUUID();
  const days = blankDays({ ...fields, idPrefix: randomUUID() });
  const createdAt = ctx.now().toISOString();
  const roadOptions = JSON.stringify(DEFAULT_ROAD_OPTIONS);

  await ctx.write(async (trx, emit) => {
    await attachPhoto(trx, userId, fields.coverUrl);
    await trx
      .insertInto('rallies')
      .values({ ...fields, id: rallyId, ownerId: userId, roadOptions, createdAt })
      .execute();
    const owner = { rallyId, userId, role: 'owner', status: 'approved', requestedAt: createdAt };
    await trx
      .insertInto('memberships')
      .values({ id: randomUUID(), ...owner })
      .execute();
    await storeDays(trx, { days: [] }, { rallyId, draftVersion: 0, days });
    emit({ userIds: [userId] }, { type: 'rally', rallyId });
  });
  return listedRally(ctx, userId, rallyId);
}
