import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';

import { BackupScreen } from '@/components/screens/backup/BackupScreen';
import { CalculatorScreen } from '@/components/screens/calculator/CalculatorScreen';
import { AdChoicesScreen } from '@/components/screens/consent/AdChoicesScreen';
import { DaysOffScreen } from '@/components/screens/daysOff/DaysOffScreen';
import { OwnDayOffScreen } from '@/components/screens/daysOff/OwnDayOffScreen';
import { EmploymentScreen } from '@/components/screens/employment/EmploymentScreen';
import { NewJobScreen } from '@/components/screens/employment/NewJobScreen';
import { ExportScreen } from '@/components/screens/export/ExportScreen';
import { ExtraLeaveScreen } from '@/components/screens/extraLeave/ExtraLeaveScreen';
import { LeaveEntryScreen } from '@/components/screens/leaveEntry/LeaveEntryScreen';
import { LegalScreen } from '@/components/screens/legal/LegalScreen';
import { PaywallScreen } from '@/components/screens/paywall/PaywallScreen';
import { SavedResultScreen } from '@/components/screens/savedResults/SavedResultScreen';
import { SavedResultsScreen } from '@/components/screens/savedResults/SavedResultsScreen';
import { ScenarioComparisonScreen } from '@/components/screens/scenarios/ScenarioComparisonScreen';
import { ScenarioNameScreen } from '@/components/screens/scenarios/ScenarioNameScreen';
import { ScenarioScreen } from '@/components/screens/scenarios/ScenarioScreen';
import { ScenariosScreen } from '@/components/screens/scenarios/ScenariosScreen';
import { CalculationTextScreen } from '@/components/screens/shareText/CalculationTextScreen';
import { CarryRequestScreen } from '@/components/screens/shareText/CarryRequestScreen';
import { LeaveRequestScreen } from '@/components/screens/shareText/LeaveRequestScreen';
import { StatementScreen } from '@/components/screens/statement/StatementScreen';
import { TermsScreen } from '@/components/screens/terms/TermsScreen';
import { MonthScreen } from '@/components/screens/yearCalendar/MonthScreen';
import { YearCalendarScreen } from '@/components/screens/yearCalendar/YearCalendarScreen';
import { YearFiguresScreen } from '@/components/screens/yearFigures/YearFiguresScreen';

import { NavigationRoot, STACK_OPTIONS } from './NavigationRoot';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackRoutes>();

export function MainNavigator(): ReactNode {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="LeaveEntry" component={LeaveEntryScreen} />
        <Stack.Screen name="Statement" component={StatementScreen} />
        <Stack.Screen name="YearFigures" component={YearFiguresScreen} />
        <Stack.Screen name="YearCalendar" component={YearCalendarScreen} />
        <Stack.Screen name="Month" component={MonthScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="LeaveRequest" component={LeaveRequestScreen} />
        <Stack.Screen name="CarryRequest" component={CarryRequestScreen} />
        <Stack.Screen name="CalculationText" component={CalculationTextScreen} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
        <Stack.Screen name="SavedResults" component={SavedResultsScreen} />
        <Stack.Screen name="SavedResult" component={SavedResultScreen} />
        <Stack.Screen name="Scenarios" component={ScenariosScreen} />
        <Stack.Screen name="Scenario" component={ScenarioScreen} />
        <Stack.Screen name="ScenarioName" component={ScenarioNameScreen} />
        <Stack.Screen name="ScenarioComparison" component={ScenarioComparisonScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Employment" component={EmploymentScreen} />
        <Stack.Screen name="NewJob" component={NewJobScreen} />
        <Stack.Screen name="DaysOff" component={DaysOffScreen} />
        <Stack.Screen name="OwnDayOff" component={OwnDayOffScreen} />
        <Stack.Screen name="ExtraLeave" component={ExtraLeaveScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="AdChoices" component={AdChoicesScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
