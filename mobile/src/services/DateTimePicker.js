import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import Button from '../components/Button';
import Sheet from '../components/overlays/Sheet';

function openAndroidDialog(options) {
  return new Promise((resolve) => {
    const handleDismiss = () => resolve(undefined);
    const handleValueChange = (event, date) => resolve(date);
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
  });
}

/** Android has no combined picker, so the time dialog follows the date dialog. */
async function pickOnAndroid({ mode, value, minimumDate }) {
  const date = await openAndroidDialog({ mode: 'date', value, minimumDate });
  return date && mode === 'datetime' ? openAndroidDialog({ mode: 'time', value: date }) : date;
}

function AndroidPicker({ mode, value, minimumDate, onClose }) {
  useEffect(() => {
    pickOnAndroid({ mode, value, minimumDate }).then(onClose);
  }, [mode, value, minimumDate, onClose]);
  return null;
}

function IosPicker({ title, mode, value, minimumDate, onClose }) {
  const [date, setDate] = useState(value);
  return (
    <Sheet title={title} onClose={onClose} footer={<Button onPress={() => onClose(date)}>Done</Button>}>
      <NativeDateTimePicker
        mode={mode}
        display="spinner"
        themeVariant="light"
        value={date}
        minimumDate={minimumDate}
        onValueChange={(event, pickedDate) => setDate(pickedDate)}
      />
    </Sheet>
  );
}

/** An overlay that closes with the picked Date. Props: `title`, `mode` ("date" or "datetime"), `value`, `minimumDate`. */
export default Platform.select({ android: AndroidPicker, ios: IosPicker });
