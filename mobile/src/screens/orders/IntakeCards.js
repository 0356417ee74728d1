import { addDays } from 'date-fns/addDays';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import ChipGroup from '../../components/forms/ChipGroup';
import DateTimeChips from '../../components/forms/DateTimeChips';
import TextField from '../../components/forms/TextField';
import { useCompany } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { selectActiveMembers } from '../../store/sessionSelectors';
import { formatMileage } from '../../utils/numberFormat';

const CLOSING_HOUR = 17;

/** Offers closing time today, unless it has passed, and tomorrow. */
function buildDueTimePresets(now) {
  const closingTimes = [0, 1].map((dayOffset) => addDays(now, dayOffset).setHours(CLOSING_HOUR, 0, 0, 0));
  const presets = closingTimes.filter((time) => time > now).map((time) => ({ value: new Date(time).toISOString() }));
  return [{ value: null, label: 'No date' }, ...presets];
}

/** Labels each member by first name, unless another member has the same one. */
function buildAssigneeOptions(members) {
  const firstNames = members.map((member) => member.displayName.split(' ')[0]);
  const options = members.map(({ userId, displayName }, index) => {
    const isUnique = firstNames.indexOf(firstNames[index]) === firstNames.lastIndexOf(firstNames[index]);
    return { value: userId, label: isUnique ? firstNames[index] : displayName };
  });
  return [{ value: null, label: 'No one' }, ...options];
}

/** The fields of `intakeSchema`. `vehicle` is undefined while it is being created. */
export default function IntakeCards({ form, vehicle, autoFocus = false }) {
  const { distanceUnit } = useCompany();
  const members = useSelector(selectActiveMembers);
  const now = useNow();
  const recordedMileage = formatMileage(vehicle?.mileage, distanceUnit);

  return (
    <>
      <Card title="Job" icon="clipboard-text-outline">
        <TextField form={form} name="complaint" label="What’s wrong?" multiline autoFocus={autoFocus} />
        <TextField
          form={form}
          name="intakeMileage"
          label="Mileage"
          kind="integer"
          suffix={distanceUnit}
          hint={recordedMileage && `Last recorded: ${recordedMileage}`}
        />
      </Card>
      <Card title="Assign to" icon="account-hard-hat-outline">
        <ChipGroup
          label="Assign to"
          options={buildAssigneeOptions(members)}
          value={form.values.assignedTo}
          onChange={(userId) => form.setValue('assignedTo', userId)}
        />
      </Card>
      <Card title="Promised for" icon="calendar-clock-outline">
        <DateTimeChips
          label="Promised for"
          presets={buildDueTimePresets(now)}
          value={form.values.promisedAt}
          onChange={(promisedAt) => form.setValue('promisedAt', promisedAt)}
        />
      </Card>
    </>
  );
}
