import { dequal } from 'dequal/lite';
import { dayOf, findStage, findStop, stopsById } from './lookup.js';
import { stopContent } from './stages.js';

const precedingStopId = ({ day, stop }) => day.stops[stop.order - 1]?.id ?? null;

const INVERSES = {
  addStop: (before, { dayId, stop }) => [
    { type: 'deleteStop', dayId, stopId: stop.id, dropWaypoints: true },
  ],

  changeStop(before, { dayId, stopId, changes }) {
    const { stop } = findStop(before, stopId);
    const oldValues = (keys, source) =>
      Object.fromEntries(Object.keys(keys).map((key) => [key, source[key] ?? null]));
    const details = oldValues(changes.details ?? {}, stop.details);
    const { linkedStopId } = stop;
    return [
      {
        type: 'changeStop',
        dayId,
        stopId,
        changes: { ...oldValues(changes, stop), details, linkedStopId },
      },
    ];
  },

  deleteStop(before, { dayId, stopId }) {
    const found = findStop(before, stopId);
    const stop = { id: stopId, ...stopContent(found.stop), linkedStopId: found.stop.linkedStopId };
    const relinks = [...stopsById(before).values()]
      .filter((other) => other.linkedStopId === stopId)
      .map(({ id }) => ({
        type: 'changeStop',
        dayId: findStop(before, id).day.id,
        stopId: id,
        changes: { linkedStopId: stopId },
      }));
    return [{ type: 'addStop', dayId, afterStopId: precedingStopId(found), stop }, ...relinks];
  },

  moveStop: (before, { dayId, stopId, toDayId = dayId }) => [
    {
      type: 'moveStop',
      dayId: toDayId,
      toDayId: dayId,
      stopId,
      afterStopId: precedingStopId(findStop(before, stopId)),
      dropWaypoints: true,
    },
  ],

  shapeStage: () => [],

  setDayTitle: (before, { dayId }) => [
    { type: 'setDayTitle', dayId, title: dayOf(before, dayId).title },
  ],
};

function restoredShaping(before, after) {
  const shapingOf = (stage) => ({ waypoints: stage?.waypoints, roadOptions: stage?.roadOptions });
  return before.days
    .filter((day) => !after.days.includes(day))
    .flatMap((day) =>
      day.stages
        .filter((stage) => !dequal(shapingOf(stage), shapingOf(findStage(after, stage.id)?.stage)))
        .map((stage) => ({
          type: 'shapeStage',
          dayId: day.id,
          stageId: stage.id,
          ...shapingOf(stage),
        })),
    );
}

/**
 * The edit that takes `edit` back, links and waypoints included, or null where there is none.
 * It names only what `edit` touched, so it keeps what other editors did since.
 */
export function undoOf(before, edit, after) {
  if (before === after || !INVERSES[edit.type]) return null;
  const edits = [...INVERSES[edit.type](before, edit), ...restoredShaping(before, after)];
  return { type: 'batch', edits };
}
