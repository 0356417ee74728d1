import { randomUUID } from 'expo-crypto';

import { AppError } from '../utils/AppError';
import { createSerialQueue } from '../utils/createSerialQueue';
import { createHttpClient } from './createHttpClient';

/** Creates the app's one API client. It calls `onSessionExpired(reason)` when the server refuses the refresh token. */
export function createApiClient({ apiUrl, tokenStorage, onConnectionChange, onSessionExpired }) {
  const sendPublicRequest = createHttpClient({ apiUrl, onConnectionChange });
  // Token tasks run one at a time, so that a slow read or save cannot undo a sign-out.
  const enqueueTokenTask = createSerialQueue();
  let tokens = null;
  let pendingRefresh = null;
  let sessionController = new AbortController();

  function readTokens() {
    return enqueueTokenTask(async () => {
      tokens ??= await tokenStorage.readTokens();
      return tokens;
    });
  }

  function saveTokens({ accessToken, refreshToken }) {
    return enqueueTokenTask(async () => {
      await tokenStorage.saveTokens({ accessToken, refreshToken });
      tokens = { accessToken, refreshToken };
    });
  }

  function deleteTokens() {
    return enqueueTokenTask(() => {
      tokens = null;
      return tokenStorage.deleteTokens();
    });
  }

  /** Aborts the session's requests and deletes its tokens. Resolves to the tokens that were stored, or null. */
  async function clearTokens() {
    sessionController.abort();
    sessionController = new AbortController();
    const [storedTokens] = await Promise.all([readTokens(), deleteTokens()]);
    return storedTokens;
  }

  async function refreshTokens(signal) {
    try {
      const data = { refreshToken: tokens.refreshToken };
      await saveTokens(await sendPublicRequest({ method: 'POST', url: '/auth/refresh', data, signal }));
    } catch (error) {
      if (error.code === 'unauthorized') {
        onSessionExpired(error.details.reason);
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function getAccessToken() {
    const storedTokens = await readTokens();
    if (!storedTokens) {
      onSessionExpired();
      throw new AppError('unauthorized', 'no tokens are stored');
    }
    return storedTokens.accessToken;
  }

  /** Takes an axios config with `companyId`, `idempotencyKey` and `retryCount`. Resolves to the response body. */
  async function sendRequest({ companyId, idempotencyKey, method = 'GET', ...config }) {
    const { signal } = sessionController;
    const headers = {
      ...config.headers,
      'X-Company-Id': companyId,
      'Idempotency-Key': method === 'GET' ? undefined : (idempotencyKey ?? randomUUID()),
    };
    const sendWithToken = (accessToken) =>
      sendPublicRequest({ ...config, method, signal, headers: { ...headers, Authorization: `Bearer ${accessToken}` } });

    const accessToken = await getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (error.code !== 'unauthorized') {
        throw error;
      }
    }
    if (tokens?.accessToken === accessToken) {
      pendingRefresh ??= refreshTokens(signal);
      await pendingRefresh;
    }
    return sendWithToken(await getAccessToken());
  }

  return { sendRequest, sendPublicRequest, getAccessToken, saveTokens, clearTokens };
}
