import { TZDate, tzOffset } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';
import { addDays } from '#domain/dates.js';

// With no stop to go by, a day is over once it is over everywhere.
const LAST_ZONE_ON_EARTH = 'Etc/GMT+12';

const offsets = new LRUCache({
  max: 5000,
  memoMethod(key) {
    const [timeZone, date] = key.split(' ');
    return tzOffset(timeZone, noonIn(timeZone, date));
  },
});

function clockIn(timeZone, date, hour) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day, hour, timeZone).getTime());
}

const noonIn = (timeZone, date) => clockIn(timeZone, date, 12);

/** Sent with each stop, because Hermes cannot work out a zone's offset without large polyfills. */
export const utcOffsetMin = (timeZone, date) => offsets.memo(`${timeZone} ${date}`);

/** The instant at which the program's last day is over, where its last stop is. */
export function endOfProgram({ days }) {
  const timeZone = days.flatMap((day) => day.stops).at(-1)?.timeZone ?? LAST_ZONE_ON_EARTH;
  return clockIn(timeZone, addDays(days.at(-1).date, 1), 0).toISOString();
}
