import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  connectAll,
  conversationsOf,
  framesOf,
  say,
  startDirect,
  startGroup,
} from './support/chat.js';
import { assertRefused } from './support/client.js';
import { admit, rallyWith } from './support/members.js';
import { uploadPhoto } from './support/photos.js';
import { serverForFile } from './support/server.js';

const server = await serverForFile({ region: false });

const THREE = { ben: 'participant', cleo: 'participant' };
const sorted = (people) => people.map(({ id }) => id).sort();
const setStatus = (actor, person, status) =>
  actor.ok.patch(`/memberships/${person.membershipId}`, { status });

test('approval adds a member to the rally chat, with what was said before', async () => {
  const { rally, owner, ben } = await rallyWith(server, { ben: 'pending' });
  const [olgas, bens] = await connectAll(owner, ben);
  await say(olgas, rally.id, 'Welcome');
  assertRefused(await ben.get(`/rallies/${rally.id}/conversations`), 403, 'not_allowed');
  assertRefused(await ben.get(`/conversations/${rally.id}/messages`), 403, 'not_allowed');
  assert.equal((await say(bens, rally.id, 'Let me in')).code, 'not_allowed');
  assert.deepEqual(await framesOf(bens, 'message'), []);

  await setStatus(owner, ben, 'approved');
  const [chat, ...others] = await conversationsOf(ben, rally);
  assert.deepEqual([chat.kind, chat.lastMessage.text, others], ['rally', 'Welcome', []]);
  assert.deepEqual(chat.memberIds.sort(), sorted([owner, ben]));
  await say(olgas, chat.id, 'There you are');
  assert.equal((await bens.next('message')).text, 'There you are');
});

test('two people have one private conversation, however often and at once they start it', async () => {
  const { rally, ben, cleo } = await rallyWith(server, THREE);
  const started = await Promise.all(
    [0, 1, 2].flatMap(() => [startDirect(ben, rally, cleo), startDirect(cleo, rally, ben)]),
  );
  assert.equal(new Set(started.map(({ id }) => id)).size, 1);
  const [, direct, ...more] = await conversationsOf(ben, rally);
  assert.deepEqual([direct.partner.displayName, direct.partner.inRally, more], ['Cleo', true, []]);
});

test('a conversation is started only with other approved members', async () => {
  const { rally, owner, ben, cleo, dan } = await rallyWith(server, { ...THREE, dan: 'pending' });
  const start = (body, person = owner) => person.post(`/rallies/${rally.id}/conversations`, body);
  const group = { kind: 'group', title: 'Picnic', memberIds: [ben.id] };

  assertRefused(await start({ ...group, memberIds: [ben.id, dan.id] }), 400, 'not_in_rally');
  assertRefused(await start({ ...group, memberIds: [owner.id] }), 400, 'nobody_to_talk_to');
  assertRefused(await start({ ...group, title: '  ' }), 400, 'bad_input');
  assertRefused(await start({ ...group, kind: 'rally' }), 400, 'bad_input');
  const crowd = { kind: 'direct', memberIds: [ben.id, cleo.id] };
  assertRefused(await start(crowd), 400, 'direct_is_for_two');
  assertRefused(await start(group, dan), 403, 'not_allowed');
  assert.equal((await conversationsOf(owner, rally)).length, 1);

  const { body } = await start({ ...group, memberIds: [ben.id, owner.id, ben.id] });
  assert.deepEqual(body.memberIds.sort(), sorted([owner, ben]));
});

test('the owner cannot list, read or write in a private conversation, nor fetch its photos', async () => {
  const { rally, owner, ben, cleo } = await rallyWith(server, THREE);
  const [olgas, bens] = await connectAll(owner, ben);
  for (const { id } of [
    await startDirect(ben, rally, cleo),
    await startGroup(ben, rally, [cleo]),
  ]) {
    const photoUrl = await uploadPhoto(ben);
    await say(bens, id, 'Between us', { photoUrl, mentions: [owner.id] });
    assert.equal((await cleo.get(photoUrl)).status, 200);

    assertRefused(await owner.get(photoUrl), 404, 'not_found');
    assertRefused(await owner.get(`${photoUrl}?size=thumb`), 404, 'not_found');
    assertRefused(await owner.get(`/conversations/${id}/messages`), 404, 'not_found');
    assertRefused(await owner.put(`/conversations/${id}/read`, { seq: 1 }), 404, 'not_found');
    assertRefused(await owner.delete(`/conversations/${id}/members/me`), 404, 'not_found');
    assert.equal((await say(olgas, id, 'Hello?')).code, 'not_found');
    assert.equal((await say(olgas, rally.id, '', { photoUrl })).code, 'photo_not_yours');
  }
  assert.equal((await conversationsOf(owner, rally)).length, 1);
  assert.deepEqual(await olgas.settle(), []);
});

test('a member can leave a group, and only a group', async () => {
  const { rally, owner, ben, cleo } = await rallyWith(server, THREE);
  const group = await startGroup(owner, rally, [ben, cleo]);
  const [olgas, bens] = await connectAll(owner, ben);
  await ben.ok.delete(`/conversations/${group.id}/members/me`);
  assert.equal((await olgas.next('conversation')).conversationId, group.id);

  await say(olgas, group.id, 'Just us now');
  assert.deepEqual(await framesOf(bens, 'message'), []);
  assertRefused(await ben.get(`/conversations/${group.id}/messages`), 404, 'not_found');
  assert.deepEqual((await conversationsOf(cleo, rally))[1].memberIds.sort(), sorted([owner, cleo]));

  for (const { id } of [rally, await startDirect(ben, rally, cleo)]) {
    const answer = await ben.delete(`/conversations/${id}/members/me`);
    assertRefused(answer, 400, 'only_groups_can_be_left');
  }
});

for (const status of ['left', 'removed']) {
  test(`a member who has ${status} is out of all conversations, and comes back without groups`, async () => {
    const { rally, owner, ben, cleo } = await rallyWith(server, THREE);
    const group = await startGroup(cleo, rally, [owner, ben]);
    const direct = await startDirect(cleo, rally, ben);
    const [bens, cleos] = await connectAll(ben, cleo);
    await setStatus(status === 'left' ? ben : owner, ben, status);

    for (const { id } of [rally, group]) await say(cleos, id, 'Where is Ben?');
    assert.equal((await say(cleos, direct.id, 'Ben?')).code, 'recipient_gone');
    for (const { id } of [rally, group, direct]) {
      assert.equal((await say(bens, id, 'Here')).code, 'not_found');
    }
    assert.deepEqual(await framesOf(bens, 'message'), []);
    const listed = await conversationsOf(cleo, rally);
    assert.ok(listed.every(({ memberIds }) => !memberIds.includes(ben.id)));
    assert.equal(listed.find(({ partner }) => partner).partner.inRally, false);

    await admit(owner, rally.id, ben);
    await say(cleos, direct.id, 'Welcome back');
    assert.equal((await bens.next('message')).text, 'Welcome back');
    const kinds = (await conversationsOf(ben, rally)).map(({ kind }) => kind);
    assert.deepEqual(kinds, ['rally', 'direct']);
  });
}

test('messages of a deleted account remain, from "Deleted user"', async () => {
  const { rally, ben, cleo } = await rallyWith(server, THREE);
  const direct = await startDirect(ben, rally, cleo);
  const bens = await ben.connect();
  await say(bens, direct.id, 'Goodbye @Cleo', { mentions: [cleo.id, ben.id] });
  await ben.ok.delete('/me');

  const [, { partner, lastMessage }] = await conversationsOf(cleo, rally);
  assert.equal(partner.displayName, 'Deleted user');
  const { text, senderId, senderName, mentions } = lastMessage;
  assert.deepEqual(
    [text, senderId, senderName, mentions],
    ['Goodbye @Cleo', null, 'Deleted user', [cleo.id]],
  );
  const cleos = await cleo.connect();
  assert.equal((await say(cleos, direct.id, 'Wait')).code, 'recipient_gone');
  assert.deepEqual(await framesOf(cleos, 'push'), []);
});

test("unread counts others' messages past the read mark, on all of one's devices", async () => {
  const { rally, owner, ben } = await rallyWith(server, { ben: 'participant' });
  const [olgas, phone, laptop] = await connectAll(owner, ben, ben);
  for (const { id } of [rally, await startDirect(owner, rally, ben)]) {
    const unread = async (person) =>
      (await conversationsOf(person, rally)).find((one) => one.id === id).unreadCount;
    const readUpTo = (seq) => ben.ok.put(`/conversations/${id}/read`, { seq });
    for (const socket of [olgas, olgas, phone, olgas]) await say(socket, id, 'Hello');
    assert.deepEqual([await unread(ben), await unread(owner)], [3, 1]);

    await readUpTo(2);
    assert.equal((await laptop.next('read')).unreadCount, 1);
    await readUpTo(1);
    assert.equal(await unread(ben), 1);
    await readUpTo(999);
    assert.equal((await laptop.next('read')).readSeq, 4);
    await say(olgas, id, 'One more');
    assert.equal(await unread(ben), 1);
  }
  assert.deepEqual(await framesOf(olgas, 'read'), []);
});
