import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { COLORS } from '../constants/theme';

/** A decorative icon. `color` is a key of COLORS. */
function Icon({ name, size = 22, color = 'secondaryText', style }) {
  return <MaterialCommunityIcons name={name} size={size} color={COLORS[color]} style={style} aria-hidden />;
}

export default memo(Icon);
