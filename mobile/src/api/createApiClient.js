import { create as createAxios } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { randomUUID } from 'expo-crypto';

import { AppError } from '../utils/AppError';

const TIMEOUT_MS = 15_000;
const RETRY_COUNT = 2;
const RETRY_DELAY_FACTOR_MS = 200;

/** True when repeating the request can succeed: no response arrived, or the server is busy or failing. */
export function isTransientStatus(status) {
  return status === undefined || status === 408 || status === 429 || status >= 500;
}

/** A response that is not the API's JSON, such as a Wi-Fi login page, counts as no connection. */
function convertToAppError({ response, message }) {
  if (!response?.data?.code) {
    return new AppError('offline', message);
  }
  const { code, message: serverMessage, ...details } = response.data;
  return new AppError(code, serverMessage, { ...details, status: response.status });
}

function createHttpClient(apiUrl) {
  const http = createAxios({ baseURL: apiUrl, timeout: TIMEOUT_MS });
  axiosRetry(http, {
    retries: RETRY_COUNT,
    shouldResetTimeout: true,
    retryDelay: (retryNumber) => exponentialDelay(retryNumber, undefined, RETRY_DELAY_FACTOR_MS),
    retryCondition: ({ code, response }) =>
      code !== 'ERR_CANCELED' && response?.data?.code !== 'rate_limited' && isTransientStatus(response?.status),
  });
  return http;
}

/** Creates the app's one API client. It calls `onSessionExpired` when the server refuses the refresh token. */
export function createApiClient({ apiUrl, tokenStorage, onSessionExpired }) {
  const http = createHttpClient(apiUrl);
  let tokens = null;
  let pendingRefresh = null;
  let sessionController = new AbortController();

  async function sendPublicRequest({ retryCount = RETRY_COUNT, ...config }) {
    const response = await http.request({ ...config, 'axios-retry': { retries: retryCount } }).catch((error) => {
      throw convertToAppError(error);
    });
    if (response.headers['content-type']?.startsWith('text/html')) {
      throw new AppError('offline', `${config.url} returned HTML`);
    }
    return response.status === 204 ? undefined : response.data;
  }

  async function saveTokens({ accessToken, refreshToken }) {
    await tokenStorage.saveTokens({ accessToken, refreshToken });
    tokens = { accessToken, refreshToken };
  }

  async function refreshTokens(signal) {
    try {
      const data = { refreshToken: tokens.refreshToken };
      await saveTokens(await sendPublicRequest({ method: 'POST', url: '/auth/refresh', data, signal }));
    } catch (error) {
      if (error.code === 'unauthorized') {
        onSessionExpired();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function getAccessToken() {
    tokens ??= await tokenStorage.readTokens();
    if (!tokens) {
      onSessionExpired();
      throw new AppError('unauthorized', 'no tokens are stored');
    }
    return tokens.accessToken;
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

  /** Aborts the session's requests and deletes its tokens. Resolves to the tokens that were stored, or null. */
  async function clearTokens() {
    sessionController.abort();
    sessionController = new AbortController();
    const storedTokens = tokens ?? (await tokenStorage.readTokens());
    await tokenStorage.deleteTokens();
    tokens = null;
    return storedTokens;
  }

  return { sendRequest, sendPublicRequest, saveTokens, clearTokens };
}
