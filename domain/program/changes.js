import { dequal } from 'dequal/lite';
import { formatDay } from '../format.js';
import { stopContent } from './stages.js';
import { publicStop } from './stopTypes.js';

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

/** In words, how a day differs from its published form `was`, if it has one. */
export function dayChanges(was, is) {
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

export const announcementOf = (changes) => ({
  title: 'The program has changed',
  body: changes
    .map((change) => [changeHeading(change), ...change.lines.map((line) => `• ${line}`)].join('\n'))
    .join('\n\n'),
});
