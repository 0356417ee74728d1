import { useDrawerStatus } from '@react-navigation/drawer';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import AppMark from '../components/AppMark';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { ROLE_LABELS } from '../constants/labels';
import { COLORS, RADII, SPACING } from '../constants/theme';
import { useCompany } from '../hooks/useCompany';
import { useSignOut } from '../screens/auth/useSignOut';
import { selectRole, selectUser } from '../store/sessionSelectors';
import { joinDetails } from '../utils/textFormat';

// In a shorter window, the app's mark and name push the last items off the screen. In dp.
const MIN_BRAND_WINDOW_HEIGHT = 700;

function DrawerItem({ icon, label, style, ...props }) {
  return (
    <Touchable style={[styles.item, style]} {...props}>
      <Icon name={icon} size={24} color="white" />
      <Text weight="medium" color="white">
        {label}
      </Text>
    </Touchable>
  );
}

export default function DrawerContent({ items, state, navigation }) {
  const company = useCompany();
  const user = useSelector(selectUser);
  const role = useSelector(selectRole);
  const handleSignOut = useSignOut();
  const showsBrand = useWindowDimensions().height >= MIN_BRAND_WINDOW_HEIGHT;
  const isClosed = useDrawerStatus() === 'closed';
  const activeName = state.routes[state.index].name;

  return (
    <SafeAreaView edges={['top', 'bottom']} aria-hidden={isClosed} style={styles.drawer}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.header}>
          {showsBrand && (
            <>
              <AppMark size={48} />
              <Text variant="headline" color="white">
                Hoistbook
              </Text>
            </>
          )}
          <Text color="white" numberOfLines={1}>
            {company.name}
          </Text>
          <View style={styles.rolePill}>
            <Text variant="caption" weight="bold" color="white">
              {joinDetails(user.displayName, ROLE_LABELS[role])}
            </Text>
          </View>
        </View>
        <View style={styles.items}>
          {items.map(({ name, icon, label }) => (
            <DrawerItem
              key={name}
              icon={icon}
              label={label}
              aria-selected={name === activeName}
              style={name === activeName && styles.activeItem}
              onPress={() => (name === activeName ? navigation.closeDrawer() : navigation.navigate(name))}
            />
          ))}
        </View>
        <DrawerItem icon="logout" label="Sign out" style={styles.signOut} onPress={handleSignOut} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.md },
  header: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.translucentWhite,
  },
  rolePill: {
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.primaryPressed,
  },
  items: { flexGrow: 1, paddingVertical: SPACING.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 52,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.control,
  },
  activeItem: {
    paddingLeft: SPACING.md,
    borderLeftWidth: 4,
    borderLeftColor: COLORS.white,
    backgroundColor: COLORS.primaryPressed,
  },
  signOut: { borderWidth: 1, borderColor: COLORS.translucentWhite },
});
