import * as z from 'zod';
import { id } from '#domain/fields.js';

export const idParams = z.object({ id });
