import { requireRight } from '../access.js';
import { loadDraft } from './loadDraft.js';

/** With `since`, a draft version, `days` holds only those that changed after it. */
export function readDraft(ctx, userId, rallyId, since = -1) {
  return ctx.read(async (trx) => {
    await requireRight(trx, userId, rallyId, 'editDraft');
    return loadDraft(trx, rallyId, (day) => day.draftVersion > since);
  });
}
