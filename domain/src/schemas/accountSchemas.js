import * as z from 'zod';

import { createTextSchema, emailSchema, idSchema, shortTextSchema } from './fields.js';

export const SHORT_CODE_LENGTH = 6;
/** For an email that has had too many code requests or wrong codes. */
export const LONG_CODE_LENGTH = 16;

const CONFIRMATION_MESSAGE = 'Type DELETE to confirm.';

/** Names the code length that is nearest to the length of `input`. */
function getCodeMessage({ input }) {
  const isLong = input?.length > (SHORT_CODE_LENGTH + LONG_CODE_LENGTH) / 2;
  return `Enter the ${isLong ? LONG_CODE_LENGTH : SHORT_CODE_LENGTH} digits from the email.`;
}

export const signInCodeSchema = z
  .string({ error: getCodeMessage })
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^(\\d{${SHORT_CODE_LENGTH}}|\\d{${LONG_CODE_LENGTH}})$`), { error: getCodeMessage });

export const displayNameSchema = createTextSchema({ requiredMessage: 'Enter your name.' });

export const createSessionSchema = z.object({ email: emailSchema, code: signInCodeSchema.optional() });

export const refreshTokenSchema = z.object({ refreshToken: shortTextSchema });

export const updateAccountSchema = z.object({ displayName: displayNameSchema });

export const typedConfirmationSchema = z.object({
  confirmation: z.string(CONFIRMATION_MESSAGE).trim().toUpperCase().pipe(z.literal('DELETE', CONFIRMATION_MESSAGE)),
});

/** `companyIds` are the owned companies that the user was shown. */
export const deleteAccountSchema = typedConfirmationSchema.extend({ companyIds: z.array(idSchema).optional() });

export const requestDeletionSchema = z.object({ email: emailSchema });

export const confirmDeletionSchema = typedConfirmationSchema.extend({ email: emailSchema, code: signInCodeSchema });
