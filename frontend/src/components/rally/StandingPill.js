import { Pill } from '../ui/Pill.js';

const STANDINGS = {
  draft: { label: 'Draft', icon: 'pen', tone: 'warning' },
  published: { label: 'Published', icon: 'circle-check', tone: 'success' },
  finished: { label: 'Finished', icon: 'flag-checkered', tone: 'neutral' },
  pending: { label: 'Waiting for approval', icon: 'hourglass-half', tone: 'accent' },
  declined: { label: 'Request declined', icon: 'circle-xmark', tone: 'danger' },
  left: { label: 'You left', icon: 'door-open', tone: 'neutral' },
  removed: { label: 'No longer a member', icon: 'circle-xmark', tone: 'danger' },
};

/** The rally's status, or the person's own while they are not an approved member. */
export function StandingPill({ rally: { status, membership }, style }) {
  const standing = membership.status === 'approved' ? status : membership.status;
  return <Pill {...STANDINGS[standing]} style={style} />;
}
