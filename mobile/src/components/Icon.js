import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { COLORS } from '../constants/theme';

/** A decorative icon. `color` is a key of COLORS. */
export default function Icon({ name, size = 22, color = 'secondaryText', style }) {
  return <MaterialCommunityIcons name={name} size={size} color={COLORS[color]} style={style} aria-hidden />;
}
