import { hasPermission } from '@hoistbook/domain';
import { createDrawerNavigator } from '@react-navigation/drawer';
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

export default function DrawerNavigator() {
  const { width } = useWindowDimensions();
  const role = useSelector(selectRole);
  const items = DRAWER_ITEMS.filter((item) => hasPermission(role, item.permission));
  useAlertNavigation();

  return (
    <Drawer.Navigator
      screenOptions={buildScreenOptions(width)}
      drawerContent={(props) => <DrawerContent {...props} items={items} />}
    >
      {items.map(({ name, component }) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
}
