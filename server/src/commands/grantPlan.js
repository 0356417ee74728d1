import { emailSchema, getFieldErrors, PAID_PLANS } from '@hoistbook/domain';
import { pino } from 'pino';
import * as z from 'zod';

import { databaseUrlSchema } from '../config.js';
import { grantPlan } from '../controllers/subscriptionChanges.js';
import { createDatabase } from '../database/database.js';
import { NotFoundError } from '../utils/errors.js';

const USAGE = 'Usage: npm run grant-plan -w server -- <email> <basic|pro> <lastDate as YYYY-MM-DD>';

const inputSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  email: emailSchema,
  plan: z.string('is required').toLowerCase().pipe(z.enum(PAID_PLANS, 'must be basic or pro')),
  lastDate: z.iso.date('must be a date such as 2027-06-30'),
});

function exitWithError(...lines) {
  console.error(lines.join('\n'));
  process.exit(1);
}

const [email, plan, lastDate] = process.argv.slice(2);
const { data: input, error: inputError } = inputSchema.safeParse({ ...process.env, email, plan, lastDate });
if (inputError) {
  exitWithError(...Object.entries(getFieldErrors(inputError)).map(([name, message]) => `${name}: ${message}`), USAGE);
}

const database = createDatabase({ databaseUrl: input.DATABASE_URL, logger: pino() });
try {
  const planExpiresAt = await grantPlan(database, input);
  console.log(`Granted ${input.plan} to ${input.email} until ${planExpiresAt}.`);
} catch (error) {
  if (!(error instanceof NotFoundError)) {
    throw error;
  }
  exitWithError(`No user has the email ${input.email}. The owner must sign in once first.`);
} finally {
  await database.close();
}
