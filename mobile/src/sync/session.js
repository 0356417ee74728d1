import { buildCacheKey, createEmptyCache } from '../store/cacheSlice';
import { selectUnsyncedCount } from '../store/outboxSelectors';
import { selectUser, selectUserId } from '../store/sessionSelectors';
import { accountReceived, sessionClosed, sessionOpened } from '../store/sessionSlice';
import { deleteCachedFiles } from './cachedFiles';
import { restoreClockOffset } from './clockOffset';
import { deleteUploadFiles, readUploads } from './media/uploadStorage';
import { readEntries } from './outboxStorage';
import { readOptionalValue, serializeValue } from './storedValues';

const SESSION_KEY = 'session';

/** Loads the stored data of `session`, which is `{ user, memberships, companyId }`, into the store. */
function openSession(session) {
  return async (dispatch, getState, { services: { storage }, cacheStorage }) => {
    const { user, companyId } = session;
    const cacheKey = buildCacheKey({ userId: user.id, companyId });
    const cache = companyId ? await cacheStorage.loadCache(cacheKey) : createEmptyCache();
    const isSameUser = selectUserId(getState()) === user.id;
    const entries = isSameUser ? undefined : await readEntries(storage, user.id);
    const uploads = isSameUser ? undefined : await readUploads(storage, user.id);
    dispatch(sessionOpened({ session, cache, entries, uploads }));
  };
}

/** Opens the last session from storage, without the network. */
export function restoreSession() {
  return async (dispatch, getState, { services }) => {
    await dispatch(restoreClockOffset());
    const session = await readOptionalValue(services.storage, SESSION_KEY);
    await dispatch(session ? openSession(session) : sessionClosed());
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

    await services.storage.setItem(SESSION_KEY, serializeValue(session));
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
    await dispatch(applyAccount(await api.sendRequest({ url: '/account' }), preferredCompanyId));
  };
}

export function requestSignInCode(email) {
  return (dispatch, getState, { api }) =>
    api.sendPublicRequest({ method: 'POST', url: '/auth/session', data: { email } });
}

export function signIn({ email, code }) {
  return async (dispatch, getState, { api }) => {
    const response = await api.sendPublicRequest({ method: 'POST', url: '/auth/session', data: { email, code } });
    await api.saveTokens(response);
    await dispatch(applyAccount(response));
  };
}

/** Ends the session, and deletes the stored values whose keys start with `keyPrefix`. */
function closeSession(keyPrefix, expiredSession) {
  return async (dispatch, getState, { api, services, cacheStorage, enqueueOutboxTask }) => {
    dispatch(sessionClosed(expiredSession));
    // Each deletion runs even if another fails. The last one waits for an outbox write that is in progress.
    const [tokens] = await Promise.all([
      api.clearTokens(),
      services.storage.removeItem(SESSION_KEY),
      deleteCachedFiles(services),
      enqueueOutboxTask(() => cacheStorage.deleteValues(keyPrefix)),
    ]);
    return tokens;
  };
}

/** Removes all of the user's data from the phone, including waiting changes. It also works offline. */
export function signOut(userId) {
  return async (dispatch, getState, { api, services }) => {
    const tokens = await dispatch(closeSession(`${userId}/`));
    // When this request fails, the deleted refresh token expires on the server without being used.
    const data = { refreshToken: tokens?.refreshToken };
    api.sendPublicRequest({ method: 'DELETE', url: '/auth/session', data, retryCount: 0 }).catch(() => {});
    await deleteUploadFiles(services, userId);
  };
}

/** Signs out because the server refused the session. The outbox and uploads stay for this user's next sign-in. */
export function expireSession() {
  return async (dispatch, getState) => {
    const user = selectUser(getState());
    if (user) {
      const unsyncedCount = selectUnsyncedCount(getState());
      await dispatch(closeSession(`${user.id}/cache/`, { email: user.email, unsyncedCount }));
    }
  };
}
