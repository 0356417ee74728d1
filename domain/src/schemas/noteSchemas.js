import * as z from 'zod';

import { INPUT_LIMITS } from '../inputLimits.js';
import { createTextSchema, idSchema, queuedCreateSchema, queuedEditSchema } from './fields.js';

export const noteFields = {
  text: createTextSchema({ maxLength: INPUT_LIMITS.longTextLength, requiredMessage: 'Write the note.' }),
  isCustomerVisible: z.boolean().optional(),
};

export const createNoteSchema = queuedCreateSchema.extend({ ...noteFields, orderId: idSchema });

export const updateNoteSchema = queuedEditSchema.extend(noteFields).partial();
