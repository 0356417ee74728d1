import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import MessageRow from '../../components/lists/MessageRow';
import { useOverlay } from '../../context/OverlayContext';
import { usePermission } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectDoneReminders, selectPendingReminders } from '../../store/reminderSelectors';
import { isRecentlyDelivered } from '../../utils/orderTiming';
import ReminderRow from './ReminderRow';
import ReminderSheet from './ReminderSheet';
import SuggestedReminderRow from './SuggestedReminderRow';

const MAX_DONE_COUNT = 3;

/** The reminders of `order`, or without it those of `customerId` and of that customer's orders. */
export default function RemindersCard({ order, customerId = order.customerId }) {
  const openOverlay = useOverlay();
  const canManage = usePermission('manageReminders');
  const now = useNow();
  const isLinked = (reminder) => (order ? reminder.orderId === order.id : reminder.customerId === customerId);
  const pendingReminders = useSelector(selectPendingReminders).filter(isLinked);
  const doneReminders = useSelector(selectDoneReminders).filter(isLinked);
  const reminders = [...pendingReminders, ...doneReminders.slice(0, MAX_DONE_COUNT)];
  const suggestsNextService =
    order && isRecentlyDelivered(order, now) && !reminders.some((reminder) => reminder.kind === 'nextService');
  const link = { orderId: order?.id ?? null, customerId };
  const [handleAdd] = useWriteAction(() => openOverlay(ReminderSheet, { link }));

  if (!canManage) {
    return null;
  }
  return (
    <Card
      title="Reminders"
      icon="bell-outline"
      isList
      action={{ label: '+ Add', name: 'Add reminder', onPress: handleAdd }}
    >
      {suggestsNextService && <SuggestedReminderRow order={order} kind="nextService" />}
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} now={now} parentType={order ? 'order' : 'customer'} />
      ))}
      {reminders.length === 0 && !suggestsNextService && (
        <MessageRow>Get an alert when it’s time to follow up.</MessageRow>
      )}
    </Card>
  );
}
