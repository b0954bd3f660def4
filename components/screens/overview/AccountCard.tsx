import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { BalanceHero } from '@/components/account/BalanceHero';
import { YearSwitcher } from '@/components/calendar/YearSwitcher';
import { HeroLink } from '@/components/ui/HeroLink';
import type { LedgerYear } from '@/lib/account/ledgerYear';
import { useLocale } from '@/providers/LanguageProvider';

interface Props {
  ledgerYear: LedgerYear;
  onChangeYear: (year: number) => void;
}

export function AccountCard({ ledgerYear, onChangeYear }: Props): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { year } = ledgerYear;
  const openStatement = (): void => navigation.navigate('Statement', { year });

  // The whole card is a touch target; keyboards and screen readers use the link inside it.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openStatement}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <BalanceHero
        ledgerYear={ledgerYear}
        actions={<YearSwitcher year={year} color="onHero" onChange={onChangeYear} />}
      >
        <HeroLink label={t('overview.openStatement')} onPress={openStatement} />
      </BalanceHero>
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.9 } });
