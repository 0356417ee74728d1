import { once } from 'node:events';

import { createApp } from '@hoistbook/server/src/app.js';
import { createDatabase } from '@hoistbook/server/src/database/database.js';
import { migrateDatabase } from '@hoistbook/server/src/database/migrateDatabase.js';
import { createMediaStorage } from '@hoistbook/server/src/services/mediaStorage.js';
import cors from 'cors';
import express from 'express';
import { pino } from 'pino';

import { requireSameHost } from './accessGuards.js';
import { createDatabaseIfMissing } from './databaseAdmin.js';
import { createDevRouter } from './devRoutes.js';
import { createFakeMailer } from './mailer.fake.js';
import { fakePurchaseVerifier } from './purchaseVerifier.fake.js';

function createDevApp(services) {
  const app = express();
  // Tests on this machine give each client its own address in X-Forwarded-For.
  app.set('trust proxy', 'loopback');
  app.use(requireSameHost, cors({ origin: true, maxAge: 3600 }));
  app.use('/dev', createDevRouter(services));
  app.use(createApp({ ...services, allowsPlainHttp: true }));
  return app;
}

/** Starts the real API on a migrated database, with a fake mailer and a fake purchase verifier. */
export async function startDevServer({
  databaseUrl,
  mediaDirectory,
  host,
  port,
  onCode,
  seedDatabase,
  serviceOverrides,
}) {
  const logger = pino({ level: 'error' });
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase({ databaseUrl, logger });

  const services = {
    logger,
    tokenSecret: 'development-only-token-secret-000000',
    database: createDatabase({ databaseUrl, logger }),
    legalUrls: { terms: 'https://hoistbook.example/terms', privacy: 'https://hoistbook.example/privacy' },
    mailer: createFakeMailer({ onCode }),
    mediaStorage: createMediaStorage(mediaDirectory),
    purchaseVerifier: fakePurchaseVerifier,
    ...serviceOverrides,
  };
  await seedDatabase?.(services);

  const server = createDevApp(services).listen(port, host);
  // A busy test process would not notice that an idle connection has closed, and would send a request on it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');

  async function stop() {
    server.close();
    server.closeAllConnections();
    await services.database.close();
  }

  return { port: server.address().port, services, stop };
}
