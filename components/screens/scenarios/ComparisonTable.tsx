import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Hint } from '@/components/ui/Hint';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getRatio, sumBreaks, type Break } from '@/lib/planner/breaks';
import { SPACE, type TextVariant } from '@/lib/theme/tokens';
import { useLocale } from '@/providers/LanguageProvider';

interface ComparedScenario {
  label: string;
  breaks: readonly Break[];
}

interface Measure {
  title: string;
  variant: TextVariant;
  getValue: (scenario: ComparedScenario) => string;
}

export function ComparisonTable({ columns }: { columns: readonly ComparedScenario[] }): ReactNode {
  const { t, formatRange, formatRatio } = useLocale();
  const formatDays = (count: number): string => t('common.days', { count });
  const measures: Measure[] = [
    { title: t('scenarios.one'), variant: 'bodyStrong', getValue: ({ label }) => label },
    {
      title: t('scenarios.cost'),
      variant: 'heading',
      getValue: ({ breaks }) => formatDays(sumBreaks(breaks).cost),
    },
    {
      title: t('scenarios.daysOff'),
      variant: 'heading',
      getValue: ({ breaks }) => formatDays(sumBreaks(breaks).daysOff),
    },
    {
      title: t('scenarios.longestBreak'),
      variant: 'heading',
      getValue: ({ breaks }) => formatDays(sumBreaks(breaks).longestBreak),
    },
    {
      title: t('scenarios.ratio'),
      variant: 'heading',
      getValue: ({ breaks }) => `× ${formatRatio(getRatio(sumBreaks(breaks)))}`,
    },
    {
      title: t('planner.views.breaks'),
      variant: 'small',
      getValue: ({ breaks }) => breaks.map(formatRange).join('\n\n'),
    },
  ];

  return (
    <ListGroup>
      {measures.map(({ title, variant, getValue }) => (
        <Column key={title} gap="xs" style={styles.row} accessible>
          <Hint>{title}</Hint>
          <Row gap="md" align="top">
            {columns.map((column, index) => (
              <Text key={index} variant={variant} style={styles.cell}>
                {getValue(column)}
              </Text>
            ))}
          </Row>
        </Column>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  cell: { flex: 1 },
});
