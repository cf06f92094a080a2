import { join } from 'node:path';
import { digest } from '../../app/core/digest.js';

export const FIXTURES_DIR = join(import.meta.dirname, '../fixtures');

export const DATABASE_KIND = process.env.TEST_DATABASE_URL ? 'postgresql' : 'sqlite';

// Ages grow, and members come in no set order.
const STEADIED = { ageS: () => undefined, memberIds: (ids) => ids.toSorted() };

/** An answer as a fixture keeps it. A photo is kept as its hash. */
export function comparable(body) {
  if (Buffer.isBuffer(body)) return digest(body);
  const steady = (key, value) => (key in STEADIED ? STEADIED[key](value) : value);
  return JSON.parse(JSON.stringify(body, steady));
}
