import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '#domain/limits.js';
import { connectAll, framesOf, say } from './support/chat.js';
import { assertRefused } from './support/client.js';
import { rallyWith } from './support/members.js';
import { uploadPhoto } from './support/photos.js';
import { serverForFile } from './support/server.js';

const server = await serverForFile({ region: false });

const twoPeople = () => rallyWith(server, { ben: 'participant' });
const countTo = (last) => Array.from({ length: last }, (_, index) => index + 1);
const read = (person, rally, query = '') =>
  person.ok.get(`/conversations/${rally.id}/messages?${query}`);

test('members get the stored message, just as they can read it later', async () => {
  const { rally, owner, ben } = await twoPeople();
  const [olgas, bens] = await connectAll(owner, ben);
  const text = `<b>Olé</b> 🚗\n'); drop table messages; --`;
  const { type, ...stored } = await say(olgas, rally.id, `  ${text}\n`);
  assert.deepEqual(
    [type, stored.text, stored.seq, stored.senderId, stored.senderName],
    ['message', text, 1, owner.id, 'Olga'],
  );
  assert.deepEqual(await bens.next('message'), { type, ...stored });
  assert.deepEqual(await read(ben, rally), [stored]);
});

test('a photo needs no text, and a frame needs no client id', async () => {
  const { rally, owner, ben } = await twoPeople();
  const olgas = await owner.connect();
  const photoUrl = await uploadPhoto(owner);
  olgas.send({ type: 'message', conversationId: rally.id, text: null, photoUrl });
  assert.equal((await olgas.next('message')).photoUrl, photoUrl);
  assert.equal((await ben.get(photoUrl)).status, 200);
});

test("a resend is stored once, and the sender's second device gets it once", async () => {
  const { rally, owner, ben } = await twoPeople();
  const [phone, laptop, bens] = await connectAll(owner, owner, ben);
  const first = await say(phone, rally.id, 'Lunch at one', { clientId: 'same' });
  assert.deepEqual(await say(phone, rally.id, 'Lunch at one', { clientId: 'same' }), first);
  assert.deepEqual(await framesOf(laptop, 'message'), [first]);
  assert.deepEqual(await framesOf(bens, 'message'), [first]);

  bens.send({ type: 'message', conversationId: rally.id, text: 'Fine', clientId: 'same' });
  assert.equal((await phone.next('message')).seq, 2);
});

test('people who write at once get numbers without gaps, each in their own order', async () => {
  const { rally, owner, ben } = await twoPeople();
  const sockets = await connectAll(owner, ben, ben);
  await Promise.all(
    sockets.flatMap((socket, who) => countTo(20).map((n) => say(socket, rally.id, `${who}:${n}`))),
  );
  const stored = await read(owner, rally, 'limit=200');
  assert.deepEqual(
    stored.map(({ seq }) => seq),
    countTo(60),
  );
  for (const who of sockets.keys()) {
    const own = stored.map(({ text }) => text).filter((text) => text.startsWith(`${who}:`));
    assert.deepEqual(
      own,
      countTo(20).map((n) => `${who}:${n}`),
    );
  }
});

test('with connections cut before and after the commit, 200 messages arrive once and in order', async () => {
  const { rally, owner, ben } = await twoPeople();
  const fate = fc.constantFrom('half sent', 'in flight', 'committed', 'reader', 'no', 'no', 'no');
  const cuts = fc.sample(fate, { seed: 2027, numRuns: 200 });
  let [writer, reader] = await connectAll(owner, ben);
  const witness = await ben.connect();
  const received = [];

  async function catchUp() {
    received.push(...reader.frames.filter(({ seq }) => seq > received.length));
    reader = await ben.connect();
    received.push(...(await read(ben, rally, `after=${received.length}&limit=200`)));
  }

  for (const [index, cut] of cuts.entries()) {
    const [text, clientId] = [`Message ${index + 1}`, `id${index}`];
    const json = JSON.stringify({ type: 'message', conversationId: rally.id, text, clientId });
    if (cut === 'reader') reader.raw.terminate();
    else if (cut !== 'no') {
      writer.raw.pause();
      await new Promise((sent) => writer.raw.send(json, { fin: cut !== 'half sent' }, sent));
      if (cut === 'committed') await witness.next((frame) => frame.clientId === clientId);
      writer.raw.terminate();
      writer = await owner.connect();
    }
    await say(writer, rally.id, text, { clientId });
    if (cut === 'reader') await catchUp();
  }
  await catchUp();
  await witness.settle();

  const expected = countTo(200).map((n) => [n, `Message ${n}`]);
  const numbered = (messages) => messages.map(({ seq, text }) => [seq, text]);
  assert.deepEqual(numbered(received), expected);
  assert.deepEqual(numbered(witness.frames), expected);
  assert.deepEqual(numbered(await read(owner, rally, 'limit=200')), expected);
});

test('pages start at the newest, go back with before and forward with after', async () => {
  const { rally, owner } = await rallyWith(server);
  assert.deepEqual(await read(owner, rally), []);
  const socket = await owner.connect();
  await Promise.all(countTo(55).map((n) => say(socket, rally.id, `${n}`)));
  const page = async (query) => (await read(owner, rally, query)).map(({ seq }) => seq);

  assert.deepEqual(await page('after=&before=&limit='), countTo(55).slice(5));
  assert.deepEqual(await page('before=6&limit=3'), [3, 4, 5]);
  assert.deepEqual(await page('after=0&limit=2'), [1, 2]);
  assert.deepEqual(await page('after=7&before=10'), [8, 9]);
  assert.deepEqual(await page('after=55'), []);
  for (const query of ['limit=201', 'limit=0', 'after=soon', 'before=1e12', 'after=1.5']) {
    const answer = await owner.get(`/conversations/${rally.id}/messages?${query}`);
    assertRefused(answer, 400, 'bad_input');
  }
});

test('a refused message names its reason and its client id, and takes no number', async () => {
  const { rally, owner } = await rallyWith(server);
  const socket = await owner.connect();
  const longest = 'x'.repeat(LIMITS.longTextChars);
  const reasonFor = async (...content) => (await say(socket, rally.id, ...content)).message;
  assert.match(await reasonFor(' \n '), /Write something or add a photo/);
  assert.match(await reasonFor(`${longest}x`), /at most 4,000 characters/);
  assert.match(await reasonFor('a\0b'), /cannot be saved/);
  assert.match(await reasonFor('Look', { photoUrl: 'photo.jpg' }), /Upload the photo first/);
  assert.equal((await say(socket, 'no-such-chat', 'Hello')).code, 'not_found');
  assert.equal((await say(socket, rally.id, longest)).seq, 1);
});

test('a malformed or oversized frame gets an error or a close, and disturbs nobody else', async () => {
  const { rally, owner, ben } = await twoPeople();
  const [olgas, bens, bensOther] = await connectAll(owner, ben, ben);
  const message = { type: 'message', conversationId: rally.id };
  const wrong = [null, [], { type: 'message' }, { ...message, text: 'Hi', mentions: 'all' }];
  for (const text of ['', '{"type":', ...wrong.map((frame) => JSON.stringify(frame))]) {
    bens.raw.send(text);
    assert.equal((await bens.next('error')).status, 400);
  }
  bens.send({ ...message, text: 'x'.repeat(LIMITS.socketFrameBytes) });
  assert.equal(await bens.closed, 1009);

  assert.deepEqual(await olgas.settle(), []);
  await say(olgas, rally.id, 'All quiet');
  assert.equal((await bensOther.next('message')).seq, 1);
});
