import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { selectRejectedEntries } from '../../store/outboxSelectors';
import { showWarningToast } from '../../utils/toast';
import { selectIsBlockedByParent, selectRejectionMessage } from './rejectionMessages';

/** Shows a toast when the server rejects a change, except on the Sync screen. Changes that only wait for a rejected one get none. */
export function useRejectionToasts() {
  const navigation = useNavigation();
  const store = useStore();

  useEffect(() => {
    let knownEntries = selectRejectedEntries(store.getState());
    return store.subscribe(() => {
      const state = store.getState();
      const entries = selectRejectedEntries(state);
      if (entries === knownEntries) {
        return;
      }
      const newEntry = entries.find((entry) => !knownEntries.some(({ id }) => id === entry.id));
      knownEntries = entries;
      if (newEntry && !selectIsBlockedByParent(state, newEntry) && navigation.getCurrentRoute()?.name !== 'Sync') {
        const summary = newEntry.subject ? `Your change to ${newEntry.subject}` : 'A change';
        showWarningToast(`${summary} didn’t sync. ${selectRejectionMessage(state, newEntry)}`, {
          label: 'Review',
          onPress: () => navigation.navigate('Sync'),
        });
      }
    });
  }, [navigation, store]);
}
