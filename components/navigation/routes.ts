import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { DateRange } from '@/lib/calendar/dateRange';
import type { IsoDate } from '@/lib/calendar/dates';
import type { CarryRequest } from '@/lib/exchange/requestTexts';
import type { Calculation, CalculationKind } from '@/lib/law/calculationResult';
import type { Scenario } from '@/lib/planner/scenario';

/** Opens the planner for particular days, such as those about to lapse. */
export interface PlannerPreset {
  days: number;
  range: DateRange;
}

export type TabRoutes = {
  Overview: { year?: number } | undefined;
  Holidays: undefined;
  Planner: { preset?: PlannerPreset } | undefined;
  Calculators: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  LeaveEntry: { entryId?: string; date?: IsoDate; year?: number };
  Statement: { year: number };
  YearFigures: { year: number };
  YearCalendar: { year: number };
  Month: { date: IsoDate; suggestedDates?: readonly IsoDate[] };
  Export: { year: number };
  LeaveRequest: { year: number; entryId?: string };
  CarryRequest: CarryRequest;
  CalculationText: { calculation: Calculation };
  Calculator: { kind: CalculationKind };
  SavedResults: undefined;
  SavedResult: { id: string };
  Scenarios: undefined;
  Scenario: { id: string };
  ScenarioName: { scenario: Scenario };
  ScenarioComparison: undefined;
  Paywall: { destination?: Destination };
  Terms: undefined;
  Employment: undefined;
  NewJob: undefined;
  DaysOff: undefined;
  OwnDayOff: undefined;
  ExtraLeave: undefined;
  Backup: undefined;
  AdChoices: undefined;
  Legal: undefined;
};

/** A route behind the paywall. */
export type Destination =
  | { name: 'Calculator'; params: StackRoutes['Calculator'] }
  | { name: 'ScenarioName'; params: StackRoutes['ScenarioName'] }
  | { name: 'Scenarios' | 'ScenarioComparison'; params?: undefined };

export interface ScreenProps<Name extends keyof (StackRoutes & TabRoutes)> {
  route: RouteProp<StackRoutes & TabRoutes, Name>;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackRoutes {}
  }
}
