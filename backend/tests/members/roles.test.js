import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { changeMember, membersOf, rallyWith } from '../support/members.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile({ region: false });

const statusesOf = (answers) => answers.map(({ status }) => (status < 300 ? 'done' : 'refused'));

/** The one owner's name, which the memberships and the rally must agree on. */
async function onlyOwner(viewer, rally) {
  const owners = (await membersOf(viewer, rally.id)).filter(({ role }) => role === 'owner');
  const { ownerId } = await viewer.ok.get(`/rallies/${rally.id}`);
  assert.deepEqual(
    owners.map(({ userId, status }) => [userId, status]),
    [[ownerId, 'approved']],
  );
  return owners[0].displayName;
}

test('nobody approves or promotes themselves', async () => {
  const standings = { ada: 'admin', ben: 'participant', pia: 'pending', dan: 'declined' };
  const { rally, owner, ada, ben, pia, dan } = await rallyWith(server, standings);
  const before = await membersOf(owner, rally.id);

  assertRefused(await changeMember(pia, pia, { status: 'approved' }), 403, 'not_allowed');
  assertRefused(await changeMember(dan, dan, { status: 'approved' }), 404, 'not_found');
  assertRefused(await changeMember(pia, pia, { role: 'admin' }), 403, 'not_allowed');
  assertRefused(await changeMember(ben, ben, { role: 'admin' }), 403, 'not_allowed');
  assertRefused(await changeMember(ada, ada, { role: 'owner' }), 403, 'not_allowed');
  const own = { status: 'approved', membershipIds: [pia.membershipId] };
  assertRefused(await pia.post(`/rallies/${rally.id}/decisions`, own), 403, 'not_allowed');
  assert.deepEqual(await membersOf(owner, rally.id), before);
});

test('nobody changes or removes the owner, who cannot leave', async () => {
  const { rally, owner, ada } = await rallyWith(server, { ada: 'admin' });
  for (const change of [{ role: 'admin' }, { role: 'participant' }, { status: 'removed' }]) {
    assertRefused(await changeMember(ada, owner, change), 403, 'owner_protected');
    assertRefused(await changeMember(owner, owner, change), 403, 'owner_protected');
  }
  assertRefused(await changeMember(ada, owner, { status: 'left' }), 403, 'not_allowed');
  assertRefused(await changeMember(owner, owner, { status: 'left' }), 409, 'owner_must_transfer');
  assert.equal(await onlyOwner(ada, rally), 'Olga');
});

test('ownership goes only to a member, and the former owner is an admin who can leave', async () => {
  const { rally, owner, ben, pia } = await rallyWith(server, {
    ben: 'participant',
    pia: 'pending',
  });
  const socket = await owner.connect();
  assertRefused(await changeMember(owner, pia, { role: 'owner' }), 409, 'not_a_member');
  await changeMember(owner, ben, { role: 'owner' });

  assert.equal(await onlyOwner(ben, rally), 'Ben');
  assert.equal((await socket.next('membership')).membership.role, 'admin');
  assertRefused(await owner.delete(`/rallies/${rally.id}`), 403, 'not_allowed');
  assert.equal((await changeMember(owner, owner, { status: 'left' })).body.status, 'left');
});

const RIVALS = {
  'a second transfer': ({ owner, ada }) => changeMember(owner, ada, { role: 'owner' }),
  'the heir leaving': ({ ben }) => changeMember(ben, ben, { status: 'left' }),
  'the heir being removed': ({ ada, ben }) => changeMember(ada, ben, { status: 'removed' }),
  'the heir deleting their account': ({ ben }) => ben.delete('/me'),
};

for (const [name, rival] of Object.entries(RIVALS)) {
  test(`there is exactly one owner when a transfer races ${name}`, async () => {
    const transfer = ({ owner, ben }) => changeMember(owner, ben, { role: 'owner' });
    for (const order of [
      [transfer, rival],
      [rival, transfer],
    ]) {
      const people = await rallyWith(server, { ada: 'admin', ben: 'participant' });
      const outcomes = statusesOf(await Promise.all(order.map((send) => send(people))));
      const transferred = outcomes[order.indexOf(transfer)] === 'done';
      assert.deepEqual(outcomes.sort(), ['done', 'refused']);
      assert.equal((await onlyOwner(people.ada, people.rally)) === 'Ben', transferred);
    }
  });
}

test('of two admins who demote each other at once, one stays an admin', async () => {
  const { ada, abe } = await rallyWith(server, { ada: 'admin', abe: 'admin' });
  const answers = await Promise.all([
    changeMember(ada, abe, { role: 'participant' }),
    changeMember(abe, ada, { role: 'participant' }),
  ]);
  assert.deepEqual(statusesOf(answers).sort(), ['done', 'refused']);
});

test('a promotion opens the code and the draft, and a demotion closes both at once', async () => {
  const { rally, owner, ben } = await rallyWith(server, { ben: 'participant' });
  const socket = await ben.connect();
  const paths = ['invite-code', 'draft'].map((part) => `/rallies/${rally.id}/${part}`);

  await changeMember(owner, ben, { role: 'admin' });
  assert.equal((await socket.next('membership')).membership.role, 'admin');
  for (const path of paths) await ben.ok.get(path);

  await changeMember(owner, ben, { role: 'participant' });
  for (const path of paths) assertRefused(await ben.get(path), 403, 'not_allowed');
  assert.equal((await socket.next('membership')).membership.role, 'participant');

  const seen = (await socket.settle()).length;
  await owner.ok.post(paths[0]);
  await owner.ok.patch(`/rallies/${rally.id}`, { endDate: '2090-05-15' });
  const later = (await socket.settle()).slice(seen).map(({ type }) => type);
  assert.deepEqual(
    later.filter((type) => type !== 'rally'),
    [],
  );
});
