import type { ComponentType, ReactNode } from 'react';

import type { ScreenProps } from '@/components/navigation/routes';
import type { CalculationKind } from '@/lib/law/calculationResult';

import { EntitlementCalculator } from './EntitlementCalculator';
import { PartTimeCalculator } from './PartTimeCalculator';
import { PayoutCalculator } from './PayoutCalculator';
import { ProRataCalculator } from './ProRataCalculator';
import { VacationPayCalculator } from './VacationPayCalculator';

const CALCULATORS: Record<CalculationKind, ComponentType> = {
  entitlement: EntitlementCalculator,
  prorata: ProRataCalculator,
  parttime: PartTimeCalculator,
  pay: VacationPayCalculator,
  payout: PayoutCalculator,
};

export function CalculatorScreen({ route }: ScreenProps<'Calculator'>): ReactNode {
  const Calculator = CALCULATORS[route.params.kind];
  return <Calculator />;
}
