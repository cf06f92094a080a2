import * as z from 'zod';
import { rallyFields } from '#domain/rallies.js';

export const rallyChanges = rallyFields.partial().extend({
  dropDays: z.boolean().optional().describe('Confirms that days with stops may go'),
  finished: z.boolean().optional().describe('Finishes or reopens the rally'),
});
