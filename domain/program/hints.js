import { formatDistance } from '../format.js';
import { distanceBetween } from '../geometry.js';

const LONG_DAY_S = 8 * 3600;
const FAR_START_M = 2000;

export const longDayNote = (day) =>
  day.durationS > LONG_DAY_S
    ? 'This day has more than 8 hours of driving. Consider a longer break along the way.'
    : null;

function farStartHint(program, day, units) {
  const lastEnd = program.days.slice(0, day.index).findLast(({ stops }) => stops.length > 0);
  if (!lastEnd || day.stops.length === 0) return null;
  const gap = distanceBetween(lastEnd.stops.at(-1), day.stops[0]);
  if (gap <= FAR_START_M) return null;
  const where = `${lastEnd.stops.at(-1).name}, where day ${lastEnd.index + 1} ends`;
  return `This day starts ${formatDistance(gap, units)} from ${where}. No stage covers that drive.`;
}

/** Advice for the editors about a whole day, as sentences. None of it blocks anything. */
export function dayHints(program, day, units) {
  const repeated = (type, plural) =>
    day.stops.filter((stop) => stop.type === type).length > 1 && `This day has several ${plural}.`;
  return [
    farStartHint(program, day, units),
    repeated('start', 'starts'),
    repeated('finish', 'finishes'),
    longDayNote(day),
  ].filter(Boolean);
}
