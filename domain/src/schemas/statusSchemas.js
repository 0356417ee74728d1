import * as z from 'zod';

import { ORDER_STATUSES } from '../enums.js';
import { makeOptional, queuedWriteSchema, reasonSchema } from './fields.js';

export const changeStatusSchema = queuedWriteSchema.extend({
  fromStatus: z.enum(ORDER_STATUSES),
  status: z.enum(ORDER_STATUSES),
  overrideReason: makeOptional(reasonSchema),
  // Set on a step that is queued together with an approval, so that it fails when the approval does.
  requiresApproval: z.boolean().optional(),
});
