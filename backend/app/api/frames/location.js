import { id } from '#domain/fields.js';
import { fixSchema } from '#domain/positions.js';
import { reportPosition } from '../../services/positions/positions.js';

export default {
  type: 'location',
  schema: fixSchema.extend({ rallyId: id }),
  handle: (ctx, userId, { rallyId, ...fix }) => reportPosition(ctx, userId, rallyId, fix),
};
