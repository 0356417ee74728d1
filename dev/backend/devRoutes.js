import express from 'express';

import { DEMO_ACCOUNTS } from '../demo/demoAccounts.js';
import { isLocalRequest, sendForbidden } from './accessGuards.js';

const DEMO_EMAILS = DEMO_ACCOUNTS.map(({ email }) => email);

export function createDevRouter({ database, mailer }) {
  const router = express.Router();

  router.get('/sign-in-code', (request, response) => {
    const { email, code } = mailer.getLatestCode(request.query.email?.toString().trim().toLowerCase());
    if (!isLocalRequest(request) && !DEMO_EMAILS.includes(email)) {
      sendForbidden(response, 'other machines get only the codes of demo accounts');
      return;
    }
    response.status(code ? 200 : 404).json({ email, code });
  });

  // Without the rate limits, another machine could guess any code.
  router.delete('/rate-limits', async (request, response) => {
    if (!isLocalRequest(request)) {
      sendForbidden(response, 'other machines cannot reset the rate limits');
      return;
    }
    await database.execute('DELETE FROM rate_limits');
    response.status(204).end();
  });

  return router;
}
