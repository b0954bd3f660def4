import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { CalculatorsScreen } from '@/components/screens/calculators/CalculatorsScreen';
import { HolidaysScreen } from '@/components/screens/holidays/HolidaysScreen';
import { OverviewScreen } from '@/components/screens/overview/OverviewScreen';
import { PlannerScreen } from '@/components/screens/planner/PlannerScreen';
import { SettingsScreen } from '@/components/screens/settings/SettingsScreen';

import { renderScreenLayout } from './BackgroundRendering';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false, lazy: false }} screenLayout={renderScreenLayout} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Overview" getComponent={() => OverviewScreen} />
      <Tab.Screen name="Holidays" getComponent={() => HolidaysScreen} />
      <Tab.Screen name="Planner" getComponent={() => PlannerScreen} />
      <Tab.Screen name="Calculators" getComponent={() => CalculatorsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
