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
        <Stack.Screen name="LeaveEntry" getComponent={() => LeaveEntryScreen} />
        <Stack.Screen name="Statement" getComponent={() => StatementScreen} />
        <Stack.Screen name="YearFigures" getComponent={() => YearFiguresScreen} />
        <Stack.Screen name="YearCalendar" getComponent={() => YearCalendarScreen} />
        <Stack.Screen name="Month" getComponent={() => MonthScreen} />
        <Stack.Screen name="Export" getComponent={() => ExportScreen} />
        <Stack.Screen name="LeaveRequest" getComponent={() => LeaveRequestScreen} />
        <Stack.Screen name="CarryRequest" getComponent={() => CarryRequestScreen} />
        <Stack.Screen name="CalculationText" getComponent={() => CalculationTextScreen} />
        <Stack.Screen name="Calculator" getComponent={() => CalculatorScreen} />
        <Stack.Screen name="SavedResults" getComponent={() => SavedResultsScreen} />
        <Stack.Screen name="SavedResult" getComponent={() => SavedResultScreen} />
        <Stack.Screen name="Scenarios" getComponent={() => ScenariosScreen} />
        <Stack.Screen name="Scenario" getComponent={() => ScenarioScreen} />
        <Stack.Screen name="ScenarioName" getComponent={() => ScenarioNameScreen} />
        <Stack.Screen name="ScenarioComparison" getComponent={() => ScenarioComparisonScreen} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
        <Stack.Screen name="Terms" getComponent={() => TermsScreen} />
        <Stack.Screen name="Employment" getComponent={() => EmploymentScreen} />
        <Stack.Screen name="NewJob" getComponent={() => NewJobScreen} />
        <Stack.Screen name="DaysOff" getComponent={() => DaysOffScreen} />
        <Stack.Screen name="OwnDayOff" getComponent={() => OwnDayOffScreen} />
        <Stack.Screen name="ExtraLeave" getComponent={() => ExtraLeaveScreen} />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Screen name="AdChoices" getComponent={() => AdChoicesScreen} />
        <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
