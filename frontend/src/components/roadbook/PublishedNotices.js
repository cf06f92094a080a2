import { daysChangedSince } from '@rally-roadbook/domain/program/versions.js';
import { dismissChanges, useProgramEntry } from '../../stores/programStore.js';
import { Notice } from '../ui/Notice.js';

function whatChanged(days) {
  const numbers = days.map(({ index }) => index + 1);
  if (numbers.length === 0) return 'This is the newest version.';
  if (numbers.length === 1) return `Day ${numbers[0]} has changed.`;
  return `Days ${numbers.slice(0, -1).join(', ')} and ${numbers.at(-1)} have changed.`;
}

export function PublishedNotices({ program }) {
  const { seenVersion, keptOffline } = useProgramEntry(program.rallyId);
  return (
    <>
      {program.version > seenVersion && (
        <Notice
          icon="bell"
          title="The program was updated"
          action={{ label: 'Got it', onPress: () => dismissChanges(program.rallyId) }}
        >
          {whatChanged(daysChangedSince(program, seenVersion))}
        </Notice>
      )}
      {!keptOffline && (
        <Notice tone="warning" title="Not saved for use without a signal">
          The app has no room left on this device for this version of the program.
        </Notice>
      )}
    </>
  );
}
