import type { ReactNode } from 'react';

import { RangeInputs } from '@/components/forms/RangeInputs';
import { RemovableRow } from '@/components/forms/RemovableRow';
import { useRangeFields } from '@/components/forms/useRangeFields';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Hint } from '@/components/ui/Hint';
import { Text } from '@/components/ui/Text';
import { sortByStart, type DateRange } from '@/lib/calendar/dateRange';
import { useLocale } from '@/providers/LanguageProvider';

interface Props {
  blocked: readonly DateRange[];
  onChange: (blocked: DateRange[]) => void;
}

export function BlockedPeriods({ blocked, onChange }: Props): ReactNode {
  const { t, formatRange } = useLocale();
  const fields = useRangeFields(null);

  function addPeriod(): void {
    if (fields.range) onChange(sortByStart([...blocked, fields.range]));
    fields.setRange(null);
  }

  return (
    <Column gap="sm">
      <Text variant="bodyStrong">{t('planner.blocked')}</Text>
      {blocked.map((range, index) => (
        <RemovableRow
          key={index}
          title={formatRange(range)}
          onRemove={() => onChange(blocked.filter((other) => other !== range))}
        />
      ))}
      <RangeInputs
        fields={fields}
        fromLabel={t('planner.blockedFrom')}
        toLabel={t('planner.blockedTo')}
      />
      {fields.range && <Hint>{t('planner.blockPending')}</Hint>}
      <Button
        label={t('planner.block')}
        icon="slash"
        variant="secondary"
        isCompact
        isDisabled={!fields.range}
        onPress={addPeriod}
      />
    </Column>
  );
}
