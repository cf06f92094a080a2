import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** "today at 14:05", "yesterday at 09:30" or "3 May 2027 at 18:00", on the reader's clock. */
export function formatMoment(instant) {
  const time = format(instant, 'HH:mm');
  if (isToday(instant)) return `today at ${time}`;
  if (isYesterday(instant)) return `yesterday at ${time}`;
  return `${format(instant, 'd MMM yyyy')} at ${time}`;
}
