/* eslint-disable @typescript-eslint/no-require-imports -- screens are evaluated on first use */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { renderScreenLayout } from './BackgroundRendering';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen
        name="Overview"
        getComponent={() => require('../screens/overview/OverviewScreen').OverviewScreen}
      />
      <Tab.Screen
        name="Holidays"
        getComponent={() => require('../screens/holidays/HolidaysScreen').HolidaysScreen}
      />
      <Tab.Screen
        name="Planner"
        getComponent={() => require('../screens/planner/PlannerScreen').PlannerScreen}
      />
      <Tab.Screen
        name="Calculators"
        getComponent={() => require('../screens/calculators/CalculatorsScreen').CalculatorsScreen}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => require('../screens/settings/SettingsScreen').SettingsScreen}
      />
    </Tab.Navigator>
  );
}
