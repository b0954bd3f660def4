import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Hero } from '@/components/ui/Hero';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { LedgerYear } from '@/lib/account/ledgerYear';
import { SPACE } from '@/lib/theme/tokens';
import { useLocale } from '@/providers/LanguageProvider';

import { BalanceMeter } from './BalanceMeter';

interface Props extends PropsWithChildren {
  ledgerYear: LedgerYear;
  actions?: ReactNode;
}

const TERMS = [
  { name: 'entitlement', sign: '', isOptional: false },
  { name: 'carriedOver', sign: '+ ', isOptional: false },
  { name: 'adjustment', sign: '+ ', isOptional: true },
  { name: 'taken', sign: '− ', isOptional: false },
  { name: 'planned', sign: '− ', isOptional: false },
  { name: 'lapsed', sign: '− ', isOptional: true },
] as const;

/** The days left, the meter and the sum that yields them. */
export function BalanceHero({ ledgerYear, actions, children }: Props): ReactNode {
  const { t, formatNumber } = useLocale();
  const { year, remaining } = ledgerYear;
  return (
    <Hero
      label={t('account.title', { year })}
      figure={formatNumber(remaining)}
      unit={t('account.daysLeft', { count: remaining })}
      actions={actions}
    >
      <BalanceMeter ledgerYear={ledgerYear} />
      <Row gap="none" wraps accessible>
        {TERMS.filter(({ name, isOptional }) => !isOptional || ledgerYear[name] !== 0).map(
          ({ name, sign }) => (
            <Text key={name} variant="small" color="onHeroMuted" style={styles.term}>
              {ledgerYear[name] < 0 ? '− ' : sign}
              {t(`account.sum.${name}`, { days: Math.abs(ledgerYear[name]) })}
            </Text>
          ),
        )}
      </Row>
      {children}
    </Hero>
  );
}

const styles = StyleSheet.create({ term: { paddingRight: SPACE.xs } });
