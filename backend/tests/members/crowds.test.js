import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '#domain/limits.js';
import { assertRefused } from '../support/client.js';
import { inviteCodeOf, membersOf, rallyWith } from '../support/members.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile({ region: false });

const times = (count, make) => Array.from({ length: count }, make);

/** Straight into the database: signing up a thousand people would hash a thousand passwords. */
async function fill(rallyId, status, count) {
  const createdAt = server.ctx.now().toISOString();
  const ids = times(count, () => randomUUID());
  const users = ids.map((id) => ({ id, email: `${id}@example.org`, passwordHash: '', createdAt }));
  const membership = { rallyId, role: 'participant', status, requestedAt: createdAt };
  await server.ctx.write(async (trx) => {
    await trx.insertInto('users').values(users).execute();
    await trx
      .insertInto('memberships')
      .values(ids.map((id) => ({ id, userId: id, ...membership })))
      .execute();
  });
  return ids;
}

test('a hundred people at one address mistype and join, but guessing from there is stopped', async () => {
  const { rally, owner } = await rallyWith(server);
  const code = await inviteCodeOf(owner, rally.id);
  const crowd = await Promise.all(times(100, () => server.signUp('Driver')));
  const everybodyEnters = async (typed) => {
    const answers = await Promise.all(
      crowd.map((one) => one.post('/rallies/join', { code: typed })),
    );
    return [...new Set(answers.map(({ status }) => status))];
  };

  assert.deepEqual(await everybodyEnters('ZZZZZZ'), [404]);
  assert.deepEqual(await everybodyEnters(code), [200]);
  assert.equal((await membersOf(owner, rally.id)).length, 101);

  // No account uses up its own ten guesses, so it is the address that runs out.
  for (let round = 0; round < 4; round += 1) await everybodyEnters('ZZZZZZ');
  assert.deepEqual(await everybodyEnters('ZZZZZZ'), [429]);
  server.advanceClock(15 * 60_000);
});

test('a rally fills up to its limit in one decision, and no further', async () => {
  const { rally, owner } = await rallyWith(server);
  const code = await inviteCodeOf(owner, rally.id);
  const late = await server.signUp('Late');
  const approve = (membershipIds) =>
    owner.post(`/rallies/${rally.id}/decisions`, { status: 'approved', membershipIds });
  const [last, ...others] = await fill(rally.id, 'pending', LIMITS.membersPerRally);

  assertRefused(await late.post('/rallies/join', { code }), 400, 'too_many_waiting');
  assertRefused(await approve([last, ...others]), 400, 'too_many_members');
  assert.equal((await approve(others)).body.decided.length, LIMITS.membersPerRally - 1);

  const refusal = await owner.patch(`/memberships/${last}`, { status: 'approved' });
  assert.equal(refusal.body.message, 'A rally can have at most 1,000 members.');
  assertRefused(await late.post('/rallies/join', { code }), 400, 'too_many_members');
});
