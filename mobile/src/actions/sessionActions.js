import { deleteCachedFiles } from '../storage/cachedFiles';
import { readOptionalValue } from '../storage/storedValues';
import { deleteUploadFiles } from '../storage/uploadStorage';
import { selectUnsyncedCount } from '../store/outboxSelectors';
import { selectUser } from '../store/sessionSelectors';
import { sessionClosed } from '../store/sessionSlice';
import { applyAccount, openSession, SESSION_KEY } from '../sync/account';
import { restoreClockOffset } from '../sync/clockOffset';

/** Opens the last session from storage, without the network. */
export function restoreSession() {
  return async (dispatch, getState, { services }) => {
    await dispatch(restoreClockOffset());
    const session = await readOptionalValue(services, SESSION_KEY, 'session');
    await dispatch(session ? openSession(session) : sessionClosed());
  };
}

/** It is not retried, so that a mail failure is shown within one request timeout. */
export function requestSignInCode(email) {
  return (dispatch, getState, { api }) =>
    api.sendPublicRequest({ method: 'POST', url: '/auth/session', data: { email }, retryCount: 0 });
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

export function signOutOtherPhones() {
  return (dispatch, getState, { api }) => api.sendRequest({ method: 'DELETE', url: '/auth/sessions' });
}

/**
 * Signs out because the server refused the session. The outbox and uploads stay for this user's next sign-in, unless the
 * server's `reason` is that the account was deleted.
 */
export function expireSession(reason) {
  return async (dispatch, getState, { services }) => {
    const user = selectUser(getState());
    if (!user) {
      return;
    }
    const isAccountDeleted = reason === 'account_deleted';
    const expiredSession = { email: user.email, unsyncedCount: selectUnsyncedCount(getState()), isAccountDeleted };
    if (isAccountDeleted) {
      await dispatch(closeSession(`${user.id}/`, expiredSession));
      await deleteUploadFiles(services, user.id);
    } else {
      await dispatch(closeSession(`${user.id}/cache/`, expiredSession));
    }
  };
}
