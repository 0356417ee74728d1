import * as z from 'zod';

import { ORDER_STATUSES } from '../enums.js';
import { makeOptional, queuedEditSchema, reasonSchema } from './fields.js';

export const changeStatusSchema = queuedEditSchema.extend({
  fromStatus: z.enum(ORDER_STATUSES),
  status: z.enum(ORDER_STATUSES),
  overrideReason: makeOptional(reasonSchema),
  // Set on a step that relies on an approval, so that it fails when the server has none.
  requiresApproval: z.boolean().optional(),
  // Set on a step that reopens a delivered order, so that its next delivery gets a new date.
  hasCarReturned: z.boolean().optional(),
});
