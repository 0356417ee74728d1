// A logo file never changes, so each one is downloaded once and then read from the phone.

import { sendRequest } from './directRequests';
import { readOptionalValue, serializeValue } from './storedValues';

// The key starts with the cache's key, so that the logo is deleted together with the company's cache.
const buildValueKey = (state, logoStorageKey) => `${state.cache.cacheKey}:${logoStorageKey}`;

export function storeLogo(logoStorageKey, dataUrl) {
  return (dispatch, getState, { services }) =>
    services.storage.setItem(buildValueKey(getState(), logoStorageKey), serializeValue(dataUrl));
}

/** Resolves to null for a null key. Rejects when the logo is not on the phone and cannot be downloaded. */
export function loadLogoDataUrl(logoStorageKey) {
  return async (dispatch, getState, { services }) => {
    if (!logoStorageKey) {
      return null;
    }
    const valueKey = buildValueKey(getState(), logoStorageKey);
    const storedDataUrl = await readOptionalValue(services.storage, valueKey);
    if (storedDataUrl) {
      return storedDataUrl;
    }
    const request = { url: `/companies/${logoStorageKey}`, headers: { Accept: 'application/json' } };
    const { dataUrl } = await dispatch(sendRequest(request));
    await services.storage.setItem(valueKey, serializeValue(dataUrl));
    return dataUrl;
  };
}
