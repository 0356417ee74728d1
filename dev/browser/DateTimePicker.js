import Button from '@hoistbook/mobile/src/components/Button';
import Sheet from '@hoistbook/mobile/src/components/overlays/Sheet';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

export default function DateTimePicker({ title, mode, value, minimumDate, onClose }) {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm";
  const [text, setText] = useState(format(value, pattern));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button disabled={!text} onPress={() => onClose(parseISO(text))}>
          Done
        </Button>
      }
    >
      <input
        aria-label={title}
        type={mode === 'date' ? 'date' : 'datetime-local'}
        min={minimumDate && format(minimumDate, pattern)}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{ padding: 12, font: '16px sans-serif' }}
      />
    </Sheet>
  );
}
