import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useDeadlineChange } from '@/components/account/useDeadlineChange';
import { useFileExport } from '@/components/exchange/useFileExport';
import { Banner, type BannerAction, type BannerTone } from '@/components/ui/Banner';
import type { YearEndAlert } from '@/lib/account/alerts';
import type { Expiry, ExpiryStage } from '@/lib/account/expiry';
import { getYearRange } from '@/lib/calendar/dateRange';
import { createReminderEvents } from '@/lib/exchange/calendarEvents';
import { describeDeadline } from '@/lib/i18n/describeDeadline';
import { useLocale } from '@/providers/LanguageProvider';
import { useToday } from '@/providers/TodayProvider';

const TONES: Record<ExpiryStage, BannerTone> = {
  covered: 'success',
  early: 'warning',
  soon: 'strongWarning',
  urgent: 'danger',
};

interface DeadlineBannerProps {
  expiry: Expiry;
  title: string;
  text: string;
  extraActions?: BannerAction[];
}

/** Adds the countdown of the last 30 days, the way into the planner and the reminder. */
function DeadlineBanner({
  expiry,
  title,
  text,
  extraActions = [],
}: DeadlineBannerProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const today = useToday();
  const { exportEvents } = useFileExport();
  const { days, deadline, daysUntilDeadline: count, stage } = expiry;
  const countdown = count === 0 ? t('alerts.lastDay') : t('alerts.countdown', { count });
  const preset = { days, range: { from: today, to: deadline } };

  return (
    <Banner
      tone={TONES[stage]}
      title={title}
      text={stage === 'early' ? text : `${countdown} ${text}`}
      actions={[
        {
          label: t('alerts.planDays'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Planner', params: { preset: { ...preset } } }),
        },
        {
          label: t('alerts.remind'),
          onPress: () =>
            exportEvents(
              `${t('export.fileNames.reminder')}-${deadline}`,
              createReminderEvents(locale, expiry),
            ),
        },
        ...extraActions,
      ]}
    />
  );
}

export function CarryExpiryBanner({ expiry }: { expiry: Expiry }): ReactNode {
  const { t } = useLocale();
  const { days: count, deadline, stage } = expiry;
  if (stage === 'covered')
    return <Banner tone={TONES[stage]} text={t('alerts.carryCovered', { deadline })} />;
  return (
    <DeadlineBanner
      expiry={expiry}
      title={t('alerts.carryTitle', { count, deadline })}
      text={t('alerts.employerWarning')}
    />
  );
}

export function YearEndBanner({ alert, year }: { alert: YearEndAlert; year: number }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const changeDeadline = useDeadlineChange();
  const { days, deadline, isJoiner, agreedDeadline } = alert;
  const nextYear = year + 1;

  if (agreedDeadline) {
    return (
      <Banner
        tone="success"
        text={t('alerts.yearEndAgreed', {
          days,
          nextYear,
          validity: describeDeadline(locale, agreedDeadline),
        })}
      />
    );
  }

  const request = {
    label: t('alerts.requestCarry'),
    onPress: () => navigation.navigate('CarryRequest', { days, deadline, isJoiner }),
  };
  const confirmation = {
    label: t('alerts.hasAsked'),
    onPress: () => changeDeadline(nextYear, getYearRange(nextYear).to),
  };
  return (
    <DeadlineBanner
      expiry={alert}
      title={t('alerts.yearEndTitle', { days, deadline })}
      text={t(isJoiner ? 'alerts.joinerText' : 'alerts.yearEndText', { nextYear })}
      extraActions={isJoiner ? [request, confirmation] : [request]}
    />
  );
}
