import { Refusal } from '../refusal.js';
import { stopsById } from './lookup.js';
import { withStops } from './stages.js';

/**
 * Gives each linked stop the name and position of its hotel, and frees it when the hotel is gone.
 * The programs may hold only some days: a hotel that neither of them holds is left alone.
 */
export function followLinks(before, after, by) {
  const [oldStops, stops] = [stopsById(before), stopsById(after)];

  function followed(stop) {
    const hotel = stops.get(stop.linkedStopId);
    const isNewLink = oldStops.get(stop.id)?.linkedStopId !== stop.linkedStopId;
    if (isNewLink && (!hotel || hotel.linkedStopId)) throw new Refusal('bad_link');
    if (!hotel) return oldStops.has(stop.linkedStopId) ? { ...stop, linkedStopId: null } : stop;
    // Links do not chain: a stop that others follow cannot itself become a follower.
    if (hotel.linkedStopId) throw new Refusal('bad_link');
    const { name, lat, lon, timeZone } = hotel;
    return { ...stop, name, lat, lon, timeZone };
  }

  const days = after.days.map((day) => {
    if (!day.stops.some((stop) => stop.linkedStopId)) return day;
    const settled = day.stops.map((stop) => (stop.linkedStopId ? followed(stop) : stop));
    return withStops(day, settled, { by });
  });
  return { ...after, days };
}
