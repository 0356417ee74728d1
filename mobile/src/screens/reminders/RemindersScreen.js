import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import AddButton from '../../components/AddButton';
import DrawerScreen from '../../components/DrawerScreen';
import EmptyState from '../../components/EmptyState';
import ChipGroup, { buildOptions } from '../../components/forms/ChipGroup';
import GroupedList from '../../components/lists/GroupedList';
import ListToolbar from '../../components/lists/ListToolbar';
import { useOverlay } from '../../context/OverlayContext';
import { useNow } from '../../hooks/useNow';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectDoneReminders, selectPendingReminders } from '../../store/reminderSelectors';
import { joinDetails } from '../../utils/textFormat';
import AlertSettingsNotice from './AlertSettingsNotice';
import ReminderRow from './ReminderRow';
import ReminderSheet from './ReminderSheet';
import { isReminderDue } from './reminderTimes';

const NO_PENDING_REMINDERS = {
  icon: 'bell-outline',
  title: 'Nothing to follow up on',
  message: 'Set a reminder to call a customer, chase a part or book the next service.',
};
const NO_DONE_REMINDERS = {
  icon: 'check',
  title: 'Nothing done yet',
  message: 'Tap the circle beside a reminder when you’ve taken care of it.',
};

function getSectionTitle(reminder, now) {
  if (isReminderDue(reminder, now)) {
    return 'Overdue';
  }
  return isSameDay(reminder.dueAt, now) ? 'Today' : 'Later';
}

function buildPendingSections(reminders, now) {
  const remindersByTitle = { Overdue: [], Today: [], Later: [] };
  for (const reminder of reminders) {
    remindersByTitle[getSectionTitle(reminder, now)].push(reminder);
  }
  return Object.entries(remindersByTitle).map(([title, data]) => ({ key: title, title, count: data.length, data }));
}

export default function RemindersScreen() {
  const openOverlay = useOverlay();
  const [tab, setTab] = useState('pending');
  const pendingReminders = useSelector(selectPendingReminders);
  const doneReminders = useSelector(selectDoneReminders);
  const now = useNow();
  const [handleAdd] = useWriteAction(() => openOverlay(ReminderSheet));
  const tabs = buildOptions({ pending: joinDetails('Pending', pendingReminders.length), done: 'Done' });
  const addAction = { label: 'Add a reminder', icon: 'plus', onPress: handleAdd };
  const renderRow = (reminder) => <ReminderRow reminder={reminder} now={now} />;

  return (
    <DrawerScreen title="Reminders">
      <ListToolbar>
        <ChipGroup label="Show" options={tabs} value={tab} onChange={setTab} />
      </ListToolbar>
      {tab === 'pending' && (
        <GroupedList
          sections={buildPendingSections(pendingReminders, now)}
          renderRow={renderRow}
          header={pendingReminders.length > 0 ? <AlertSettingsNotice /> : null}
          emptyState={<EmptyState {...NO_PENDING_REMINDERS} action={addAction} />}
        />
      )}
      {tab === 'done' && (
        <GroupedList
          sections={[{ key: 'done', data: doneReminders }]}
          renderRow={renderRow}
          emptyState={<EmptyState {...NO_DONE_REMINDERS} />}
        />
      )}
      <AddButton label="New reminder" onPress={handleAdd} />
    </DrawerScreen>
  );
}
