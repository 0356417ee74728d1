import { create as createAxios, isCancel } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

import { APP_VERSION } from '../config/appVersion';
import { DEVICE_LOCALE } from '../config/deviceLocale';
import { AppError } from '../utils/AppError';
import { runWithIdleTimeout } from './runWithIdleTimeout';

export const TIMEOUT_MS = 15_000;
const RETRY_COUNT = 2;
const RETRY_DELAY_FACTOR_MS = 200;

// A firewall or proxy can refuse one request for its content or size. That request must not block the outbox.
const GATEWAY_REFUSAL_STATUSES = [400, 403, 413];

/** True when a repeat can succeed: no response arrived, the server is busy or failing, or the app must be updated. */
export function isTransientStatus(status) {
  return status === undefined || [408, 426, 429].includes(status) || status >= 500;
}

function isRetryable(error) {
  return (
    !isCancel(error) &&
    !['rate_limited', 'update_required'].includes(error.response?.data?.code) &&
    isTransientStatus(error.response?.status)
  );
}

/** Any other response that is not the API's JSON, such as a gateway's error page, counts as no connection. */
export function convertToAppError(error) {
  if (!error.response?.data?.code) {
    const status = error.response?.status;
    if (GATEWAY_REFUSAL_STATUSES.includes(status)) {
      return new AppError('blocked', error.message, { status });
    }
    return new AppError(isCancel(error) ? 'cancelled' : 'offline', error.message);
  }
  const { code, message, ...details } = error.response.data;
  return new AppError(code, message, { ...details, status: error.response.status });
}

/** A Wi-Fi login page returns 200 with HTML. */
function assertNotHtml({ config, headers }) {
  if (headers['content-type']?.startsWith('text/html')) {
    throw new Error(`${config.url} returned HTML`);
  }
}

/**
 * Returns `sendRequest(config)`, which takes an axios config with `retryCount`. It resolves to the response body or
 * rejects with an AppError, and reports each outcome to `onConnectionChange({ isOffline, isUpdateRequired })`.
 * `timeout` is the time without any transferred data, over all retries. So a slow download finishes.
 */
export function createHttpClient({ apiUrl, onConnectionChange }) {
  const headers = { 'X-App-Version': APP_VERSION, 'Accept-Language': DEVICE_LOCALE };
  const http = createAxios({ baseURL: apiUrl, headers });
  axiosRetry(http, {
    retryDelay: (retryNumber) => exponentialDelay(retryNumber, undefined, RETRY_DELAY_FACTOR_MS),
    retryCondition: isRetryable,
  });

  function sendWithRetries({ retryCount = RETRY_COUNT, timeout: timeoutMs = TIMEOUT_MS, ...config }) {
    const createTimeoutError = () =>
      new AppError('offline', `${config.url} transferred no data for ${timeoutMs} ms`, { isTimeout: true });
    const timeoutOptions = { timers: globalThis, timeoutMs, signal: config.signal, createTimeoutError };
    return runWithIdleTimeout(timeoutOptions, ({ signal, reportProgress }) =>
      http.request({
        ...config,
        signal,
        'axios-retry': { retries: retryCount },
        onDownloadProgress(event) {
          reportProgress();
          config.onDownloadProgress?.(event);
        },
        onUploadProgress(event) {
          reportProgress();
          config.onUploadProgress?.(event);
        },
      }),
    );
  }

  return async (config) => {
    let response;
    try {
      response = await sendWithRetries(config);
      assertNotHtml(response);
    } catch (requestError) {
      const error = requestError instanceof AppError ? requestError : convertToAppError(requestError);
      if (error.code !== 'cancelled') {
        onConnectionChange(
          error.code === 'offline'
            ? { isOffline: true }
            : { isOffline: false, isUpdateRequired: error.code === 'update_required' },
        );
      }
      throw error;
    }
    onConnectionChange({ isOffline: false, isUpdateRequired: false });
    return response.status === 204 ? undefined : response.data;
  };
}
