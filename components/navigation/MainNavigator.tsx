/* eslint-disable @typescript-eslint/no-require-imports -- screens are evaluated on first use */
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';

import { NavigationRoot, STACK_OPTIONS } from './NavigationRoot';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackRoutes>();

export function MainNavigator(): ReactNode {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="LeaveEntry"
          getComponent={() => require('../screens/leaveEntry/LeaveEntryScreen').LeaveEntryScreen}
        />
        <Stack.Screen
          name="Statement"
          getComponent={() => require('../screens/statement/StatementScreen').StatementScreen}
        />
        <Stack.Screen
          name="YearFigures"
          getComponent={() => require('../screens/yearFigures/YearFiguresScreen').YearFiguresScreen}
        />
        <Stack.Screen
          name="YearCalendar"
          getComponent={() =>
            require('../screens/yearCalendar/YearCalendarScreen').YearCalendarScreen
          }
        />
        <Stack.Screen
          name="Month"
          getComponent={() => require('../screens/yearCalendar/MonthScreen').MonthScreen}
        />
        <Stack.Screen
          name="Export"
          getComponent={() => require('../screens/export/ExportScreen').ExportScreen}
        />
        <Stack.Screen
          name="LeaveRequest"
          getComponent={() => require('../screens/shareText/LeaveRequestScreen').LeaveRequestScreen}
        />
        <Stack.Screen
          name="CarryRequest"
          getComponent={() => require('../screens/shareText/CarryRequestScreen').CarryRequestScreen}
        />
        <Stack.Screen
          name="CalculationText"
          getComponent={() =>
            require('../screens/shareText/CalculationTextScreen').CalculationTextScreen
          }
        />
        <Stack.Screen
          name="Calculator"
          getComponent={() => require('../screens/calculator/CalculatorScreen').CalculatorScreen}
        />
        <Stack.Screen
          name="SavedResults"
          getComponent={() =>
            require('../screens/savedResults/SavedResultsScreen').SavedResultsScreen
          }
        />
        <Stack.Screen
          name="SavedResult"
          getComponent={() =>
            require('../screens/savedResults/SavedResultScreen').SavedResultScreen
          }
        />
        <Stack.Screen
          name="Scenarios"
          getComponent={() => require('../screens/scenarios/ScenariosScreen').ScenariosScreen}
        />
        <Stack.Screen
          name="Scenario"
          getComponent={() => require('../screens/scenarios/ScenarioScreen').ScenarioScreen}
        />
        <Stack.Screen
          name="ScenarioName"
          getComponent={() => require('../screens/scenarios/ScenarioNameScreen').ScenarioNameScreen}
        />
        <Stack.Screen
          name="ScenarioComparison"
          getComponent={() =>
            require('../screens/scenarios/ScenarioComparisonScreen').ScenarioComparisonScreen
          }
        />
        <Stack.Screen
          name="Paywall"
          getComponent={() => require('../screens/paywall/PaywallScreen').PaywallScreen}
        />
        <Stack.Screen
          name="Terms"
          getComponent={() => require('../screens/terms/TermsScreen').TermsScreen}
        />
        <Stack.Screen
          name="Employment"
          getComponent={() => require('../screens/employment/EmploymentScreen').EmploymentScreen}
        />
        <Stack.Screen
          name="NewJob"
          getComponent={() => require('../screens/employment/NewJobScreen').NewJobScreen}
        />
        <Stack.Screen
          name="DaysOff"
          getComponent={() => require('../screens/daysOff/DaysOffScreen').DaysOffScreen}
        />
        <Stack.Screen
          name="OwnDayOff"
          getComponent={() => require('../screens/daysOff/OwnDayOffScreen').OwnDayOffScreen}
        />
        <Stack.Screen
          name="ExtraLeave"
          getComponent={() => require('../screens/extraLeave/ExtraLeaveScreen').ExtraLeaveScreen}
        />
        <Stack.Screen
          name="Backup"
          getComponent={() => require('../screens/backup/BackupScreen').BackupScreen}
        />
        <Stack.Screen
          name="AdChoices"
          getComponent={() => require('../screens/consent/AdChoicesScreen').AdChoicesScreen}
        />
        <Stack.Screen
          name="Legal"
          getComponent={() => require('../screens/legal/LegalScreen').LegalScreen}
        />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
