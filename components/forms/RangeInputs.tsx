import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import type { IsoDate } from '@/lib/calendar/dates';
import { useLocale } from '@/providers/LanguageProvider';

import { DateInput } from './FieldInput';
import type { Field } from './useField';

interface Props {
  fields: { from: Field<IsoDate>; to: Field<IsoDate> };
  fromLabel?: string;
  toLabel?: string;
}

const MIN_INPUT_WIDTH = 120;

/** Two date inputs side by side, or stacked if the system text size leaves no room. */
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
        <DateInput label={fromLabel ?? t('common.from')} field={fields.from} />
      </View>
      <View style={slot}>
        <DateInput label={toLabel ?? t('common.to')} field={fields.to} />
      </View>
    </Row>
  );
}
