import { emailSchema, PAID_PLANS } from '@hoistbook/domain';
import { pino } from 'pino';
import * as z from 'zod';

import { databaseUrlSchema } from '../config.js';
import { grantPlan } from '../controllers/subscriptionChanges.js';
import { createDatabase } from '../database/database.js';
import { NotFoundError } from '../utils/errors.js';
import { exitWithError, parseCommandInput } from './commandInput.js';

const usage = 'Usage: npm run grant-plan -w server -- <email> <basic|pro> <lastDate as YYYY-MM-DD>';

const schema = z.object({
  DATABASE_URL: databaseUrlSchema,
  email: emailSchema,
  plan: z.string('is required').toLowerCase().pipe(z.enum(PAID_PLANS, 'must be basic or pro')),
  lastDate: z.iso.date('must be a date such as 2027-06-30'),
});

const [email, plan, lastDate] = process.argv.slice(2);
const input = parseCommandInput({ schema, usage }, { email, plan, lastDate });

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
