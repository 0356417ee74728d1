import { once } from 'node:events';

import { pino } from 'pino';

import { createApp } from './app.js';
import { readConfig } from './config.js';
import { createDatabase } from './database/database.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { drainHttpServer, startHttpServer } from './httpServer.js';
import { startJobs } from './jobs/startJobs.js';
import { createSmtpMailer } from './services/mailer.js';
import { createMediaStorage } from './services/mediaStorage.js';
import { createPurchaseVerifier } from './services/purchaseVerifier.js';
import { createStoreVerifiers } from './services/stores/createStoreVerifiers.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const config = readConfig(process.env);
const logger = pino();

await migrateDatabase({ databaseUrl: config.DATABASE_URL, logger });

const services = {
  logger,
  tokenSecret: config.TOKEN_SECRET,
  database: createDatabase({ databaseUrl: config.DATABASE_URL, logger }),
  legalUrls: { terms: config.TERMS_URL, privacy: config.PRIVACY_URL },
  mailer: createSmtpMailer({ smtpUrl: config.SMTP_URL, mailFrom: config.MAIL_FROM }),
  mediaStorage: createMediaStorage(config.MEDIA_DIRECTORY),
  purchaseVerifier: createPurchaseVerifier(createStoreVerifiers(config)),
};

const app = createApp({
  ...services,
  minimumAppVersion: config.MINIMUM_APP_VERSION,
  writesPerMinute: config.WRITES_PER_MINUTE,
});
app.set('trust proxy', config.TRUSTED_PROXIES);

const stopSignal = once(process, 'SIGTERM');
const server = await startHttpServer(app, config);
logger.info(server.address(), 'listening');

const stopJobs = startJobs(services);

await stopSignal;
// A job or a silent connection must not keep the process running. Every write is safe to interrupt.
setTimeout(() => {
  logger.error(`shutdown did not finish in ${SHUTDOWN_TIMEOUT_MS} ms`);
  process.exit(1);
}, SHUTDOWN_TIMEOUT_MS).unref();
await Promise.all([drainHttpServer(server), stopJobs()]);
await services.database.close();
