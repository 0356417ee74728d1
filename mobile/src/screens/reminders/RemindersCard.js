import { useNavigation } from '@react-navigation/native';

import Card from '../../components/Card';
import PreviewRows from '../../components/lists/PreviewRows';
import { useOverlay } from '../../context/OverlayContext';
import { usePermission } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { useWriteAction } from '../../hooks/useWriteAction';
import { isRecentlyDelivered } from '../../utils/orderTiming';
import ReminderRow from './ReminderRow';
import ReminderSheet from './ReminderSheet';
import SuggestedReminderRow from './SuggestedReminderRow';
import { useLinkedReminders } from './useLinkedReminders';

const MAX_DONE_COUNT = 3;

/** The reminders of `order`, or without it those of `customerId` and of that customer's orders. */
export default function RemindersCard({ order, customerId = order.customerId }) {
  const navigation = useNavigation();
  const openOverlay = useOverlay();
  const canManage = usePermission('manageReminders');
  const now = useNow();
  const link = { orderId: order?.id ?? null, customerId };
  const { pendingReminders, doneReminders } = useLinkedReminders(link);
  const reminders = [...pendingReminders, ...doneReminders.slice(0, MAX_DONE_COUNT)];
  const suggestsNextService =
    order && isRecentlyDelivered(order, now) && !reminders.some((reminder) => reminder.kind === 'nextService');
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
      <PreviewRows
        items={reminders}
        renderRow={(reminder) => (
          <ReminderRow reminder={reminder} now={now} parentType={order ? 'order' : 'customer'} />
        )}
        showAllLabel="Show all reminders"
        onShowAll={() => navigation.navigate('LinkedReminders', link)}
      />
    </Card>
  );
}
