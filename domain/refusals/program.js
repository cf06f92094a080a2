import { LIMITS } from '../limits.js';

const listOf = (days) => days.map(({ index, date }) => `day ${index + 1} (${date})`).join(', ');

export const programRefusals = {
  too_many_stops: [400, `A day can have at most ${LIMITS.stopsPerDay} stops.`],
  too_many_waypoints: [400, `A stage can have at most ${LIMITS.waypointsPerStage} waypoints.`],
  too_many_days: [400, `A rally can have at most ${LIMITS.daysPerRally} days.`],
  ends_before_start: [400, 'The end date cannot be before the start date.'],
  last_day: [400, 'A rally needs at least one day.'],
  bad_link: [400, 'A stop can only follow a hotel that was entered in this rally.'],
  id_taken: [400, 'That id is already in use.'],
  gone_from_program: [404, ({ kind }) => `That ${kind} is no longer in the program.`],
  not_published: [404, 'The program is not published yet.'],
  revision_conflict: [409, 'Someone else changed this day first. Nothing was saved.'],
  edit_clash: [409, ({ what }) => `Someone else changed ${what} meanwhile. Nothing was saved.`],
  days_have_stops: [409, ({ days }) => `This would delete the stops of ${listOf(days)}.`],
  waypoints_would_be_lost: [
    409,
    ({ count }) =>
      `The joined stage would have ${count} waypoints, and can keep only ${LIMITS.waypointsPerStage}.`,
  ],
  stale_stages: [409, 'Some routes need an update. Update them, then publish.'],
  draft_changed: [
    409,
    'The draft changed since you reviewed it. Check the changes and publish again.',
  ],
};
