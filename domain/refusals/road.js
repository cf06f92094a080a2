import { GONE_AFTER_MS, SEND_EVERY_MS } from '../positions.js';

export const roadRefusals = {
  not_sharing: [409, 'You are not sharing your location in this rally.'],
  sharing_over: [409, 'This rally has finished, and location sharing has ended with it.'],
  position_too_soon: [429, `A position can be sent at most every ${SEND_EVERY_MS / 1000} s.`],
  position_outdated: [
    409,
    `That position is older than your last one, or more than ${GONE_AFTER_MS / 3_600_000} h old.`,
  ],
  empty_post: [400, 'Write something or add a photo.'],
  stop_not_published: [400, 'That stop is not in the published program. Choose another, or none.'],
  no_transfer_trip: [404, 'You have not planned a transfer trip for this rally.'],
  nowhere_to_transfer: [409, 'The published program has no stops yet.'],
};
