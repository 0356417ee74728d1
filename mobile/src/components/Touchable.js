import { TouchableRipple } from 'react-native-paper';

import { COLORS } from '../constants/theme';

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
    >
      <>{children}</>
    </TouchableRipple>
  );
}
