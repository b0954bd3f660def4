import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { useLocale } from '@/providers/LanguageProvider';

import { DateInput } from './FieldInput';
import type { RangeFields } from './useRangeFields';

interface Props {
  fields: RangeFields;
  fromLabel?: string;
  toLabel?: string;
}

const MIN_INPUT_WIDTH = 120;

/**
 * Two date inputs side by side, or stacked if the system text size leaves no room. Each always has
 * a one-line hint, so that a grid below does not move when a date is picked.
 */
export function RangeInputs({ fields, fromLabel, toLabel }: Props): ReactNode {
  const { t } = useLocale();
  const slot = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_INPUT_WIDTH * useWindowDimensions().fontScale,
  };
  return (
    <Row gap="md" align="top" wraps>
      <View style={slot}>
        <DateInput
          label={fromLabel ?? t('common.from')}
          hint={t('input.firstDay')}
          field={fields.from}
          isNarrow
        />
      </View>
      <View style={slot}>
        <DateInput
          label={toLabel ?? t('common.to')}
          hint={t('input.lastDay')}
          field={fields.to}
          isNarrow
        />
      </View>
    </Row>
  );
}
