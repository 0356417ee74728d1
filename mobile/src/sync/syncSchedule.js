import { AppState } from 'react-native';

import { connectionChanged } from '../store/connectionSlice';
import { synchronize } from './synchronize';

const POLL_INTERVAL_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 1000;

/** Syncs now, on foreground, on reconnect, and periodically in the foreground. Returns a function that stops it. */
export function startSyncSchedule() {
  return (dispatch, getState, { services }) => {
    let timer;
    let failureCount = 0;
    let isRunning = true;

    async function poll() {
      const { error } = await dispatch(synchronize());
      const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, POLL_INTERVAL_MS);
      failureCount = error ? failureCount + 1 : 0;
      clearTimeout(timer);
      if (isRunning && AppState.currentState !== 'background') {
        timer = setTimeout(poll, error ? retryDelayMs : POLL_INTERVAL_MS);
      }
    }

    const appStateSubscription = AppState.addEventListener('change', (appState) => appState === 'active' && poll());
    const removeConnectionListener = services.network.addConnectionListener((isConnected) =>
      isConnected ? poll() : dispatch(connectionChanged({ isOffline: true })),
    );
    poll();

    return () => {
      isRunning = false;
      clearTimeout(timer);
      appStateSubscription.remove();
      removeConnectionListener();
    };
  };
}
