import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';

const SERVER_OPTIONS = {
  // Node's default of 5 minutes would end the upload of a 100 MB video on a slow connection.
  requestTimeout: 60 * 60 * 1000,
  // Longer than the app's poll interval and a proxy's idle timeout, so that both can reuse a connection.
  keepAliveTimeout: 75 * 1000,
};

const SILENT_SOCKET_TIMEOUT_MS = 120_000;
const DRAIN_TIMEOUT_MS = 20_000;

function createServer(app, { TLS_CERT_FILE, TLS_KEY_FILE }) {
  return TLS_CERT_FILE
    ? https.createServer({ ...SERVER_OPTIONS, cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) }, app)
    : http.createServer(SERVER_OPTIONS, app);
}

export async function startHttpServer(app, config) {
  const server = createServer(app, config).setTimeout(SILENT_SOCKET_TIMEOUT_MS).listen(config.PORT, config.HOST);
  await once(server, 'listening');
  return server;
}

/** Stops accepting connections, and waits for the requests in progress. It disconnects them after `timeoutMs`. */
export async function drainHttpServer(server, timeoutMs = DRAIN_TIMEOUT_MS) {
  // `close` ends only the connections that are idle at that moment.
  const idleTimer = setInterval(() => server.closeIdleConnections(), 100);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
