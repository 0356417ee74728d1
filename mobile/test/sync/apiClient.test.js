import { EventEmitter, once } from 'node:events';
import http from 'node:http';

import { exponentialDelay } from 'axios-retry';

import { createApiClient } from '../../src/api/createApiClient';
import { createMemoryTokenStorage } from '../support/memoryStorage';

const OLD_TOKENS = { accessToken: 'old-access', refreshToken: 'old-refresh' };
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

const sendJson = (status, body) => (response) =>
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
const sendSuccess = sendJson(200, { id: 'record' });
const sendUnauthorized = sendJson(401, { code: 'unauthorized' });
const sendUnavailable = sendJson(503, { code: 'unavailable' });
const dropConnection = (response) => response.destroy();

let server;

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server.close();
  server.closeAllConnections();
});

/** Starts a loopback server, and a signed-in client for it. `getResponder(request)` returns a function above. */
async function startClient(getResponder) {
  const requests = [];
  server = http.createServer((request, response) => {
    requests.push(request);
    getResponder(request, requests.length - 1)(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const tokenStorage = createMemoryTokenStorage();
  await tokenStorage.saveTokens(OLD_TOKENS);
  const options = { tokenStorage, onConnectionChange: jest.fn(), onSessionExpired: jest.fn() };
  const api = createApiClient({ apiUrl: `http://127.0.0.1:${server.address().port}`, ...options });
  return { api, requests, ...options };
}

function startClientWithExpiredToken(respondToRefresh) {
  return startClient(({ url, headers }) => {
    if (url === '/auth/refresh') {
      return respondToRefresh;
    }
    return headers.authorization === 'Bearer new-access' ? sendSuccess : sendUnauthorized;
  });
}

describe('requests', () => {
  test('a request times out after 15 s', async () => {
    const { api } = await startClient(() => () => {});
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const handleError = jest.fn();
    const result = api.sendRequest({ url: '/sync' }).catch(handleError);
    await once(server, 'request');

    await jest.advanceTimersByTimeAsync(14_999);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'offline' }));
    await result;
  });

  test('a download that makes progress does not time out', async () => {
    const { api } = await startClient(() => () => {});
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const progress = new EventEmitter();
    const result = api.sendRequest({ url: '/sync', onDownloadProgress: () => progress.emit('data') });
    const [, response] = await once(server, 'request');

    for (const chunk of ['[1,', '2,', '3']) {
      response.write(chunk);
      await once(progress, 'data');
      await jest.advanceTimersByTimeAsync(14_000);
    }
    response.end(']');

    expect(await result).toEqual([1, 2, 3]);
  });

  test('a write is retried with the same Idempotency-Key', async () => {
    const { api, requests } = await startClient((request, index) => [dropConnection, sendSuccess][index]);

    expect(await api.sendRequest({ method: 'POST', url: '/receipts' })).toEqual({ id: 'record' });

    const [firstKey, secondKey] = requests.map(({ headers }) => headers['idempotency-key']);
    expect(firstKey).toHaveLength(36);
    expect(secondKey).toBe(firstKey);
  });

  test('a failing request is retried twice, with a delay that doubles', async () => {
    const { api, requests } = await startClient(() => sendUnavailable);
    exponentialDelay.mockClear();

    await expect(api.sendRequest({ url: '/orders' })).rejects.toMatchObject({ details: { status: 503 } });

    expect(requests).toHaveLength(3);
    jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(0);
    const calculateDelay = jest.requireActual('axios-retry').exponentialDelay;
    expect(exponentialDelay.mock.calls.map((call) => calculateDelay(...call))).toEqual([400, 800]);
  });

  test.each([
    [422, 'validation'],
    [429, 'rate_limited'],
  ])('status %i with code %s is not retried', async (status, code) => {
    const { api, requests } = await startClient(() => sendJson(status, { code }));

    await expect(api.sendRequest({ url: '/orders' })).rejects.toMatchObject({ code });
    expect(requests).toHaveLength(1);
  });

  test.each([
    [403, 'blocked'],
    [502, 'offline'],
  ])('a gateway’s page with status %i has the code %s', async (status, code) => {
    const { api } = await startClient(() => (response) => response.writeHead(status).end('<h1>Error</h1>'));

    await expect(api.sendRequest({ url: '/sync', retryCount: 0 })).rejects.toMatchObject({ code });
  });

  test('a Wi-Fi login page counts as offline', async () => {
    const sendLoginPage = (response) => response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Log in</h1>');
    const { api, onConnectionChange } = await startClient(() => sendLoginPage);

    await expect(api.sendRequest({ url: '/sync' })).rejects.toMatchObject({ code: 'offline' });
    expect(onConnectionChange.mock.calls).toEqual([[{ isOffline: true }]]);
  });

  test('a request names the app’s version', async () => {
    const { api, requests } = await startClient(() => sendSuccess);

    await api.sendRequest({ url: '/orders' });

    expect(requests[0].headers['x-app-version']).toMatch(/^\d+\.\d+\.\d+$/);
  });

  test('a refusal by the server counts as online', async () => {
    const { api, onConnectionChange } = await startClient(() => sendJson(404, { code: 'not_found' }));

    await expect(api.sendRequest({ url: '/orders' })).rejects.toMatchObject({ code: 'not_found' });
    expect(onConnectionChange.mock.calls).toEqual([[{ isOffline: false, isUpdateRequired: false }]]);
  });
});

describe('tokens', () => {
  test('many requests with status 401 share one refresh', async () => {
    const { api, requests, tokenStorage } = await startClientWithExpiredToken(sendJson(200, NEW_TOKENS));

    await Promise.all(Array.from({ length: 10 }, () => api.sendRequest({ url: '/orders' })));

    expect(requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
    expect(await tokenStorage.readTokens()).toEqual(NEW_TOKENS);
  });

  test('a refused refresh ends the session', async () => {
    const { api, onSessionExpired } = await startClientWithExpiredToken(sendUnauthorized);

    await expect(api.sendRequest({ url: '/orders' })).rejects.toMatchObject({ code: 'unauthorized' });
    expect(onSessionExpired).toHaveBeenCalledTimes(1);
  });

  test('a network error during a refresh keeps the session', async () => {
    const { api, onSessionExpired, tokenStorage } = await startClientWithExpiredToken(dropConnection);

    await expect(api.sendRequest({ url: '/orders' })).rejects.toMatchObject({ code: 'offline' });
    expect(onSessionExpired).not.toHaveBeenCalled();
    expect(await tokenStorage.readTokens()).toEqual(OLD_TOKENS);
  });

  test('a locked keychain fails one request and keeps the session', async () => {
    const { api, onSessionExpired, tokenStorage } = await startClient(() => sendSuccess);
    jest.spyOn(tokenStorage, 'readTokens').mockRejectedValueOnce(new Error('User interaction is not allowed.'));

    await expect(api.sendRequest({ url: '/orders' })).rejects.toThrow('User interaction is not allowed.');

    expect(onSessionExpired).not.toHaveBeenCalled();
    expect(await api.sendRequest({ url: '/orders' })).toEqual({ id: 'record' });
  });

  test('refreshed tokens that are being saved at sign-out do not stay', async () => {
    const { api, tokenStorage } = await startClientWithExpiredToken(sendJson(200, NEW_TOKENS));
    const { saveTokens } = tokenStorage;
    tokenStorage.saveTokens = async (tokens) => {
      api.clearTokens();
      await new Promise(setImmediate);
      await saveTokens(tokens);
    };

    await expect(api.sendRequest({ url: '/orders' })).rejects.toMatchObject({ code: 'unauthorized' });

    expect(await tokenStorage.readTokens()).toBeNull();
  });
});
