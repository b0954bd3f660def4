import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BalanceHero } from '@/components/account/BalanceHero';
import { LapsedBanner } from '@/components/account/LapsedBanner';
import { Explanation } from '@/components/law/Explanation';
import type { ScreenProps } from '@/components/navigation/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/ListScreen';
import { listLapses } from '@/lib/account/expiry';
import { getLedgerYear } from '@/lib/account/ledger';
import { buildStatement } from '@/lib/account/statement';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

import { StatementRow } from './StatementRow';

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactNode {
  const { year } = route.params;
  const { t } = useLocale();
  const navigation = useNavigation();
  const ledgerYear = getLedgerYear(useAccount().ledger, year);
  const { derivation, typed } = ledgerYear;

  return (
    <ListScreen
      title={t('statement.title', { year })}
      actions={
        <IconButton
          icon="share"
          label={t('export.title', { year })}
          onPress={() => navigation.navigate('Export', { year })}
        />
      }
      items={buildStatement(ledgerYear)}
      getKey={(line, index) => line.entry?.id ?? `${line.kind}-${index}`}
      renderItem={(line) => <StatementRow line={line} year={year} />}
      after={
        <>
          {listLapses(ledgerYear).map((lapse) => (
            <LapsedBanner key={lapse.deadline} {...lapse} year={year} />
          ))}
          {typed.entitlement !== null && (
            <Banner
              text={t('statement.overridden', {
                typed: typed.entitlement,
                computed: derivation.value,
              })}
            />
          )}
          <Explanation title={t('statement.derivation')} derivation={derivation} />
        </>
      }
    >
      <BalanceHero ledgerYear={ledgerYear} />
      <Button
        label={t('figures.edit')}
        icon="edit-2"
        variant="secondary"
        onPress={() => navigation.navigate('YearFigures', { year })}
      />
    </ListScreen>
  );
}
