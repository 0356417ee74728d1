import { HttpError, ValidationError } from '../../utils/errors.js';

/** Two store requests in a row fit into the app's timeout of 15 s. */
export const STORE_TIMEOUT_MS = 7000;

export class StoreUnavailableError extends HttpError {
  constructor(message) {
    super(503, 'store_unavailable', message);
  }
}

/** The app discards the token, so this is only for errors in which the store names the token as the cause. */
export class UnknownPurchaseError extends ValidationError {
  constructor() {
    super({ purchaseToken: 'The store doesn’t know this purchase.' });
  }
}

/** Resolves to `{ ok, status, body }`, where `body` is undefined unless the response is JSON. */
export async function sendStoreRequest(url, options) {
  try {
    const response = await fetch(url, { ...options, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('Content-Type')?.startsWith('application/json');
    return { ok: response.ok, status: response.status, body: isJson ? JSON.parse(text) : undefined };
  } catch (error) {
    // The URL is left out because it holds the purchase token.
    throw new StoreUnavailableError(`request to ${new URL(url).host} failed: ${error.cause?.code ?? error.name}`);
  }
}
