import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/lib/theme/tokens';
import { useLocale } from '@/providers/LanguageProvider';

import { DAY_METRICS } from './dayMetrics';
import { DayShape } from './DayShape';
import { useMarkStyles } from './useMarkStyles';

const ITEMS = [
  'holiday',
  'suggested',
  'planned',
  'taken',
  'half',
  'sick',
  'dayOff',
  'school',
  'today',
] as const;

function LegendSymbol({ item }: { item: (typeof ITEMS)[number] }): ReactNode {
  const markStyles = useMarkStyles();
  switch (item) {
    case 'dayOff':
      return <View style={[markStyles.band, styles.band]} />;
    case 'school':
      return <View style={[markStyles.schoolBar, styles.bar]} />;
    case 'today':
      return <View style={markStyles.todayDot} />;
    case 'half':
      return <DayShape kind="planned" size="miniature" isHalf />;
    default:
      return <DayShape kind={item} size="miniature" />;
  }
}

export const Legend = memo(function Legend({
  hasSuggestions,
}: {
  hasSuggestions?: boolean;
}): ReactNode {
  const { t } = useLocale();
  return (
    <Row wraps style={styles.legend} aria-hidden>
      {ITEMS.filter((item) => item !== 'suggested' || hasSuggestions).map((item) => (
        <Row key={item} gap="xs">
          <View style={styles.symbol}>
            <LegendSymbol item={item} />
          </View>
          <Text variant="caption" color="textMuted">
            {t(`calendar.legend.${item}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
});

const { band: SYMBOL_SIZE } = DAY_METRICS.miniature;

const styles = StyleSheet.create({
  legend: { columnGap: SPACE.md, rowGap: SPACE.xs },
  symbol: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: { width: SYMBOL_SIZE, height: 14, borderRadius: 5 },
  bar: { width: SYMBOL_SIZE },
});
