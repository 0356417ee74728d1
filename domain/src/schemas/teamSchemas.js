import * as z from 'zod';

import { displayNameSchema } from './accountSchemas.js';

const CODE_MESSAGE = 'Enter the 6 letters and digits of the code.';

export const memberRoleSchema = z.object({ role: z.enum(['manager', 'staff'], 'Choose a role.') });

export const acceptInviteSchema = z.object({
  code: z
    .string(CODE_MESSAGE)
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .regex(/^[A-Z\d]{6}$/, CODE_MESSAGE),
  displayName: displayNameSchema.optional(),
});
