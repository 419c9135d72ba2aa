import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CalendarDaysIcon, CircleCheckIcon, SettingsIcon, WorkflowIcon } from '../../ui/icons';
import { fonts } from '../../ui/theme';
import { useColors } from '../../ui/useTheme';
import { ActualTasksScreen } from '../actual/ActualTasksScreen';
import { AgendaScreen } from '../agenda/AgendaScreen';
import { ProjectsScreen } from '../projects/ProjectsScreen';
import { SettingsScreen } from '../settings/SettingsScreen';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'Actual', component: ActualTasksScreen, Icon: CircleCheckIcon },
  { name: 'Agenda', component: AgendaScreen, Icon: CalendarDaysIcon },
  { name: 'Projects', component: ProjectsScreen, Icon: WorkflowIcon },
  { name: 'Settings', component: SettingsScreen, Icon: SettingsIcon },
];

// No `freezeOnBlur`: after quick tab switches it can freeze a screen before the native side has
// deactivated it, and that screen then stays on top (react-native-screens#4518).
export function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        // The bar's height is fixed, so larger labels would be cut off.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
      }}
    >
      {TABS.map(({ name, component, Icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: `${name} tab`,
            tabBarIcon: ({ color }) => <Icon size={25} color={color} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
