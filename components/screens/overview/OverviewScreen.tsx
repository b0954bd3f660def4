import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useEntryCommands } from '@/components/account/useEntryCommands';
import type { ScreenProps } from '@/components/navigation/routes';
import { useOpenOverview } from '@/components/navigation/useOpenOverview';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/ListScreen';
import { listAccountAlerts } from '@/lib/account/alerts';
import { getLedgerYear } from '@/lib/account/ledger';
import { getNearestSupportedYear } from '@/lib/calendar/supportedYears';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useAction } from '@/providers/useAction';

import { AccountCard } from './AccountCard';
import { AlertBanner } from './AlertBanner';
import { EntryRow } from './EntryRow';
import { NextBreakCard } from './NextBreakCard';

export function OverviewScreen({ route }: ScreenProps<'Overview'>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openOverview = useOpenOverview();
  const { account, ledger, today } = useAccount();
  const deleteEntry = useAction(useEntryCommands().deleteEntry);
  const currentYear = getNearestSupportedYear(today);
  const year = route.params?.year ?? currentYear;
  const alerts = listAccountAlerts(year, { account, ledger, today });
  const ledgerYear = getLedgerYear(ledger, year);
  const hasEntries = ledgerYear.charges.length > 0;
  // Banners would push the empty state's button below the fold.
  const hasFooter = hasEntries || alerts.length > 0;
  const addButton = (
    <Button
      label={t('entry.add')}
      icon="plus"
      onPress={() => navigation.navigate('LeaveEntry', { year })}
    />
  );

  return (
    <ListScreen
      title={t('tabs.Overview')}
      isRoot
      actions={
        <>
          <IconButton
            icon="grid"
            label={t('calendar.yearTitle', { year })}
            onPress={() => navigation.navigate('YearCalendar', { year })}
          />
          <IconButton
            icon="share"
            label={t('export.title', { year })}
            onPress={() => navigation.navigate('Export', { year })}
          />
        </>
      }
      items={ledgerYear.charges}
      getKey={({ entry }) => entry.id}
      renderItem={({ entry, days }) => (
        <EntryRow entry={entry} days={days} year={year} onDelete={deleteEntry} />
      )}
      initialItemCount={4}
      footer={hasFooter && addButton}
    >
      <AccountCard ledgerYear={ledgerYear} onChangeYear={openOverview} />
      {alerts.map((alert, index) => (
        <AlertBanner key={`${alert.kind}-${index}`} alert={alert} year={year} />
      ))}
      {year === currentYear && <NextBreakCard />}
      {hasEntries ? (
        <Heading>{t('overview.entries', { year })}</Heading>
      ) : (
        <EmptyState icon="sun" title={t('overview.emptyTitle')} text={t('overview.emptyText')}>
          {!hasFooter && addButton}
          <Button
            label={t('overview.findBridges')}
            variant="secondary"
            onPress={() => navigation.navigate('Tabs', { screen: 'Planner' })}
          />
        </EmptyState>
      )}
    </ListScreen>
  );
}
