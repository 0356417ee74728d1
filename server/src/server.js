import { once } from 'node:events';

import { pino } from 'pino';

import { createApp } from './app.js';
import { readConfig } from './config.js';
import { createDatabase } from './database/database.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { startJobs } from './jobs/startJobs.js';
import { createSmtpMailer } from './services/mailer.js';
import { createMediaStorage } from './services/mediaStorage.js';
import { createPurchaseVerifier } from './services/purchaseVerifier.js';
import { createStoreVerifiers } from './services/stores/createStoreVerifiers.js';

const config = readConfig(process.env);
const logger = pino();

await migrateDatabase({ databaseUrl: config.DATABASE_URL, logger });

const services = {
  logger,
  tokenSecret: config.TOKEN_SECRET,
  database: createDatabase({ databaseUrl: config.DATABASE_URL, logger }),
  mailer: createSmtpMailer({ smtpUrl: config.SMTP_URL, mailFrom: config.MAIL_FROM }),
  mediaStorage: createMediaStorage(config.MEDIA_DIRECTORY),
  purchaseVerifier: createPurchaseVerifier(createStoreVerifiers(config)),
};

const app = createApp(services);
app.set('trust proxy', config.TRUSTED_PROXIES);

const server = app.listen(config.PORT, config.HOST);
// Node's default of 5 minutes would end the upload of a 100 MB video on a slow connection.
server.requestTimeout = 60 * 60 * 1000;
await once(server, 'listening');
logger.info(server.address(), 'listening');

const stopJobs = startJobs(services);

await once(process, 'SIGTERM');
await Promise.all([once(server.close(), 'close'), stopJobs()]);
await services.database.close();
