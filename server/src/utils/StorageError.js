import { HttpError } from './errors.js';

/**
 * An outage of `storageName`, "database" or "media", whose `state` is "read_only", "full" or "unavailable".
 * It returns 503, which the app retries without limit; the app rejects a write at its fifth 500.
 */
export class StorageError extends HttpError {
  constructor(storageName, state, cause) {
    super(503, 'unavailable', `${storageName} is ${state}: ${cause.code ?? cause.message}`, { [storageName]: state });
    this.state = state;
  }
}
