/** `finishesAt` and `now` are ISO instants. */
export function rallyStatus({ publishedVersion, finishesAt }, now) {
  if (finishesAt && finishesAt <= now) return 'finished';
  return publishedVersion > 0 ? 'published' : 'draft';
}
