import { Refusal } from '#domain/refusal.js';
import { isDatabaseUnreachable, isMissingParent, isStorageFull } from '../db/faults.js';

/** What to tell a person about an error that no rule raised. */
export function refusalForFault(error) {
  if (isStorageFull(error)) return new Refusal('storage_full');
  if (isDatabaseUnreachable(error)) return new Refusal('database_unavailable');
  // The rally or the account was deleted while this request was writing to it.
  if (isMissingParent(error)) return new Refusal('not_found');
  return new Refusal('server_fault');
}
