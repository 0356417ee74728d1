import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { changeReminder } from '../../actions/reminderActions';
import Icon from '../../components/Icon';
import { RowFrame } from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import { Fill } from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { SPACING } from '../../constants/theme';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectLinkLabel } from '../../store/reminderSelectors';
import { joinDetails } from '../../utils/textFormat';
import { formatDueTime, isReminderDue } from './reminderTimes';
import { useReminderMenu } from './useReminderMenu';

/** `parentType` is "order" or "customer" on that record's own screen, where the row leaves out the link to it. */
function ReminderRow({ reminder, now, parentType }) {
  const dispatch = useDispatch();
  const link = {
    orderId: parentType === 'order' ? null : reminder.orderId,
    customerId: parentType ? null : reminder.customerId,
  };
  const linkLabel = useSelector((state) => selectLinkLabel(state, { ...reminder, ...link }));
  const handleOpenMenu = useReminderMenu(reminder, link);
  const { title, dueAt, done } = reminder;
  const isDue = isReminderDue(reminder, now);

  const [handleToggle] = useWriteAction(() => {
    const message = done ? 'Reminder reopened.' : 'Reminder done.';
    return dispatch(changeReminder(reminder, { fieldName: 'done', value: !done, message }));
  });

  return (
    <RowFrame style={styles.row}>
      <Touchable role="checkbox" aria-label={title} aria-checked={done} onPress={handleToggle} style={styles.checkbox}>
        <Icon name={done ? 'check-circle' : 'circle-outline'} size={26} color={done ? 'success' : 'secondaryText'} />
      </Touchable>
      <Touchable onPress={handleOpenMenu} style={styles.details}>
        <Fill>
          <Text color={done ? 'secondaryText' : 'text'} numberOfLines={3}>
            {title}
          </Text>
          <Text
            variant="small"
            color={isDue ? 'primaryPressed' : 'secondaryText'}
            weight={isDue ? 'medium' : undefined}
            numberOfLines={2}
          >
            {joinDetails(formatDueTime(dueAt), linkLabel)}
          </Text>
          <PendingBadge record={reminder} />
        </Fill>
        <Icon name="chevron-right" />
      </Touchable>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 0 },
  checkbox: { width: 50, alignItems: 'center', justifyContent: 'center' },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingRight: SPACING.md,
  },
});

export default memo(ReminderRow);
