export const commonRefusals = {
  bad_input: [400, ({ reason }) => reason],
  not_signed_in: [401, 'Please sign in again.'],
  not_allowed: [403, 'Your role in this rally does not allow that.'],
  not_found: [404, 'That does not exist, or is no longer open to you.'],
  too_many_requests: [429, 'Too many attempts. Wait a little and try again.'],
};
