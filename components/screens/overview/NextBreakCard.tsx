import { useMemo, type ReactNode } from 'react';

import { Ribbon } from '@/components/calendar/Ribbon';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Hint } from '@/components/ui/Hint';
import { Text } from '@/components/ui/Text';
import { countDaysBetween } from '@/lib/calendar/dates';
import { describeBreak } from '@/lib/i18n/describeBreak';
import { findNextBreak } from '@/lib/planner/leaveBreaks';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

export function NextBreakCard(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { calendar, entries, today } = useAccount();
  const nextBreak = useMemo(
    () =>
      findNextBreak(
        calendar,
        entries.filter(({ days }) => days > 0),
        today,
      ),
    [calendar, entries, today],
  );
  if (!nextBreak) return null;

  const count = countDaysBetween(today, nextBreak.from);
  return (
    <Card>
      <Column gap="none">
        <Hint>{count > 0 ? t('overview.nextBreak', { count }) : t('overview.currentBreak')}</Hint>
        <Text variant="heading">{describeBreak(locale, nextBreak)}</Text>
        <Hint>{locale.formatRange(nextBreak)}</Hint>
      </Column>
      <Ribbon item={nextBreak} />
    </Card>
  );
}
