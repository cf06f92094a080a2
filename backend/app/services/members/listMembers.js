import { can } from '#domain/permissions.js';
import { requireRight } from '../access.js';
import { nameOf } from './queries.js';

/** The members, in the order they asked. Editors also get the requests, and phone numbers. */
export async function listMembers({ db }, userId, rallyId) {
  const viewer = await requireRight(db, userId, rallyId, 'seeMembers');
  const seesRequests = can(viewer, 'decideRequests');
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id', 'userId', 'photoUrl', 'role', 'status'])
    .select(nameOf('users').as('displayName'))
    .$if(seesRequests, (query) => query.select(['requestedAt', 'earlierStatus']))
    .$if(can(viewer, 'seePhoneNumbers'), (query) => query.select('phone'))
    .where('rallyId', '=', rallyId)
    .where('status', 'in', seesRequests ? ['approved', 'pending'] : ['approved'])
    .orderBy('requestedAt')
    .orderBy('memberships.id')
    .execute();
}
