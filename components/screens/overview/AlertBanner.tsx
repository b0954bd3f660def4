import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LapsedBanner } from '@/components/account/LapsedBanner';
import { useFeatureGate } from '@/components/premium/useFeatureGate';
import { Banner } from '@/components/ui/Banner';
import { saveEntries } from '@/lib/account/account';
import type { AccountAlert } from '@/lib/account/alerts';
import type { LeaveEntry } from '@/lib/account/leaveEntry';
import { useLocale } from '@/providers/LanguageProvider';
import { useAction } from '@/providers/useAction';
import { useUndoableCommit } from '@/providers/useUndoableCommit';

import { CarryExpiryBanner, YearEndBanner } from './ExpiryBanners';

function UnconfirmedBanner({ entries }: { entries: LeaveEntry[] }): ReactNode {
  const { t, formatRange } = useLocale();
  const commitWithUndo = useUndoableCommit();
  const confirmEntries = useAction(() =>
    commitWithUndo({
      text: t('alerts.confirmed'),
      applyChange: (data) =>
        saveEntries(
          data,
          entries.map((entry) => ({ ...entry, status: 'taken' })),
        ),
      revertChange: (data) => saveEntries(data, entries),
    }),
  );
  return (
    <Banner
      title={t('alerts.unconfirmedTitle')}
      text={t('alerts.unconfirmedText', { count: entries.length, range: formatRange(entries[0]) })}
      actions={[{ label: t('alerts.confirm'), onPress: confirmEntries }]}
    />
  );
}

export function AlertBanner({ alert, year }: { alert: AccountAlert; year: number }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { openDestination } = useFeatureGate('payout');

  switch (alert.kind) {
    case 'carryExpiry':
      return <CarryExpiryBanner expiry={alert} />;
    case 'yearEnd':
      return <YearEndBanner alert={alert} year={year} />;
    case 'lapsed':
      return <LapsedBanner days={alert.days} deadline={alert.deadline} year={year} />;
    case 'unconfirmed':
      return <UnconfirmedBanner entries={alert.entries} />;
    case 'overdraft': {
      const action = {
        label: t('figures.edit'),
        onPress: () => navigation.navigate('YearFigures', { year }),
      };
      return (
        <Banner
          tone="warning"
          title={t('alerts.overdraftTitle', alert)}
          text={t('alerts.overdraftText')}
          actions={[action]}
        />
      );
    }
    case 'payout': {
      const action = {
        label: t('alerts.openPayout'),
        onPress: () => openDestination({ name: 'Calculator', params: { kind: 'payout' } }),
      };
      return (
        <Banner
          title={t('alerts.payoutTitle', alert)}
          text={t('alerts.payoutText', alert)}
          actions={[action]}
        />
      );
    }
    case 'employmentEnded': {
      const action = {
        label: t('employment.newJob'),
        onPress: () => navigation.navigate('NewJob'),
      };
      return (
        <Banner
          title={t('alerts.employmentEnded', alert)}
          text={t('alerts.employmentEndedText')}
          actions={[action]}
        />
      );
    }
    case 'waitingPeriod':
      return <Banner title={t('alerts.waitingTitle', alert)} text={t('alerts.waitingText')} />;
    case 'pendingCarry':
      return (
        <Banner text={t('alerts.pendingCarry', { days: alert.days, previousYear: year - 1 })} />
      );
  }
}
