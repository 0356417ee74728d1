import { constants } from 'node:zlib';

import { INPUT_LIMITS } from '@hoistbook/domain';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';

import { handleError, handleUnknownRoute } from './middleware/errorHandler.js';
import { requireAppVersion } from './middleware/requireAppVersion.js';
import { requireHttps } from './middleware/requireHttps.js';
import { routes } from './routes/index.js';
import { createDiskMonitor } from './services/diskMonitor.js';
import { createRateLimiter } from './services/rateLimiter.js';
import { createTokenService } from './services/tokenService.js';
import { createUploadTracker } from './services/uploadTracker.js';
import { createWriteLimiter } from './services/writeLimiter.js';

// The fastest levels take half the time of the default ones, for about 15% more bytes.
const COMPRESSION_OPTIONS = {
  // A smaller body would shrink by about one TCP segment at most.
  threshold: '2kb',
  level: 1,
  chunkSize: 64 * 1024,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

/** `services` are `database`, `legalUrls`, `logger`, `mailer`, `mediaStorage` and `purchaseVerifier`. */
export function createApp({
  tokenSecret,
  minimumAppVersion,
  writesPerMinute = INPUT_LIMITS.writesPerMinute,
  allowsPlainHttp = false,
  ...services
}) {
  const tokenService = createTokenService(tokenSecret);
  const rateLimiter = createRateLimiter({ database: services.database, tokenService });

  const app = express();
  app.locals.services = {
    ...services,
    tokenService,
    rateLimiter,
    writeLimiter: createWriteLimiter(writesPerMinute),
    diskMonitor: createDiskMonitor(),
    uploadTracker: createUploadTracker(),
  };
  app.set('etag', false);
  if (!allowsPlainHttp) {
    app.use(requireHttps);
  }
  app.use(helmet());
  if (minimumAppVersion) {
    app.use(requireAppVersion(minimumAppVersion));
  }
  app.use(compression(COMPRESSION_OPTIONS));
  for (const { method, path, handlers } of routes) {
    app[method](path, handlers);
  }
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
