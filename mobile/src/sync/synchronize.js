import { syncPageReceived } from '../store/cacheSlice';
import { connectionChanged } from '../store/connectionSlice';
import { selectCompanyId } from '../store/sessionSelectors';
import { updateCache } from './cacheUpdates';
import { correctClockOffset } from './clockOffset';
import { flushOutbox } from './flushOutbox';
import { refreshAccount } from './session';

/** Resolves to true when the server has another page. */
function pullPage() {
  return async (dispatch, getState, { api, services: { clock } }) => {
    const companyId = selectCompanyId(getState());
    const { cacheKey, cursor } = getState().cache;
    const sentAt = clock.now();
    const page = await api.sendRequest({ url: '/sync', params: { cursor }, companyId, retryCount: 0 });
    const receivedAt = clock.now();
    dispatch(connectionChanged({ isOffline: false }));
    await dispatch(updateCache(syncPageReceived({ cacheKey, page })));
    await dispatch(correctClockOffset({ sentAt, receivedAt, serverTime: page.serverTime }));
    return page.hasMore;
  };
}

function exchangeChanges() {
  return async (dispatch, getState) => {
    let hasMore = true;
    while (hasMore && selectCompanyId(getState())) {
      await dispatch(flushOutbox());
      hasMore = await dispatch(pullPage());
    }
  };
}

/** Sends the outbox, then pulls the server's changes. Never rejects: resolves to `{ error }`, null on success. */
export function synchronize() {
  return (dispatch, getState, { syncRunner }) =>
    syncRunner.requestRun(async () => {
      try {
        await dispatch(exchangeChanges());
        return { error: null };
      } catch (error) {
        if (error.code === 'offline') {
          dispatch(connectionChanged({ isOffline: true }));
        }
        if (error.code === 'forbidden') {
          // The user was removed from the company. If this request fails too, the next poll repeats it.
          await dispatch(refreshAccount()).catch(() => {});
        }
        return { error };
      }
    });
}
