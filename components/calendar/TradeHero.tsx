import type { PropsWithChildren, ReactNode } from 'react';

import { Hero } from '@/components/ui/Hero';
import type { Break } from '@/lib/planner/breaks';
import { useLocale } from '@/providers/LanguageProvider';

interface Props extends PropsWithChildren {
  label: string;
  trade: Pick<Break, 'cost' | 'daysOff' | 'includesBookedLeave'> | undefined;
}

/** Leave days against days off: "1 → 4". */
export function TradeHero({ label, trade, children }: Props): ReactNode {
  const { t, formatChange } = useLocale();
  if (!trade?.cost) return <Hero label={label} figure="–" headline={t('planner.noTrade')} />;

  const { cost, daysOff, includesBookedLeave } = trade;
  return (
    <Hero
      label={label}
      figure={formatChange(cost, daysOff)}
      headline={t('planner.trade', { count: cost, daysOff })}
      detail={includesBookedLeave ? t('planner.includesBooked') : undefined}
    >
      {children}
    </Hero>
  );
}
