import { addDays } from 'date-fns/addDays';
import { View } from 'react-native';

import ChipGroup from '../../components/forms/ChipGroup';
import DateTimeChips from '../../components/forms/DateTimeChips';
import Text from '../../components/Text';
import { getMorningTime } from '../reminders/reminderTimes';
import IntakeMileageField from './IntakeMileageField';

const ARRIVAL_OPTIONS = [
  { value: false, label: 'Here now' },
  { value: true, label: 'Not here yet' },
];

/** Asks for the mileage of a vehicle that is here, or for the time of one that is booked. */
export default function IntakeArrivalFields({ form, vehicle, canBook, now }) {
  return (
    <>
      {canBook && (
        <ChipGroup
          label="Arrival"
          options={ARRIVAL_OPTIONS}
          value={form.values.isBooked}
          onChange={(isBooked) => form.setValue('isBooked', isBooked)}
        />
      )}
      {form.values.isBooked ? (
        <View>
          <Text variant="small" color="secondaryText">
            When is it coming?
          </Text>
          <DateTimeChips
            label="Booked for"
            presets={[{ value: null, label: 'Not sure yet' }, { value: getMorningTime(addDays(now, 1)) }]}
            value={form.values.bookedFor}
            onChange={(bookedFor) => form.setValue('bookedFor', bookedFor)}
          />
        </View>
      ) : (
        <IntakeMileageField form={form} vehicle={vehicle} />
      )}
    </>
  );
}
