import { removePhotoFiles, strayPhotoUrls } from './files.js';
import { isUnused } from './uses.js';

const URLS_PER_QUERY = 500;

// A message that waits for a connection may carry a photo uploaded days ago.
const UNATTACHED_MS = 7 * 24 * 60 * 60_000;

function deleteUnusedRows(ctx, urls) {
  return ctx.write(async (trx) => {
    // Waits for whoever is attaching one of them, so that the next statement sees that use.
    await trx
      .updateTable('media')
      .set((eb) => ({ createdAt: eb.ref('createdAt') }))
      .where('url', 'in', urls)
      .execute();
    return trx
      .deleteFrom('media')
      .where('url', 'in', urls)
      .where(isUnused)
      .returning('url')
      .execute();
  });
}

/**
 * Removes those of `urls` that nothing uses any more; nulls are skipped. Call it after the commit
 * that dropped them. It does not fail, since the sweep makes up for it.
 */
export async function discardPhotos(ctx, urls) {
  const candidates = urls.filter(Boolean);
  try {
    while (candidates.length > 0) {
      const deleted = await deleteUnusedRows(ctx, candidates.splice(0, URLS_PER_QUERY));
      for (const { url } of deleted) await removePhotoFiles(ctx, url);
    }
  } catch (err) {
    ctx.log.warn({ err }, 'Could not discard photos');
  }
}

/** Removes uploads that were never attached, and whatever a crash left behind. */
export async function sweepPhotos(ctx) {
  const before = new Date(ctx.now() - UNATTACHED_MS);
  const selectUrls = ctx.db.selectFrom('media').select('url');
  const urlsOf = async (query) => (await query.execute()).map(({ url }) => url);

  const unused = selectUrls.where('createdAt', '<', before.toISOString()).where(isUnused);
  await discardPhotos(ctx, await urlsOf(unused));

  const known = new Set(await urlsOf(selectUrls));
  // With no rows at all, this is more likely the wrong database than a folder of strays.
  if (known.size === 0) return;
  for (const url of await strayPhotoUrls(ctx, known, before)) await removePhotoFiles(ctx, url);
}
