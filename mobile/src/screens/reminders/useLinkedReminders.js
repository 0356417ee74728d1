import { useSelector } from 'react-redux';

import { selectDoneReminders, selectPendingReminders } from '../../store/reminderSelectors';

/** Returns the reminders of `orderId`, or without it those of `customerId`. */
export function useLinkedReminders({ orderId, customerId }) {
  const isLinked = (reminder) => (orderId ? reminder.orderId === orderId : reminder.customerId === customerId);
  return {
    pendingReminders: useSelector(selectPendingReminders).filter(isLinked),
    doneReminders: useSelector(selectDoneReminders).filter(isLinked),
  };
}
