import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from '../../src/context/ServicesContext';
import { createAppStore } from '../../src/createAppStore';
import DateTimePicker from '../../src/services/DateTimePicker';
import { pressButton } from '../support/app';
import { timers } from '../support/timers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DAY = new Date('2027-03-05T09:00:00Z');
const PICKED_TIME = new Date('2027-03-05T16:30:00Z');

const getAndroidDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

const { pickDateAndTime, dismissPicker } = Platform.select({
  ios: {
    async pickDateAndTime() {
      act(() => NativeDateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_TIME));
      await pressButton('Done');
    },
    dismissPicker: () => pressButton('Close'),
  },
  android: {
    async pickDateAndTime() {
      getAndroidDialog().onValueChange({}, PICKED_DAY);
      await waitFor(() => expect(getAndroidDialog()).toMatchObject({ mode: 'time', value: PICKED_DAY }));
      getAndroidDialog().onValueChange({}, PICKED_TIME);
    },
    dismissPicker: () => getAndroidDialog().onDismiss(),
  },
});

/** Returns a promise of the picker's result. */
function openPicker() {
  return new Promise((resolve) => {
    render(
      <StoreProvider store={createAppStore({})}>
        <ServicesContext value={{ timers }}>
          <DateTimePicker title="When" mode="datetime" value={new Date('2027-03-01T09:00:00Z')} onClose={resolve} />
        </ServicesContext>
      </StoreProvider>,
    );
  });
}

test('it closes with the picked date and time', async () => {
  const resultPromise = openPicker();

  await pickDateAndTime();

  expect(await resultPromise).toEqual(PICKED_TIME);
});

test('dismissing it closes without a date', async () => {
  const resultPromise = openPicker();

  await dismissPicker();

  expect(await resultPromise).toBeUndefined();
});
