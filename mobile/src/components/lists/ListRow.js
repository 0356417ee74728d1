import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import Avatar from '../Avatar';
import Icon from '../Icon';
import { Fill } from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';

/** The frame of a row in a list card: padding, a top border, and press feedback when it has `onPress`. */
export function RowFrame({ onPress, style, ...props }) {
  const Container = onPress ? Touchable : View;
  return <Container onPress={onPress} style={[styles.frame, style]} {...props} />;
}

/**
 * A row of a list card or GroupedList. It starts with a tinted `icon` or a `leading` element. It ends with a `value`
 * text, a `trailing` element, or else a chevron when it has `onPress`. `children` go below the subtitle.
 * A `titleLineCount` of 0 shows the whole title.
 */
export default function ListRow({
  icon,
  leading,
  title,
  titleLineCount = 3,
  subtitle,
  value,
  trailing,
  onPress,
  children,
  ...props
}) {
  return (
    <RowFrame onPress={onPress} style={styles.row} {...props}>
      {icon ? <Avatar icon={icon} size={40} /> : leading}
      <Fill>
        <Text numberOfLines={titleLineCount}>{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="secondaryText" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {children}
      </Fill>
      {Boolean(value) && <Text weight="medium">{value}</Text>}
      {trailing ?? (onPress && !value && <Icon name="chevron-right" />)}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderTopWidth: 1, borderTopColor: COLORS.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 56 },
});
