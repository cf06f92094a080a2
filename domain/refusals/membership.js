import { LIMITS } from '../limits.js';

const MEMBERS = LIMITS.membersPerRally.toLocaleString('en');

const alreadyDecided = ({ status, decidedBy }) =>
  status === 'left'
    ? 'This request was withdrawn.'
    : `Already ${status} by ${decidedBy ?? 'somebody else'}.`;

export const membershipRefusals = {
  code_not_valid: [404, 'Code not valid'],
  already_decided: [409, alreadyDecided],
  not_a_member: [409, 'That person is not a member of this rally.'],
  owner_protected: [403, 'Nobody can remove the organizer or change their role.'],
  owner_must_transfer: [409, 'Transfer ownership to another member before you leave.'],
  too_many_members: [400, `A rally can have at most ${MEMBERS} members.`],
  too_many_waiting: [400, `${MEMBERS} people are already waiting to join. Ask the organizer.`],
};
