const APPROVE = { status: 'approved' };

/** The changes that lead from a fresh request to each standing. The owner makes all but leaving. */
const STEPS_TO = {
  pending: [],
  declined: [{ status: 'declined' }],
  participant: [APPROVE],
  admin: [APPROVE, { role: 'admin' }],
  removed: [APPROVE, { status: 'removed' }],
  left: [APPROVE, { status: 'left' }],
};

export async function inviteCodeOf(editor, rallyId) {
  return (await editor.ok.get(`/rallies/${rallyId}/invite-code`)).inviteCode;
}

/** Takes `person` through the real API to a standing of `STEPS_TO`. Gives the membership's id. */
export async function admit(owner, rallyId, person, standing = 'participant') {
  const code = await inviteCodeOf(owner, rallyId);
  const { membership } = await person.ok.post('/rallies/join', { code });
  for (const change of STEPS_TO[standing]) {
    const actor = change.status === 'left' ? person : owner;
    await actor.ok.patch(`/memberships/${membership.id}`, change);
  }
  return membership.id;
}

/** A new account in the rally: a client that also has `membershipId`. */
export async function newMember(server, owner, rallyId, displayName, standing) {
  const person = await server.signUp(displayName);
  return { ...person, membershipId: await admit(owner, rallyId, person, standing) };
}

/**
 * A new rally of new accounts. `rallyWith(server, { ben: 'admin', cleo: 'pending' })` gives
 * `{ rally, owner, ben, cleo }`, who are called Olga, Ben and Cleo.
 */
export async function rallyWith(server, standings = {}, fields = {}) {
  const owner = await server.signUp('Olga');
  const rally = await owner.ok.post('/rallies', {
    name: 'Coast and Hills',
    startDate: '2090-05-12',
    endDate: '2090-05-14',
    ...fields,
  });
  const people = { owner: { ...owner, membershipId: rally.membership.id } };
  for (const [key, standing] of Object.entries(standings)) {
    const displayName = key[0].toUpperCase() + key.slice(1);
    people[key] = await newMember(server, owner, rally.id, displayName, standing);
  }
  return { rally, ...people };
}

export const membersOf = (viewer, rallyId) => viewer.ok.get(`/rallies/${rallyId}/members`);

/** `actor` asks for a change to the membership of `person`. Gives `{status, body}`. */
export const changeMember = (actor, person, change) =>
  actor.patch(`/memberships/${person.membershipId}`, change);
