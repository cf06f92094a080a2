import { promisify } from 'node:util';
import { Refusal } from '#domain/refusal.js';

// A megabyte can hold 300,000 faulty list items, and zod would describe each one. The largest real
// request has fewer values than this.
const MOST_VALUES = 30_000;

function hasTooManyValues(json) {
  const values = [json];
  for (const value of values) {
    if (value === null || typeof value !== 'object') continue;
    for (const inner of Object.values(value)) {
      if (values.push(inner) > MOST_VALUES) return true;
    }
  }
  return false;
}

/** Accepts JSON only, and takes an empty body for none, as clients send with a bare POST. */
export function parseJsonBodies(app) {
  const parseJson = promisify(app.getDefaultJsonParser('error', 'error'));
  app.removeAllContentTypeParsers();

  app.addContentTypeParser('application/json', { parseAs: 'string' }, async (request, body) => {
    if (body === '') return undefined;
    const json = await parseJson(request, body).catch(() => {
      throw new Refusal('not_json');
    });
    if (hasTooManyValues(json)) throw new Refusal('too_many_values', { limit: MOST_VALUES });
    return json;
  });

  app.addContentTypeParser('*', { parseAs: 'string' }, async (_request, body) => {
    if (body !== '') throw new Refusal('not_json');
  });
}
