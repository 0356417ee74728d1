import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../constants/theme';
import { getInitials } from '../utils/textFormat';
import Icon from './Icon';
import Text from './Text';

/** A tinted circle with `icon`, or with the initials of `name`. */
export default function Avatar({ name, icon, size = 44 }) {
  return (
    <View style={[styles.circle, { width: size, height: size }]} aria-hidden>
      {icon ? (
        <Icon name={icon} size={size / 2} color="primary" />
      ) : (
        <Text variant="heading" color="primaryPressed" allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: COLORS.primaryTint,
  },
});
