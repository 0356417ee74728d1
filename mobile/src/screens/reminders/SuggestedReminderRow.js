import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { useDispatch, useSelector } from 'react-redux';

import { addReminder } from '../../actions/reminderActions';
import Icon from '../../components/Icon';
import ListRow from '../../components/lists/ListRow';
import { useNow } from '../../hooks/useNow';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectOrderVehicle } from '../../store/recordSelectors';
import { selectPendingReminders } from '../../store/reminderSelectors';
import { formatVehicleLabel, joinDetails } from '../../utils/textFormat';
import ReminderRow from './ReminderRow';
import { formatDueTime, getMorningTime } from './reminderTimes';

const SUGGESTIONS = {
  quoteFollowUp: {
    prompt: 'Remind me to follow up',
    delayLabel: 'In 2 days',
    getDueDate: (now) => addDays(now, 2),
    buildTitle: (vehicleLabel) => `Follow up on the quote for ${vehicleLabel}`,
  },
  nextService: {
    prompt: 'Remind me of the next service',
    delayLabel: 'In 6 months',
    getDueDate: (now) => addMonths(now, 6),
    buildTitle: (vehicleLabel) => `Book the next service for ${vehicleLabel}`,
  },
};

/** Offers a reminder of `kind` for `order`, which one press creates. While that reminder is pending, it shows instead. */
export default function SuggestedReminderRow({ order, kind }) {
  const dispatch = useDispatch();
  const now = useNow();
  const vehicleLabel = useSelector((state) => formatVehicleLabel(selectOrderVehicle(state, order)));
  const reminder = useSelector(selectPendingReminders).find(
    (candidate) => candidate.orderId === order.id && candidate.kind === kind,
  );
  const { prompt, delayLabel, getDueDate, buildTitle } = SUGGESTIONS[kind];
  const dueAt = getMorningTime(getDueDate(now));
  const [handleAccept] = useWriteAction(() =>
    dispatch(
      addReminder({ kind, title: buildTitle(vehicleLabel), dueAt, orderId: order.id, customerId: order.customerId }),
    ),
  );

  if (reminder) {
    return <ReminderRow reminder={reminder} now={now} parentType="order" />;
  }
  return (
    <ListRow
      icon="bell-plus-outline"
      title={prompt}
      subtitle={joinDetails(delayLabel, formatDueTime(dueAt))}
      trailing={<Icon name="plus" color="primary" />}
      onPress={handleAccept}
    />
  );
}
