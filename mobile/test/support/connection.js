import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

const openProxies = [];

afterEach(() => {
  for (const proxy of openProxies.splice(0)) {
    proxy.close();
    proxy.closeAllConnections();
  }
});

/**
 * Starts a loopback proxy to the test server, which plays one phone's network. It is also that phone's `network`
 * service. A request line is a string such as "POST /orders".
 */
export async function createConnection() {
  const forwardedAddress = `2001:db8:${randomBytes(2).toString('hex')}::2`;
  const listeners = new Set();
  const requestLines = [];
  const lostResponseLines = new Set();
  let isOnline = true;

  const proxy = http.createServer((request, response) => {
    if (!isOnline) {
      response.destroy();
      return;
    }
    const requestLine = `${request.method} ${request.url.split('?')[0]}`;
    requestLines.push(requestLine);
    const options = {
      method: request.method,
      headers: { ...request.headers, 'x-forwarded-for': forwardedAddress },
      agent: false,
    };
    const upstreamRequest = http.request(process.env.TEST_API_URL + request.url, options, (upstreamResponse) => {
      if (lostResponseLines.delete(requestLine)) {
        response.destroy();
      } else {
        upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers));
      }
    });
    response.on('close', () => upstreamRequest.destroy());
    request.pipe(upstreamRequest).on('error', () => response.destroy());
  });
  proxy.keepAliveTimeout = 0;
  openProxies.push(proxy.listen(0, '127.0.0.1'));
  await once(proxy, 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    requestLines,
    /** The server handles the next such request, and the phone gets no response. */
    loseNextResponse: (requestLine) => lostResponseLines.add(requestLine),
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    addConnectionListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
