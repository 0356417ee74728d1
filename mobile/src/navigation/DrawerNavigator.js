import { hasPermission } from '@hoistbook/domain';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { useNavigationState } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { COLORS } from '../constants/theme';
import { useAlertNavigation } from '../screens/reminders/useAlertNavigation';
import { selectRole } from '../store/sessionSelectors';
import DrawerContent from './DrawerContent';
import { DRAWER_ITEMS } from './drawerItems';

const Drawer = createDrawerNavigator();

function buildScreenOptions(windowWidth) {
  return {
    headerShown: false,
    drawerType: 'front',
    overlayColor: COLORS.backdrop,
    drawerStyle: {
      width: Math.min(windowWidth * 0.81, 340),
      backgroundColor: COLORS.primary,
      borderTopRightRadius: 0,
      borderBottomRightRadius: 0,
    },
  };
}

/** Unmounts a screen while another drawer item is selected, so that a save does not render it. The board stays. */
function DrawerScreenLayout({ name, children }) {
  const isSelected = useNavigationState(({ routes, index }) => routes[index].name === name);
  return isSelected || name === 'Board' ? children : null;
}

export default function DrawerNavigator() {
  const { width } = useWindowDimensions();
  const role = useSelector(selectRole);
  const items = DRAWER_ITEMS.filter((item) => hasPermission(role, item.permission));
  useAlertNavigation();

  return (
    <Drawer.Navigator
      screenOptions={buildScreenOptions(width)}
      screenLayout={({ route, children }) => <DrawerScreenLayout name={route.name}>{children}</DrawerScreenLayout>}
      drawerContent={(props) => <DrawerContent {...props} items={items} />}
    >
      {items.map(({ name, component }) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
}
