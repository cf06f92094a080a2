import fc from 'fast-check';
import { addDays } from '../../dates.js';
import { DEFAULT_ROAD_OPTIONS } from '../../program/roadOptions.js';
import { STOP_TYPES } from '../../program/stopTypes.js';
import { at, stop } from './drafts.js';

/** Numbers from which `editFrom` picks an edit that fits whatever the program has become. */
export const editSeeds = fc.array(fc.array(fc.nat(999), { minLength: 5, maxLength: 5 }), {
  minLength: 15,
  maxLength: 50,
});

export function editFrom(program, [kind, a, b, c, d], id) {
  const pick = (list, number) => list[number % list.length];
  const [day, otherDay] = [pick(program.days, a), pick(program.days, c)];
  const [dayId, one, stage] = [day.id, pick(day.stops, b), pick(day.stages, b)];
  const anchor = (stops) => pick([null, ...stops.map((other) => other.id)], d);
  const add = { type: 'addStop', dayId, afterStopId: anchor(day.stops) };
  const fresh = stop(id, c / 10, { type: pick(Object.keys(STOP_TYPES), d) });
  const hotel = otherDay.stops.find((other) => !other.linkedStopId);
  const stopId = one?.id;
  const startDate = addDays(program.days[0].date, (b % 3) - 1);
  const choices = [
    { ...add, stop: fresh },
    { ...add, stop: fresh },
    { ...add, stop: fresh },
    hotel && { ...add, stop: { ...fresh, linkedStopId: hotel.id } },
    one && { type: 'changeStop', dayId, stopId, changes: at(c / 10, d / 100) },
    one && { type: 'changeStop', dayId, stopId, changes: { note: `note ${c % 2}` } },
    one && { type: 'deleteStop', dayId, stopId, dropWaypoints: true },
    one && {
      type: 'moveStop',
      dayId,
      stopId,
      toDayId: otherDay.id,
      afterStopId: anchor(otherDay.stops.filter((other) => other !== one)),
      dropWaypoints: true,
    },
    ...[1, 2].map(
      () =>
        stage && {
          type: 'shapeStage',
          dayId,
          stageId: stage.id,
          waypoints: Array.from({ length: c % 4 }, (_, n) => at(d / 10 + n, 1)),
        },
    ),
    { type: 'setRoadOptions', roadOptions: { ...DEFAULT_ROAD_OPTIONS, avoidTolls: d % 2 === 0 } },
    d < 300 && {
      type: 'changeDates',
      startDate,
      endDate: addDays(startDate, 1 + (c % 2)),
      idPrefix: id,
      dropDays: true,
    },
  ];
  return pick(choices.filter(Boolean), kind);
}
