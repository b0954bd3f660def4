import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import { Hint } from '@/components/ui/Hint';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { describeOccasions } from '@/lib/i18n/describeBreak';
import { getLeaveRange, getRatio, type Break } from '@/lib/planner/breaks';
import { SPACE } from '@/lib/theme/tokens';
import { useLocale } from '@/providers/LanguageProvider';

import { Ribbon } from './Ribbon';

const BreakSummary = memo(function BreakSummary({ item }: { item: Break }): ReactNode {
  const locale = useLocale();
  const { t, formatChange, formatRange, formatRatio } = locale;
  const ratio = formatRatio(getRatio(item));
  const { cost, daysOff } = item;

  return (
    <Column gap="xs">
      <Row gap="xs" wraps>
        <Text variant="bodyStrong" style={styles.title}>
          {describeOccasions(locale, item) || t('calendar.daysInARow', { count: daysOff })}
        </Text>
        <Row
          gap="xs"
          role="img"
          accessible
          aria-label={t('planner.spokenTrade', { cost, daysOff, ratio })}
        >
          <Chip label={formatChange(cost, daysOff)} isHighlighted />
          <Chip label={`× ${ratio}`} />
        </Row>
      </Row>
      <Column gap="none">
        <Text variant="small">
          {t('planner.leaveDates', {
            count: cost,
            range: locale.formatWeekdayRange(getLeaveRange(item)),
          })}
        </Text>
        <Hint>
          {t('planner.daysOff', {
            daysOff,
            range: formatRange(item),
          })}
        </Hint>
        {item.includesBookedLeave && <Hint>{t('planner.withBooked')}</Hint>}
      </Column>
    </Column>
  );
});

/** A suggested break: its leave dates, days off, ratio and ribbon. `children` are its actions. */
export function BreakCard({ item, children }: PropsWithChildren<{ item: Break }>): ReactNode {
  return (
    <Card style={styles.card} testID="break-card">
      <BreakSummary item={item} />
      <Ribbon item={item} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  title: { flexGrow: 1, flexBasis: '50%' },
});
