import { useOnline } from '../stores/connectionStore.js';
import { useCan } from '../stores/ralliesStore.js';
import { useDraft } from './useDraft.js';
import { usePublishedProgram } from './usePublishedProgram.js';

/**
 * The program that this person reads, as `{data, error, refresh, isDraft}`. Editors get the draft,
 * unless they switched to the participants' view or `draft` says otherwise. The draft is not kept
 * on the device, so without a connection they get the published copy.
 */
export function useProgram(rallyId, { draft: wantsDraft } = {}) {
  const published = usePublishedProgram(rallyId);
  const readsDraft = useCan(rallyId, 'editDraft') && (wantsDraft ?? !published.asParticipant);
  const draft = useDraft(readsDraft ? rallyId : null);
  const outOfReach = (!useOnline() || draft.error) && !draft.data && !!published.data;
  return readsDraft && !outOfReach ? { ...draft, isDraft: true } : { ...published, isDraft: false };
}
