import type { ReactNode } from 'react';

import { Hero } from '@/components/ui/Hero';
import { hasMoneyOutput, type Calculation } from '@/lib/law/calculationResult';
import { useLocale } from '@/providers/LanguageProvider';

interface Props {
  label: string;
  /** Null while the input is incomplete or invalid. */
  calculation: Calculation | null;
  detail?: string;
}

export function CalculationHero({ label, calculation, detail }: Props): ReactNode {
  const { t, formatMoney, formatNumber } = useLocale();
  if (!calculation) return <Hero label={label} figure="–" detail={t('calculators.noResult')} />;

  const { kind, output } = calculation;
  if (hasMoneyOutput(kind))
    return (
      <Hero
        label={label}
        figure={formatMoney(output)}
        unit={t('calculators.gross')}
        detail={detail}
      />
    );
  return (
    <Hero
      label={label}
      figure={formatNumber(output)}
      unit={t('common.dayUnit', { count: output })}
      detail={detail}
    />
  );
}
