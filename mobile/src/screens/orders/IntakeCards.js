import { addDays } from 'date-fns/addDays';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import ChipGroup from '../../components/forms/ChipGroup';
import DateTimeChips from '../../components/forms/DateTimeChips';
import MoreFields from '../../components/forms/MoreFields';
import TextField from '../../components/forms/TextField';
import { useNow } from '../../hooks/useNow';
import { selectActiveMembers } from '../../store/sessionSelectors';
import { formatShortName } from '../../utils/textFormat';
import IntakeArrivalFields from './IntakeArrivalFields';

const CLOSING_HOUR = 17;

/** Offers closing time on the day of `arrivalTime`, unless it has passed, and on the next day. */
function buildDueTimePresets(arrivalTime) {
  const closingTimes = [0, 1].map((dayOffset) => addDays(arrivalTime, dayOffset).setHours(CLOSING_HOUR, 0, 0, 0));
  const presets = closingTimes
    .filter((time) => time > arrivalTime)
    .map((time) => ({ value: new Date(time).toISOString() }));
  return [{ value: null, label: 'No date' }, ...presets];
}

function AssigneeCard({ form }) {
  const members = useSelector(selectActiveMembers);
  const options = members.map((member) => ({ value: member.userId, label: formatShortName(member, members) }));
  return (
    <Card title="Assign to" icon="account-hard-hat-outline">
      <ChipGroup
        label="Assign to"
        options={[{ value: null, label: 'No one' }, ...options]}
        value={form.values.assignedTo}
        onChange={(userId) => form.setValue('assignedTo', userId)}
      />
    </Card>
  );
}

/** The fields of `intakeSchema`. `vehicle` is undefined while it is being created. `children` follow the complaint. */
export default function IntakeCards({ form, vehicle, canBook = true, autoFocus = false, children }) {
  const now = useNow();
  const { isBooked, bookedFor, purchaseOrderNumber } = form.values;
  const arrivalTime = isBooked && bookedFor ? Math.max(Date.parse(bookedFor), now) : now;

  return (
    <>
      <Card title="Visit" icon="clipboard-text-outline">
        <TextField form={form} name="complaint" label="What’s wrong?" multiline autoFocus={autoFocus} />
        {children}
        <IntakeArrivalFields form={form} vehicle={vehicle} canBook={canBook} now={now} />
      </Card>
      <AssigneeCard form={form} />
      <Card title="Promised for" icon="calendar-clock-outline">
        <DateTimeChips
          label="Promised for"
          presets={buildDueTimePresets(arrivalTime)}
          value={form.values.promisedAt}
          onChange={(promisedAt) => form.setValue('promisedAt', promisedAt)}
        />
      </Card>
      <MoreFields isOpen={purchaseOrderNumber !== ''}>
        <Card title="For the receipt" icon="file-document-outline">
          <TextField form={form} name="purchaseOrderNumber" label="PO number" kind="code" />
        </Card>
      </MoreFields>
    </>
  );
}
