import { deleteCachedFiles } from '../storage/cachedFiles';
import { removeKeysWithPrefix } from '../storage/storedValues';
import { syncPageReceived } from '../store/cacheSlice';
import { connectionChanged } from '../store/connectionSlice';
import { selectCompanyId } from '../store/sessionSelectors';
import { selectHasUnsavedForm } from '../store/unsavedFormsSlice';
import { AppError } from '../utils/AppError';
import { refreshAccount } from './account';
import { updateCache } from './cacheUpdates';
import { correctClockOffset } from './clockOffset';
import { flushOutbox, selectNextEntries } from './flushOutbox';
import { requeueAfterRenewal } from './requeueEntries';

/** An AppError is an expected failure; anything else is a defect. */
function logUnexpectedError({ logger }, error) {
  if (!(error instanceof AppError)) {
    logger.logError('sync failed', error);
  }
}

/** Runs a `thunk` that no screen awaits. Never rejects. */
export function runInBackground(thunk) {
  return (dispatch, getState, { services }) => dispatch(thunk).catch((error) => logUnexpectedError(services, error));
}

/** Caches the next page of `GET /sync`, and resolves to that page. */
function pullPage() {
  return async (dispatch, getState, { api, services }) => {
    const { clock, storage } = services;
    const companyId = selectCompanyId(getState());
    const { cacheKey, cursor, needsRefresh } = getState().cache;
    const params = { cursor, isRefresh: needsRefresh || undefined };
    const sentAt = clock.now();
    const page = await api.sendRequest({ url: '/sync', params, companyId, retryCount: 0 });
    await dispatch(correctClockOffset({ sentAt, receivedAt: clock.now(), serverTime: page.serverTime }));
    if (page.reset) {
      // The role may have changed.
      await dispatch(refreshAccount());
      // A reset can close every screen. The cursor is unchanged, so the next poll gets the reset again.
      if (selectHasUnsavedForm(getState())) {
        return { ...page, hasMore: false };
      }
      // The values that are stored beside the cache, such as report figures, may be hidden from the new role.
      await Promise.all([removeKeysWithPrefix(storage, `${cacheKey}:`), deleteCachedFiles(services)]);
    }
    // A full page changes almost every shard, so the cache is stored once, after the last page.
    const action = syncPageReceived({ cacheKey, cursor, page });
    await dispatch(page.hasMore ? action : updateCache(action));
    return page;
  };
}

function exchangeChanges() {
  return async (dispatch, getState) => {
    let page;
    do {
      await dispatch(flushOutbox());
      if (!selectCompanyId(getState())) {
        return;
      }
      page = await dispatch(pullPage());
      await dispatch(requeueAfterRenewal(page));
    } while (page.hasMore || selectNextEntries(getState()).length > 0);
  };
}

/** Sends the outbox, then pulls the server's changes. Never rejects: resolves to `{ error }`, null on success. */
export function synchronizeRecords() {
  return (dispatch, getState, { services, syncRunner }) =>
    syncRunner.requestRun(async () => {
      try {
        await dispatch(exchangeChanges());
        dispatch(connectionChanged({ hasSyncFailed: false }));
        return { error: null };
      } catch (error) {
        logUnexpectedError(services, error);
        dispatch(connectionChanged({ hasSyncFailed: !['offline', 'rate_limited'].includes(error.code) }));
        if (error.code === 'forbidden') {
          // The user was removed from the company. If this request fails too, the next poll repeats it.
          await dispatch(runInBackground(refreshAccount()));
        }
        return { error };
      }
    });
}
