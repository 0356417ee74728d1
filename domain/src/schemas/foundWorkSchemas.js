import * as z from 'zod';

import { PLAN_LIMITS } from '../plans.js';
import { idSchema, longTextSchema, makeOptional, queuedWriteSchema } from './fields.js';

export const reportFoundWorkSchema = queuedWriteSchema.extend({
  noteId: idSchema.optional(),
  mediaIds: z.array(idSchema).max(PLAN_LIMITS.pro.mediaPerOrder).optional(),
});

export const clearFoundWorkSchema = queuedWriteSchema.extend({ seenReportCount: z.int().nonnegative().optional() });

/** The `text` is optional, because photos or an earlier note can describe the work. */
export const foundWorkNoteSchema = z.object({ text: makeOptional(longTextSchema), isCustomerVisible: z.boolean() });
