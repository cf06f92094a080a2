/** An import that cannot go on, for a reason that the operator can put right. */
export class RegionError extends Error {
  name = 'RegionError';
}
