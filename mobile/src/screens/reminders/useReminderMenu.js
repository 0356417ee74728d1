import { useDispatch, useStore } from 'react-redux';

import { changeReminder } from '../../actions/reminderActions';
import ActionSheet from '../../components/overlays/ActionSheet';
import { useOverlay } from '../../context/OverlayContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectCustomer } from '../../store/recordSelectors';
import { queueWrite } from '../../sync/queueWrites';
import { composeTextMessage, startPhoneCall } from '../../utils/contactLinks';
import { formatDayAndTime } from '../../utils/dateFormat';
import { selectReminderMessage } from './reminderMessage';
import ReminderSheet from './ReminderSheet';
import { buildDuePresets, formatDueTime } from './reminderTimes';
import { useOpenLink } from './useOpenLink';

function buildContactActions(state, reminder) {
  const { name, phone } = selectCustomer(state, reminder.customerId) ?? {};
  if (!phone) {
    return [];
  }
  return [
    { icon: 'phone-outline', label: `Call ${name}`, onPress: () => startPhoneCall(phone) },
    {
      icon: 'message-text-outline',
      label: `Text ${name}`,
      onPress: () => composeTextMessage(phone, selectReminderMessage(state, reminder)),
    },
  ];
}

/** Returns a handler that opens the actions of `reminder`. `link` has the `orderId` and `customerId` to offer. */
export function useReminderMenu(reminder, link) {
  const store = useStore();
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const askConfirmation = useConfirm();
  const openLink = useOpenLink();

  const [postponeUntil] = useWriteAction((value) => {
    const message = `Postponed to ${formatDayAndTime(value)}.`;
    return dispatch(changeReminder(reminder, { fieldName: 'dueAt', value, message }));
  });
  const [handleEdit] = useWriteAction(() => openOverlay(ReminderSheet, { reminder }));
  const [handleDelete] = useWriteAction(async () => {
    if (await askConfirmation({ title: 'Delete this reminder?', message: reminder.title, confirmLabel: 'Delete' })) {
      await dispatch(queueWrite('deleteReminder', { id: reminder.id }));
    }
  });

  function handlePostpone() {
    const presetActions = buildDuePresets(Math.max(Date.now(), Date.parse(reminder.dueAt))).map(({ value }) => ({
      icon: 'clock-outline',
      label: formatDueTime(value),
      onPress: () => postponeUntil(value),
    }));
    const editAction = { icon: 'calendar-edit-outline', label: 'Another time', onPress: handleEdit };
    openOverlay(ActionSheet, { title: 'Postpone until', actions: [...presetActions, editAction] });
  }

  return () => {
    const { orderId, customerId } = link;
    const actions = [
      ...buildContactActions(store.getState(), reminder),
      orderId && { icon: 'clipboard-text-outline', label: 'Open order', onPress: () => openLink(reminder) },
      customerId && { icon: 'account-outline', label: 'Open customer', onPress: () => openLink({ customerId }) },
      !reminder.done && { icon: 'alarm-snooze', label: 'Postpone', onPress: handlePostpone },
      { icon: 'pencil-outline', label: 'Edit reminder', onPress: handleEdit },
      { icon: 'trash-can-outline', label: 'Delete reminder', onPress: handleDelete },
    ];
    openOverlay(ActionSheet, { title: reminder.title, actions });
  };
}
