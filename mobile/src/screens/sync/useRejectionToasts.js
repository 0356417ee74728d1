import { useNavigation } from '@react-navigation/native';

import { useNewItemListener } from '../../hooks/useNewItemListener';
import { selectRejectedEntries } from '../../store/outboxSelectors';
import { selectRecordName } from '../../sync/entrySubject';
import { showWarningToast } from '../../utils/toast';
import { selectIsBlockedByParent, selectRejectionMessage } from './rejectionMessages';

/** Shows a toast when a change is rejected or replaced, except on the Sync screen. Its dependent changes get none. */
export function useRejectionToasts() {
  const navigation = useNavigation();
  useNewItemListener(selectRejectedEntries, ({ state, newItems }) => {
    const entry = newItems.find((newEntry) => !selectIsBlockedByParent(state, newEntry));
    if (entry && navigation.getCurrentRoute()?.name !== 'Sync') {
      const subject = entry.subject ?? selectRecordName(state, entry);
      const summary = `${subject ? `Your change to ${subject}` : 'A change'} ${entry.isLostEdit ? 'was replaced' : 'didn’t sync'}.`;
      showWarningToast(`${summary} ${selectRejectionMessage(state, entry)}`, {
        label: 'Review',
        onPress: () => navigation.navigate('Sync'),
      });
    }
  });
}
