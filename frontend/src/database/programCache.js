import { daySchema, programSchema } from '@rally-roadbook/domain/program/programSchema.js';
import * as z from 'zod';
import { rallyKey, withCache } from './cache.js';

// Android holds about 2 MB an entry, so each day is one. The head names the version whose days
// count, and is written last: a program is replaced whole or not at all.
const headKey = (rallyId) => rallyKey(rallyId, 'program');
const daysKey = (rallyId) => rallyKey(rallyId, 'program/');
const versionKey = (rallyId, version) => `${daysKey(rallyId)}${version}/`;

const headSchema = z.object({
  program: programSchema.omit({ days: true }),
  dayCount: z.int(),
});

/** The published program kept on this device, or null. */
export const readProgram = (rallyId) =>
  withCache(async ({ read }) => {
    const head = await read(headKey(rallyId), headSchema);
    if (!head) return null;
    const prefix = versionKey(rallyId, head.program.version);
    const days = await Promise.all(
      Array.from({ length: head.dayCount }, (_, index) => read(prefix + index, daySchema)),
    );
    if (days.includes(null)) return null;
    return { ...head.program, days };
  });

/** Whether the program was stored. If not, the one kept before is still whole. */
export const writeProgram = ({ days, ...program }) =>
  withCache(async ({ read, write, erase }) => {
    const { rallyId, version } = program;
    let stored = true;
    try {
      for (const [index, day] of days.entries())
        await write(versionKey(rallyId, version) + index, day);
      await write(headKey(rallyId), { program, dayCount: days.length });
    } catch {
      stored = false;
    }
    const head = await read(headKey(rallyId), headSchema);
    const kept = versionKey(rallyId, head?.program.version);
    await erase((key) => key.startsWith(daysKey(rallyId)) && !key.startsWith(kept));
    return stored;
  });
