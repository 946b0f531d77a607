import { getDrawerStatusFromState } from '@react-navigation/drawer';
import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { DrawerMenu, OpenMenuContext } from '@/components/layout';
import { useCurrentUser } from '@/lib/hooks/use-app';
import { useColors } from '@/theme';

const MAX_DRAWER_WIDTH = 312;

// The first screen of each list is that role's start screen.
const WORKER_SCREENS = ['index', 'roster', 'past-shifts', 'timesheets', 'leave', 'availability'];
const COORDINATOR_SCREENS = ['home', 'team-roster', 'approvals', 'team', 'payroll', 'records'];

export default function DrawerLayout(): ReactElement {
  const { role } = useCurrentUser();
  const colors = useColors();
  const { width } = useWindowDimensions();
  return (
    <Drawer
      backBehavior="history"
      drawerContent={({ state, navigation }) => (
        <DrawerMenu
          isOpen={getDrawerStatusFromState(state) === 'open'}
          onClose={navigation.closeDrawer}
        />
      )}
      screenLayout={({ navigation, children }) => (
        <OpenMenuContext value={navigation.openDrawer}>{children}</OpenMenuContext>
      )}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.backdrop,
        drawerStyle: {
          width: Math.min(MAX_DRAWER_WIDTH, width * 0.86),
          backgroundColor: 'transparent',
        },
      }}
    >
      <Drawer.Protected guard={role === 'worker'}>
        {WORKER_SCREENS.map((name) => (
          <Drawer.Screen key={name} name={name} />
        ))}
      </Drawer.Protected>
      <Drawer.Protected guard={role === 'coordinator'}>
        {COORDINATOR_SCREENS.map((name) => (
          <Drawer.Screen key={name} name={name} />
        ))}
      </Drawer.Protected>
    </Drawer>
  );
}
