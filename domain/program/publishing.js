import { dequal } from 'dequal/lite';
import { formatDay } from '../format.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { staleStages } from './stageRoutes.js';
import { stopContent } from './stages.js';
import { shownDetails, STOP_TYPES } from './stopTypes.js';

/** What was typed under another type stays in the draft. */
const publicStop = (stop) => ({
  ...stop,
  stayMin: STOP_TYPES[stop.type].hasStay ? stop.stayMin : null,
  details: Object.fromEntries(shownDetails(stop).map(({ key, value }) => [key, value])),
});

const publicStage = (stage) => ({ ...stage, flags: [], previous: null, routedFor: null });

const byId = (list) => new Map(list.map((item) => [item.id, item]));

function stopChanges(was, is) {
  const [oldStops, stops] = [byId(was.stops), byId(is.stops)];
  const shared = (list, other) => list.filter(({ id }) => other.has(id)).map(({ id }) => id);
  const describe = (stop) => {
    const old = oldStops.get(stop.id);
    if (!old) return `Added ${stop.name}`;
    if (dequal(stopContent(old), stopContent(publicStop(stop)))) return null;
    const newTime = stop.plannedTime && stop.plannedTime !== old.plannedTime;
    return `Changed ${stop.name}${newTime ? `, now at ${stop.plannedTime}` : ''}`;
  };
  return [
    ...is.stops.map(describe),
    ...was.stops.filter(({ id }) => !stops.has(id)).map(({ name }) => `Removed ${name}`),
    !dequal(shared(was.stops, stops), shared(is.stops, oldStops)) && 'New order of stops',
  ];
}

function routeChanges(was, is) {
  const oldStages = byId(was.stages);
  const driven = ({ geometry, waypoints }) => [geometry, waypoints.map((w) => [w.lat, w.lon])];
  return is.stages.map((stage, at) => {
    const old = oldStages.get(stage.id);
    const [from, to] = [is.stops[at].name, is.stops[at + 1].name];
    return old && !dequal(driven(old), driven(stage)) && `New route from ${from} to ${to}`;
  });
}

function dayChanges(was, is) {
  if (!was) return ['New day', ...is.stops.map(({ name }) => `Added ${name}`)];
  return [
    was.date !== is.date && `Moved from ${formatDay(was.date)}`,
    was.title !== is.title && (is.title ? `Now called "${is.title}"` : 'Title removed'),
    ...stopChanges(was, is),
    ...routeChanges(was, is),
  ].filter(Boolean);
}

/** What participants would find different: `{day, removed, lines}` for each day, in date order. */
export function changesSince(published, draft) {
  const [oldDays, days] = [byId(published.days), byId(draft.days)];
  const changed = draft.days
    .map((day) => ({ day, removed: false, lines: dayChanges(oldDays.get(day.id), day) }))
    .filter(({ lines }) => lines.length > 0);
  const removed = published.days
    .filter(({ id }) => !days.has(id))
    .map((day) => ({ day, removed: true, lines: ['Day removed'] }));
  return [...changed, ...removed].sort((a, b) => a.day.date.localeCompare(b.day.date));
}

export const changeHeading = ({ day, removed }) =>
  removed ? formatDay(day.date) : `Day ${day.index + 1}, ${formatDay(day.date)}`;

/** An announcement that tells participants of `changes`, cut to fit. */
export function announcementOf(changes) {
  const body = changes
    .map((change) => [changeHeading(change), ...change.lines.map((line) => `• ${line}`)].join('\n'))
    .join('\n\n');
  const lastWholeLine = body.lastIndexOf('\n', LIMITS.longTextChars - 2);
  const fits = body.length <= LIMITS.longTextChars;
  return {
    title: 'The program has changed',
    body: fits ? body : `${body.slice(0, lastWholeLine)}\n…`,
  };
}

/** The next published program. A day's `changedIn` is the version that last changed it. */
export function publishedCopy(draft, lastPublished, publishedAt) {
  const stale = staleStages(draft).map(({ day, stage }) => ({ dayId: day.id, stageId: stage.id }));
  if (stale.length > 0) throw new Refusal('stale_stages', { stages: stale });
  const version = draft.version + 1;
  const oldDays = byId(lastPublished?.days ?? []);
  const days = draft.days.map((day) => {
    const old = oldDays.get(day.id);
    return {
      ...day,
      changedIn: dayChanges(old, day).length > 0 ? version : old.changedIn,
      stops: day.stops.map(publicStop),
      stages: day.stages.map(publicStage),
    };
  });
  return { rallyId: draft.rallyId, version, publishedAt, roadOptions: draft.roadOptions, days };
}
