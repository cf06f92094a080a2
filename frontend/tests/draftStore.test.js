import { namesOf, stop } from '@rally-roadbook/domain/tests/program/drafts.js';
import { currentDraft, editDraft, refreshDraft } from '../src/stores/draftStore.js';
import { server } from './support/fakeServer.js';
import { aDraft, serveDraft } from './support/program.js';
import { aRally, signInAs } from './support/render.js';

const dayId = 'd-0';
const shown = () => namesOf(currentDraft('rally1').days[0]);
const changeB = (changes) => ({ type: 'changeStop', dayId, stopId: 'B', changes });
const cToTop = { type: 'moveStop', dayId, stopId: 'C', afterStopId: null };
let served;

beforeEach(async () => {
  served = serveDraft(aDraft([stop('A', 0), stop('B', 10), stop('C', 20)]));
  await signInAs({ rallies: [aRally()] });
  await refreshDraft('rally1');
});

test('edits show at once, are saved in order, and can be undone', async () => {
  const saves = [cToTop, { type: 'deleteStop', dayId, stopId: 'A' }].map((edit) =>
    editDraft('rally1', edit),
  );
  expect(shown()).toBe('C,B');
  const [, { undo }] = await Promise.all(saves);
  expect(namesOf(served.draft.days[0])).toBe('C,B');
  await undo();
  expect([shown(), namesOf(served.draft.days[0])]).toEqual(['C,A,B', 'C,A,B']);
});

test("after a 409 the edit is carried over the other editor's stop", async () => {
  served.byOther({ type: 'addStop', dayId, stop: stop('X', 30) });
  await editDraft('rally1', cToTop);
  expect(server.bodiesOf('POST /rallies/rally1/edits')).toHaveLength(2);
  expect(shown()).toBe('C,A,B,X');
});

test('a form opened before another editor changed the same field does not overwrite it', async () => {
  const seen = currentDraft('rally1');
  served.byOther(changeB({ note: 'Theirs' }));
  await refreshDraft('rally1');
  const mine = editDraft('rally1', changeB({ note: 'Mine' }), { seen });
  await expect(mine).rejects.toMatchObject({ code: 'edit_clash' });
  expect(currentDraft('rally1').days[0].stops[1].note).toBe('Theirs');
});

test('without a connection every waiting edit fails at once and the draft is as it was', async () => {
  server.off('POST /rallies/rally1/edits');
  const saves = [cToTop, changeB({ name: 'Z' })].map((edit) => editDraft('rally1', edit));
  const outcomes = await Promise.allSettled(saves);
  expect(outcomes.map(({ reason }) => reason.message)).toEqual([
    'Needs connection',
    'Needs connection',
  ]);
  expect([shown(), server.bodiesOf('POST /rallies/rally1/edits').length]).toEqual(['A,B,C', 1]);
});
