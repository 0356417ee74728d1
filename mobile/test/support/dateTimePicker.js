import { useEffect } from 'react';

/** Returns a `DateTimePicker` service in which the user always picks `date`. */
export function createDateTimePicker(date) {
  return function DateTimePicker({ onClose }) {
    useEffect(() => onClose(date), [onClose]);
    return null;
  };
}
