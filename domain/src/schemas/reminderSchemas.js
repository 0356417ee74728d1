import * as z from 'zod';

import {
  createTextSchema,
  idSchema,
  makeOptional,
  queuedCreateSchema,
  queuedEditSchema,
  timestampSchema,
} from './fields.js';

export const reminderFields = {
  title: createTextSchema({ requiredMessage: 'Say what to remind you of.' }),
  dueAt: timestampSchema,
  orderId: makeOptional(idSchema),
  customerId: makeOptional(idSchema),
  done: z.boolean().optional(),
};

/** `kind` names the suggestion that the reminder was created from. */
export const createReminderSchema = queuedCreateSchema.extend({
  ...reminderFields,
  kind: makeOptional(z.enum(['quoteFollowUp', 'nextService'])),
});

export const updateReminderSchema = queuedEditSchema.extend(reminderFields).partial();
