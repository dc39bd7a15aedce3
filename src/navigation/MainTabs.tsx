import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { Icon } from '../components/common/Icon';
import { formatCount } from '../domain/formatText';
import { useUnansweredRequestCount } from '../hooks/useFriends';
import { FriendsScreen } from '../screens/friends/FriendsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/timetable/TodayScreen';
import { WeekScreen } from '../screens/timetable/WeekScreen';
import { usePalette } from '../theme/paletteContext';
import { TEXT_STYLES } from '../theme/tokens';
import type { TabRoutes } from '../types/routes';
import { renderScreenLayout } from './screenLayout';

// The default on phones. Without it, a browser's keyboard focus can enter an inactive tab.
if (!screensEnabled()) enableScreens();

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = {
  Today: 'sunny',
  Week: 'calendar',
  Friends: 'people',
  Settings: 'settings',
} as const;
const TAB_BAR_HEIGHT = 58;

export function MainTabs(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const requestCount = useUnansweredRequestCount();

  const getTabOptions = (name: keyof TabRoutes): BottomTabNavigationOptions => ({
    headerShown: false,
    tabBarAccessibilityLabel: name,
    tabBarInactiveTintColor: palette.tones.neutral.color,
    tabBarLabelStyle: { ...TEXT_STYLES.captionStrong, fontFamily: 'System' },
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
    tabBarIcon: ({ focused, color }) => (
      <Icon
        name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={color}
      />
    ),
  });
  const badgeOptions: BottomTabNavigationOptions = {
    tabBarBadge: requestCount,
    tabBarBadgeStyle: { backgroundColor: palette.tones.danger.color, color: palette.onFill },
    tabBarAccessibilityLabel: `Friends, ${formatCount(requestCount, 'request')}`,
  };

  return (
    <Tabs.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) => getTabOptions(route.name)}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Week" getComponent={() => WeekScreen} />
      <Tabs.Screen
        name="Friends"
        getComponent={() => FriendsScreen}
        options={requestCount > 0 ? badgeOptions : undefined}
      />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
