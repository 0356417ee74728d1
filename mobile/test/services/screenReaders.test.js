import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import ToastHost from '../../src/components/ToastHost';
import Touchable from '../../src/components/Touchable';
import { showToast, showWarningToast } from '../../src/utils/toast';

afterEach(() => jest.clearAllMocks());

test.each([showToast, showWarningToast])(
  '%p announces its message on iOS, which has no live regions',
  (showMessage) => {
    render(<ToastHost />);

    act(() => showMessage('Line removed'));

    const messages = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);
    expect(messages).toEqual(Platform.select({ ios: ['Line removed'], android: [] }));
  },
);

test('a button has no busy state on Android, which never clears it', () => {
  render(<Touchable aria-busy onPress={jest.fn()} />);

  const { busy } = screen.getByRole('button').props.accessibilityState;
  expect(busy).toBe(Platform.select({ ios: true, android: undefined }));
});
