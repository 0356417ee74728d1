import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { refreshAccount } from '../../sync/account';
import { runInBackground } from '../../sync/synchronizeRecords';

const POLL_INTERVAL_MS = 10_000;

/** Opens a company that the user created or joined on another phone, or on this one with a lost response. */
export function useAccountPolling() {
  const dispatch = useDispatch();
  const { network } = useServices();

  useEffect(() => {
    function pollAccount() {
      if (AppState.currentState !== 'background') {
        dispatch(runInBackground(refreshAccount()));
      }
    }

    const timer = setInterval(pollAccount, POLL_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && pollAccount(),
    );
    const removeConnectionListener = network.addConnectionListener((isConnected) => isConnected && pollAccount());
    pollAccount();

    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      removeConnectionListener();
    };
  }, [dispatch, network]);
}
