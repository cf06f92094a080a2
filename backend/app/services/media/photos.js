import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Refusal } from '#domain/refusal.js';
import { encodePhoto } from './encode.js';
import { photoFile, photoUrlOf, removePhotoFiles, writePhotoFiles } from './files.js';
import { canSeePhoto } from './uses.js';

export async function uploadPhoto(ctx, userId, bytes) {
  const images = await encodePhoto(bytes);
  const url = photoUrlOf(randomUUID());
  try {
    // Files first: a crash then leaves a stray file for the sweep, never a row without its file.
    await writePhotoFiles(ctx, url, images);
    await ctx.db
      .insertInto('media')
      .values({ url, uploaderId: userId, createdAt: ctx.now().toISOString() })
      .execute();
  } catch (error) {
    await removePhotoFiles(ctx, url);
    throw error;
  }
  return { url };
}

export async function readPhoto(ctx, userId, id, size) {
  const url = photoUrlOf(id);
  if (!(await canSeePhoto(ctx.db, userId, url))) throw new Refusal('not_found');
  return readFile(photoFile(ctx, url, size)).catch((error) => {
    throw error.code === 'ENOENT' ? new Refusal('not_found') : error;
  });
}

/**
 * Call this in the transaction that stores `url`, which may be null. It refuses what is not the
 * caller's own upload, and locks the photo against being discarded meanwhile.
 */
export async function attachPhoto(trx, userId, url) {
  if (!url) return;
  await trx
    .updateTable('media')
    .set({ uploaderId: userId })
    .where('url', '=', url)
    .where('uploaderId', '=', userId)
    .returning('url')
    .executeTakeFirstOrThrow(() => new Refusal('photo_not_yours'));
}
