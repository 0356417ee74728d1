import { randomUUID } from 'expo-crypto';

import { queueWrite } from '../sync/queueWrites';
import { formatDayAndTime } from '../utils/dateFormat';
import { showErrorToast, showToast } from '../utils/toast';
import { enableAlerts } from './alertActions';

/** Queues a new reminder, and then asks for the notification permission. It does not await the result. */
export function addReminder(fields) {
  return async (dispatch) => {
    await dispatch(queueWrite('createReminder', { id: randomUUID(), ...fields }));
    showToast(`Reminder set for ${formatDayAndTime(fields.dueAt)}.`);
    dispatch(enableAlerts()).catch(showErrorToast);
  };
}

/** Queues a new `value` for one field of `reminder`, and shows `message` with Undo. */
export function changeReminder(reminder, { fieldName, value, message }) {
  return async (dispatch) => {
    const queueValue = (newValue) => dispatch(queueWrite('updateReminder', { id: reminder.id, [fieldName]: newValue }));
    await queueValue(value);
    showToast(message, { label: 'Undo', onPress: () => queueValue(reminder[fieldName]).catch(showErrorToast) });
  };
}
