import { clockTime, MINUTES_A_DAY, minutesOf } from '../clock.js';
import { stayOf } from './stopTypes.js';

/** Tomorrow's only when that is nearer to the expected time. */
function nearestOccurrence(minutes, expected) {
  const daysOn = Math.ceil((expected - minutes) / MINUTES_A_DAY - 0.5);
  return minutes + Math.max(0, daysOn) * MINUTES_A_DAY;
}

function lateWarning(stop, arrival) {
  const occasion = { start: 'departure is', meal: `${stop.details.meal ?? 'the meal'} is` };
  return `Arrives ${clockTime(arrival)}, ${occasion[stop.type] ?? 'planned'} at ${stop.plannedTime}`;
}

/** "14:05", or "00:30 next day". */
export const formatTimetableTime = (minutes) =>
  clockTime(minutes) + (minutes >= MINUTES_A_DAY ? ' next day' : '');

/**
 * One row for each stop of the day: `{planned, arrival, departure, departureIsEstimate,
 * clockChangeMin, warning}`. Times are minutes since the day's midnight on the stop's own clock, or
 * null where they cannot be known.
 */
export function timetableOf(day) {
  // All three are kept on the clock of the stop being looked at.
  let earliest = null;
  let lastPlanned = null;
  let utcOffset = null;
  let departureKnown = false;

  return day.stops.map((stop, at) => {
    const stage = day.stages[at - 1];
    const ownOffset = stop.timeZone ? stop.utcOffsetMin : null;
    const clockChangeMin = utcOffset === null ? 0 : (ownOffset ?? utcOffset) - utcOffset;
    utcOffset = ownOffset ?? utcOffset;
    if (earliest !== null) earliest += Math.round(stage.durationS / 60) + clockChangeMin;
    if (lastPlanned) lastPlanned.minutes += clockChangeMin;

    const arrival = departureKnown && stage.geometry ? earliest : null;
    const typed = stop.plannedTime ? minutesOf(stop.plannedTime) : null;
    const planned = typed === null ? null : nearestOccurrence(typed, earliest ?? typed);

    let warning = null;
    if (planned !== null && planned < lastPlanned?.minutes) {
      const { name, plannedTime } = lastPlanned.stop;
      warning = `Times out of order: ${stop.plannedTime} comes after ${plannedTime} at ${name}`;
    } else if (planned !== null && arrival !== null && arrival > planned) {
      warning = lateWarning(stop, arrival);
    }

    const plannedDecides = planned !== null && planned >= (earliest ?? planned);
    if (plannedDecides) earliest = planned;
    if (earliest !== null) earliest += stayOf(stop);
    if (planned !== null) lastPlanned = { stop, minutes: planned };
    departureKnown = planned !== null || arrival !== null;

    return {
      planned,
      arrival,
      departure: departureKnown ? earliest : null,
      departureIsEstimate: !plannedDecides,
      clockChangeMin,
      warning,
    };
  });
}
