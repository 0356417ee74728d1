// A logo file never changes, so each one is downloaded once and then read from the phone.

import { readOptionalValue, serializeValue } from '../storage/storedValues';
import { buildCacheKey } from '../store/cacheSlice';
import { selectUserId } from '../store/sessionSelectors';
import { sendRequest } from '../sync/directRequests';

/** The key starts with the cache's key, so that the logo is deleted together with its company's cache. */
function buildValueKey(state, logoStorageKey) {
  const [companyId, , logoId] = logoStorageKey.split('/');
  return `${buildCacheKey({ userId: selectUserId(state), companyId })}:logo:${logoId}`;
}

export function storeLogo(logoStorageKey, dataUrl) {
  return (dispatch, getState, { services }) =>
    services.storage.setItem(buildValueKey(getState(), logoStorageKey), serializeValue(dataUrl));
}

function downloadLogo(logoStorageKey) {
  return async (dispatch) => {
    const request = { url: `/companies/${logoStorageKey}`, headers: { Accept: 'application/json' }, retryCount: 0 };
    const { dataUrl } = await dispatch(sendRequest(request));
    await dispatch(storeLogo(logoStorageKey, dataUrl));
    return dataUrl;
  };
}

/** Resolves to null without a key, or when the logo is neither stored nor downloadable. Callers then show initials. */
export function loadLogoDataUrl(logoStorageKey) {
  return async (dispatch, getState, { services }) => {
    if (!logoStorageKey) {
      return null;
    }
    const storedDataUrl = await readOptionalValue(services, buildValueKey(getState(), logoStorageKey));
    return storedDataUrl ?? dispatch(downloadLogo(logoStorageKey)).catch(() => null);
  };
}
