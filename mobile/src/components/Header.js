import { DrawerActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../constants/theme';
import IconButton from './IconButton';
import Text from './Text';

const LEADING_BUTTONS = {
  menu: { icon: 'menu', label: 'Open menu' },
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

/** `leading` is "menu", "back", "close" or "none". `actions` are IconButtons. `color` is a key of COLORS. */
export default function Header({ title, subtitle, leading = 'back', color = 'primary', actions }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const handleLeadingPress = () =>
    leading === 'menu' ? navigation.dispatch(DrawerActions.openDrawer()) : navigation.goBack();

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.xs, backgroundColor: COLORS[color] }]}>
      {leading !== 'none' && <IconButton {...LEADING_BUTTONS[leading]} onPress={handleLeadingPress} />}
      <View style={[styles.titles, leading === 'none' && styles.indented]}>
        <Text variant="title" color="white" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="white" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  titles: { flex: 1, justifyContent: 'center', minHeight: 48, paddingHorizontal: SPACING.xs },
  indented: { paddingHorizontal: SPACING.md },
});
