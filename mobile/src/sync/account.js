import { deleteCachedFiles } from '../storage/cachedFiles';
import { readEntries } from '../storage/outboxStorage';
import { serializeValue } from '../storage/storedValues';
import { readUploads } from '../storage/uploadStorage';
import { buildCacheKey, createEmptyCache } from '../store/cacheSlice';
import { selectUserId } from '../store/sessionSelectors';
import { accountReceived, sessionOpened } from '../store/sessionSlice';

export const SESSION_KEY = 'session';

async function readQueues(services, userId) {
  const outbox = await readEntries(services, userId);
  const uploads = await readUploads(services, userId);
  const unreadableValues = [...outbox.unreadableValues, ...uploads.unreadableValues];
  return { entries: outbox.items, uploads: uploads.items, unreadableValues };
}

/** Loads the stored data of `session`, which is `{ user, memberships, companyId }`, into the store. */
export function openSession(session) {
  return async (dispatch, getState, { services, cacheStorage }) => {
    const { user, companyId } = session;
    const cacheKey = buildCacheKey({ userId: user.id, companyId });
    const cache = companyId ? await cacheStorage.loadCache(cacheKey) : createEmptyCache();
    const isSameUser = selectUserId(getState()) === user.id;
    const queues = isSameUser ? undefined : await readQueues(services, user.id);
    dispatch(sessionOpened({ session, cache, ...queues }));
  };
}

/**
 * Stores an account `{ user, memberships }` from the server. Opens `preferredCompanyId` if the user is its member, and
 * otherwise the user's first company. Deletes the caches of companies that the user has left.
 */
export function applyAccount({ user, memberships }, preferredCompanyId) {
  return async (dispatch, getState, { services, cacheStorage }) => {
    const currentSession = getState().session;
    const companyIds = memberships.map((membership) => membership.companyId);
    const companyId = [preferredCompanyId, currentSession.companyId, companyIds[0]].find((id) =>
      companyIds.includes(id),
    );
    const session = { user, memberships, companyId: companyId ?? null };
    const isAlreadyOpen = currentSession.user?.id === user.id && currentSession.companyId === session.companyId;

    await services.storage.setItem(SESSION_KEY, serializeValue(session, 'session'));
    await dispatch(isAlreadyOpen ? accountReceived(session) : openSession(session));
    for (const membership of currentSession.memberships) {
      if (!companyIds.includes(membership.companyId)) {
        await cacheStorage.deleteValues(buildCacheKey(membership));
        await deleteCachedFiles(services);
      }
    }
  };
}

export function refreshAccount(preferredCompanyId) {
  return async (dispatch, getState, { api }) => {
    const { memberships } = getState().session;
    const account = await api.sendRequest({ url: '/account' });
    // A response from before a company was created, joined or left would undo that on this phone.
    const mayBeStale = getState().session.memberships !== memberships;
    await dispatch(mayBeStale ? refreshAccount(preferredCompanyId) : applyAccount(account, preferredCompanyId));
  };
}
