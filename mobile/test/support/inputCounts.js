import { fireEvent } from '@testing-library/react-native';

const spies = [];

afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

/** Starts counting the user's input. Returns a function that gives `{ tapCount, typedFieldCount }` so far. */
export function startCountingInput() {
  const pressSpy = jest.spyOn(fireEvent, 'press');
  const typingSpy = jest.spyOn(fireEvent, 'changeText');
  spies.push(pressSpy, typingSpy);
  return () => ({ tapCount: pressSpy.mock.calls.length, typedFieldCount: typingSpy.mock.calls.length });
}
