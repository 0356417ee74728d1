import { Platform } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { COLORS } from '../constants/theme';

// Paper's `borderless` clips the ripple to rounded corners. On Android 7 and 8 it also makes the ripple an unbounded
// layer of the background, and Android then draws that whole background on an ancestor view.
const ANDROID_RIPPLE = { color: COLORS.pressedOverlay, borderless: false, foreground: true };

const PLATFORM_PROPS = Platform.select({
  // Android writes "busy" to the content description, and never clears it from a view without `aria-label`.
  android: { background: ANDROID_RIPPLE, 'aria-busy': undefined },
});

/** A pressable area with the platform's press feedback. `style` also lays out its children. */
export default function Touchable({ role = 'button', children, onPress, ...props }) {
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={COLORS.pressedOverlay}
      underlayColor={COLORS.pressedOverlay}
      onPress={() => onPress()}
      {...props}
      {...PLATFORM_PROPS}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
