import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { CalculatorsScreen } from '@/components/screens/calculators/CalculatorsScreen';
import { HolidaysScreen } from '@/components/screens/holidays/HolidaysScreen';
import { OverviewScreen } from '@/components/screens/overview/OverviewScreen';
import { PlannerScreen } from '@/components/screens/planner/PlannerScreen';
import { SettingsScreen } from '@/components/screens/settings/SettingsScreen';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Overview" component={OverviewScreen} />
      <Tab.Screen name="Holidays" component={HolidaysScreen} />
      <Tab.Screen name="Planner" component={PlannerScreen} />
      <Tab.Screen name="Calculators" component={CalculatorsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
