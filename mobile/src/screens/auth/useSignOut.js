import { useSelector, useStore } from 'react-redux';

import { signOut } from '../../actions/sessionActions';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { selectUnsyncedCount } from '../../store/outboxSelectors';
import { selectUserId } from '../../store/sessionSelectors';
import { formatCount } from '../../utils/numberFormat';

/** Returns a handler that confirms, warning about changes that the server does not have, and then signs out. */
export function useSignOut() {
  const store = useStore();
  const askConfirmation = useConfirm();
  const userId = useSelector(selectUserId);

  const [handleSignOut] = useAction(async () => {
    const unsyncedCount = selectUnsyncedCount(store.getState());
    const message =
      unsyncedCount > 0
        ? `This phone has ${formatCount(unsyncedCount, 'change')} that didn’t sync yet. Signing out deletes that work.`
        : 'Your shop’s data is removed from this phone. It comes back when you sign in again.';
    if (await askConfirmation({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) {
      await store.dispatch(signOut(userId));
    }
  });
  return handleSignOut;
}
