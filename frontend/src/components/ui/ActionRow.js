import { useBusyPress } from '../../hooks/useBusyPress.js';
import { ListRow } from './ListRow.js';
import { Spinner } from './Spinner.js';

/** A row that does something in place. Like a button, it is busy while `onPress` is pending. */
export function ActionRow({ onPress, ...row }) {
  const [busy, press] = useBusyPress(onPress);
  return <ListRow aria-busy={busy} onPress={press} trailing={busy && <Spinner />} {...row} />;
}
