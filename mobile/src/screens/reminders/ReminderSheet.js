import { applyReminderChanges, createReminderSchema } from '@hoistbook/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { addReminder } from '../../actions/reminderActions';
import DateTimeChips from '../../components/forms/DateTimeChips';
import FieldMessage from '../../components/forms/FieldMessage';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import { useForm } from '../../hooks/useForm';
import { selectActiveMembers, selectMemberName, selectUserId } from '../../store/sessionSelectors';
import { queueEdit } from '../../sync/queueWrites';
import LinkField, { NO_LINK } from './LinkField';
import { buildDuePresets, formatDueTime, isReminderDue } from './reminderTimes';

function selectDueHint(state, { dueAt, done, createdBy = selectUserId(state) }, now) {
  if (done) {
    return 'This reminder is done. Pick a new time to reopen it.';
  }
  if (isReminderDue({ dueAt }, now)) {
    return `${formatDueTime(dueAt)} has passed. Pick a later time to get an alert.`;
  }
  if (!selectActiveMembers(state).some(({ userId }) => userId === createdBy)) {
    return `${formatDueTime(dueAt)}. No one gets an alert, because whoever made this reminder has left the team.`;
  }
  const recipient = createdBy === selectUserId(state) ? 'you' : selectMemberName(state, createdBy);
  return `${formatDueTime(dueAt)}. The alert goes to ${recipient}.`;
}

/** Edits `reminder`, or without it adds one with `link`, which is `{ orderId, customerId }`. */
export default function ReminderSheet({ reminder, link = NO_LINK, onClose }) {
  const dispatch = useDispatch();
  const [openedAt] = useState(Date.now);
  const presets = buildDuePresets(openedAt);
  const { title, dueAt, orderId, customerId } = reminder ?? { title: '', dueAt: presets[0].value, ...link };
  const form = useForm({
    schema: createReminderSchema,
    initialValues: { title, dueAt, orderId, customerId },
    async onSubmit(data) {
      await dispatch(
        reminder
          ? queueEdit('updateReminder', { ids: { id: reminder.id }, record: reminder, data })
          : addReminder(data),
      );
      onClose();
    },
  });
  const draft = reminder ? applyReminderChanges(reminder, form.values, reminder.updatedAt) : form.values;
  const dueHint = useSelector((state) => selectDueHint(state, draft, openedAt));

  return (
    <Sheet
      title={reminder ? 'Edit reminder' : 'New reminder'}
      hasChanges={form.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} />}
    >
      <TextField form={form} name="title" label="Remind me to" autoFocus={!reminder} />
      <View>
        <DateTimeChips
          label="When"
          presets={presets}
          value={draft.dueAt}
          onChange={(value) => form.setValue('dueAt', value)}
        />
        <FieldMessage error={form.getError('dueAt')} hint={dueHint} />
      </View>
      <LinkField reminder={draft} onChange={form.setValues} />
    </Sheet>
  );
}
