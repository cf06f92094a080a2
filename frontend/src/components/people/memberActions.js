const EDITING = 'invite and approve people, edit and publish the program, and post announcements';

/** The words for what an editor can do to a member. `name` is the member's. */
export const ACTION_WORDS = {
  promote: {
    icon: 'user-shield',
    label: 'Make admin',
    hint: 'Can invite people and edit the program',
    question: (name) => `Make ${name} an admin?`,
    outcome: `They can then ${EDITING}. They also see phone numbers and can change roles.`,
    done: (name) => `${name} is now an admin.`,
  },
  demote: {
    icon: 'user',
    label: 'Make participant',
    hint: 'Stays in the rally, without an admin’s rights',
    question: (name) => `Make ${name} a participant?`,
    outcome: `A participant stays in the rally, but cannot ${EDITING}.`,
    done: (name) => `${name} is now a participant.`,
    offersNewCode: true,
  },
  handOver: {
    icon: 'crown',
    label: 'Transfer ownership',
    hint: 'They become the organizer, and you an admin',
    question: (name) => `Make ${name} the organizer?`,
    outcome:
      'You stay on as an admin. Only they can then delete the rally, or transfer it back to you.',
    done: (name) => `${name} is now the organizer.`,
  },
  remove: {
    icon: 'user-xmark',
    label: 'Remove from rally',
    question: (name) => `Remove ${name}?`,
    outcome:
      'They lose the roadbook, chat, photos and positions at once, and their transfer trip is deleted. Their messages and posts stay.',
    done: (name) => `${name} was removed.`,
    offersNewCode: true,
    destructive: true,
  },
};
