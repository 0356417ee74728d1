import * as z from 'zod';

import { createTextSchema, emailSchema, shortTextSchema } from './fields.js';

const CODE_MESSAGE = 'Enter the 6 digits from the email.';
const CONFIRMATION_MESSAGE = 'Type DELETE to confirm.';

export const signInCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, CODE_MESSAGE);

export const displayNameSchema = createTextSchema({ requiredMessage: 'Enter your name.' });

export const createSessionSchema = z.object({ email: emailSchema, code: signInCodeSchema.optional() });

export const refreshTokenSchema = z.object({ refreshToken: shortTextSchema });

export const updateAccountSchema = z.object({ displayName: displayNameSchema });

export const deleteAccountSchema = z.object({
  confirmation: z.string(CONFIRMATION_MESSAGE).trim().toUpperCase().pipe(z.literal('DELETE', CONFIRMATION_MESSAGE)),
});

export const requestDeletionSchema = z.object({ email: emailSchema });

export const confirmDeletionSchema = deleteAccountSchema.extend({ email: emailSchema, code: signInCodeSchema });
