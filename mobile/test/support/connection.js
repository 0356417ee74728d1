import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

const ANY_REQUEST = '*';

const openProxies = [];

afterEach(() => {
  for (const proxy of openProxies.splice(0)) {
    proxy.close();
    proxy.closeAllConnections();
  }
});

/**
 * Starts a loopback proxy to the test server, which simulates one phone's network. It is also that phone's `network`
 * service. A request line is a string such as "POST /orders".
 */
export async function createConnection() {
  const forwardedAddress = `2001:db8:${randomBytes(2).toString('hex')}::2`;
  const listeners = new Set();
  const requestLines = [];
  const acceptedKeys = new Set();
  const stubbedResponses = new Map();
  const responseHooks = new Map();
  const openResponses = new Set();
  let isOnline = true;

  function takeResponseHook(requestLine) {
    const key = responseHooks.has(requestLine) ? requestLine : ANY_REQUEST;
    const hook = responseHooks.get(key);
    responseHooks.delete(key);
    return hook;
  }

  const proxy = http.createServer((request, response) => {
    if (!isOnline) {
      response.destroy();
      return;
    }
    const requestLine = `${request.method} ${request.url.split('?')[0]}`;
    requestLines.push(requestLine);
    if (stubbedResponses.has(requestLine)) {
      const { status, body } = stubbedResponses.get(requestLine);
      response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
      return;
    }
    const options = {
      method: request.method,
      headers: { ...request.headers, 'x-forwarded-for': forwardedAddress },
      agent: false,
    };
    const upstreamRequest = http.request(process.env.TEST_API_URL + request.url, options, async (upstreamResponse) => {
      if (upstreamResponse.statusCode < 300) {
        acceptedKeys.add(request.headers['idempotency-key']);
      }
      await takeResponseHook(requestLine)?.(response);
      if (!response.destroyed) {
        upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers));
      }
    });
    openResponses.add(response);
    response.on('close', () => {
      openResponses.delete(response);
      upstreamRequest.destroy();
    });
    request.pipe(upstreamRequest).on('error', () => response.destroy());
  });
  proxy.keepAliveTimeout = 0;
  openProxies.push(proxy.listen(0, '127.0.0.1'));
  await once(proxy, 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    requestLines,
    /** The Idempotency-Key of each write that the server accepted, whether or not the phone got the response. */
    acceptedKeys,
    /** The server handles the next such request, and the phone gets no response. */
    loseNextResponse: (requestLine = ANY_REQUEST) => responseHooks.set(requestLine, (response) => response.destroy()),
    /** The server handles the next such request, and the phone gets the response once `runMeanwhile()` has resolved. */
    delayNextResponse: (requestLine, runMeanwhile) => responseHooks.set(requestLine, () => runMeanwhile()),
    /** Responds to such requests with `{ status, body }`, without the server, until `removeStub` is called. */
    stubResponse: (requestLine, stubbedResponse) => stubbedResponses.set(requestLine, stubbedResponse),
    removeStub: (requestLine) => stubbedResponses.delete(requestLine),
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      if (!isOnline) {
        openResponses.forEach((response) => response.destroy());
      }
      listeners.forEach((listener) => listener(isOnline));
    },
    addConnectionListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
