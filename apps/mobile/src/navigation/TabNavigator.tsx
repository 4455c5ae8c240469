import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common';
import { ChallengesScreen } from '../screens/challenges/ChallengesScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SprintScreen } from '../screens/sprint/SprintScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { FONT_FAMILIES, useTheme } from '../theme';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 56;

function buildTabOptions(
  name: string,
  selectedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: `${name} tab`,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? selectedIcon : icon} size={23} colour={color} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarActiveTintColor: colours.primary,
        tabBarInactiveTintColor: colours.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.semiBold,
          fontWeight: 'normal',
          fontSize: 10.5,
          lineHeight: 14,
          minWidth: 64,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
      }}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={buildTabOptions('Today', 'today', 'today-outline')}
      />
      <Tab.Screen
        name="Sprint"
        component={SprintScreen}
        options={buildTabOptions('Sprint', 'flash', 'flash-outline')}
      />
      <Tab.Screen
        name="Statistics"
        component={StatisticsScreen}
        options={buildTabOptions('Statistics', 'stats-chart', 'stats-chart-outline')}
      />
      <Tab.Screen
        name="Challenges"
        component={ChallengesScreen}
        options={buildTabOptions('Challenges', 'trophy', 'trophy-outline')}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={buildTabOptions('Profile', 'person', 'person-outline')}
      />
    </Tab.Navigator>
  );
}
