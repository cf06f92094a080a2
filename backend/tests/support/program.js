import { PLACES } from './demoRegion.js';

export const createRally = (owner, fields) =>
  owner.ok.post('/rallies', {
    name: 'Rambla Tour',
    startDate: '2099-03-27',
    endDate: '2099-03-29',
    ...fields,
  });

export const draftOf = (editor, rally) => editor.ok.get(`/rallies/${rally.id}/draft`);

/** Replaces a day's stops with `places`, of type stop unless they say otherwise. Gives the day. */
export async function planDay(editor, rally, places, index = 0) {
  const { id, revision } = (await draftOf(editor, rally)).days[index];
  const stops = places.map((place) => ({ type: 'stop', ...place }));
  return editor.ok.put(`/days/${id}/stops`, { revision, stops });
}

/** Sends one edit on the newest revisions. Gives `{status, body}`. */
export async function sendEdit(editor, rally, edit) {
  const { days } = await draftOf(editor, rally);
  const revisions = Object.fromEntries(days.map(({ id, revision }) => [id, revision]));
  return editor.post(`/rallies/${rally.id}/edits`, { edit, revisions });
}

/** Generates every day and publishes. Gives the published program. */
export async function generateAndPublish(editor, rally) {
  for (const { id } of (await draftOf(editor, rally)).days) {
    await editor.ok.post(`/days/${id}/generate`);
  }
  await editor.ok.post(`/rallies/${rally.id}/publish`);
  return editor.ok.get(`/rallies/${rally.id}/program`);
}

/** A published rally whose first day runs from the port by the stadium to Carrasco. */
export async function publishedRally(owner, fields) {
  const rally = await createRally(owner, fields);
  const { port, stadium, carrasco } = PLACES;
  await planDay(owner, rally, [
    { ...port, type: 'start' },
    stadium,
    { ...carrasco, type: 'hotel' },
  ]);
  return { ...rally, program: await generateAndPublish(owner, rally) };
}
