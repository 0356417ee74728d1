import { useSelector } from 'react-redux';

import GroupedList from '../../components/lists/GroupedList';
import Screen from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { selectLinkLabel } from '../../store/reminderSelectors';
import ReminderRow from './ReminderRow';
import { useLinkedReminders } from './useLinkedReminders';

/** Every reminder of `route.params.orderId`, or without it of `route.params.customerId`. */
export default function LinkedRemindersScreen({ route: { params: link } }) {
  const now = useNow();
  const linkLabel = useSelector((state) => selectLinkLabel(state, link));
  const { pendingReminders, doneReminders } = useLinkedReminders(link);

  return (
    <Screen title="All reminders" subtitle={linkLabel}>
      <GroupedList
        sections={[
          { key: 'pending', title: 'Pending', count: pendingReminders.length, data: pendingReminders },
          { key: 'done', title: 'Done', count: doneReminders.length, data: doneReminders },
        ]}
        renderRow={(reminder) => (
          <ReminderRow reminder={reminder} now={now} parentType={link.orderId ? 'order' : 'customer'} />
        )}
      />
    </Screen>
  );
}
