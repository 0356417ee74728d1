import { AppState } from 'react-native';

import { connectionChanged } from '../store/connectionSlice';
import { refreshAccount } from './account';
import { evictOldOrders } from './evictOldOrders';
import { prefetchBoardHistories } from './orderHistories';
import { runInBackground, synchronizeRecords } from './synchronizeRecords';
import { createSyncRunner } from './syncRunner';

const POLL_INTERVAL_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 1000;

function getRetryDelayMs(error, failureCount) {
  const retryAfterSeconds = error.details?.retryAfterSeconds;
  return retryAfterSeconds
    ? retryAfterSeconds * 1000
    : Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, POLL_INTERVAL_MS);
}

/** Syncs now, on foreground, on reconnect, and periodically in the foreground. Returns a function that stops it. */
export function startSyncSchedule() {
  return (dispatch, getState, { services }) => {
    // Histories have their own runner, so that fetching them delays neither a write nor the next poll.
    const prefetchRunner = createSyncRunner();
    let timer;
    let failureCount = 0;
    let isRunning = true;

    async function pollServer() {
      const { error } = await dispatch(synchronizeRecords());
      const delayMs = error ? getRetryDelayMs(error, failureCount) : POLL_INTERVAL_MS;
      failureCount = error ? failureCount + 1 : 0;
      services.timers.clearTimeout(timer);
      if (!isRunning || AppState.currentState === 'background') {
        return;
      }
      timer = services.timers.setTimeout(pollServer, delayMs);
      if (!error) {
        prefetchRunner.requestRun(() => dispatch(runInBackground(prefetchBoardHistories())));
      }
    }

    /** A pull detects a removal only from the open company. A failed refresh is repeated at the next resume. */
    function resumePolling() {
      if (getState().session.memberships.length > 1) {
        dispatch(runInBackground(refreshAccount()));
      }
      pollServer();
    }

    dispatch(evictOldOrders());
    const appStateSubscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && resumePolling(),
    );
    const removeConnectionListener = services.network.addConnectionListener((isConnected) =>
      isConnected ? resumePolling() : dispatch(connectionChanged({ isOffline: true })),
    );
    resumePolling();

    return () => {
      isRunning = false;
      services.timers.clearTimeout(timer);
      appStateSubscription.remove();
      removeConnectionListener();
    };
  };
}
