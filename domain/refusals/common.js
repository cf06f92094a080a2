import { LIMITS } from '../limits.js';

export const commonRefusals = {
  bad_input: [400, ({ reason }) => reason],
  not_signed_in: [401, 'Please sign in again.'],
  not_allowed: [403, 'Your role in this rally does not allow that.'],
  not_found: [404, 'That does not exist, or is no longer open to you.'],
  too_many_requests: [429, 'Too many attempts. Wait a little and try again.'],
  not_json: [400, 'The request body must be JSON, sent as application/json.'],
  unreadable_request: [400, 'The server could not read that request.'],
  unknown_frame: [400, 'A frame must be a JSON object with a known type.'],
  body_too_large: [413, `A request body can be at most ${LIMITS.jsonBodyBytes / 2 ** 20} MB.`],
  too_many_values: [413, ({ limit }) => `A request can hold at most ${limit} values.`],
  server_fault: [500, 'Something went wrong on the server. Please try again.'],
  storage_full: [503, "The server's disk is full, so this was not saved. Tell whoever runs it."],
  database_unavailable: [503, 'The server cannot reach its database. Try again in a moment.'],
};
