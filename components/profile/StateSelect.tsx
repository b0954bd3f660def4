import { useMemo, useState, type ReactNode } from 'react';

import type { FieldTexts } from '@/components/ui/FieldFrame';
import type { Option } from '@/components/ui/Option';
import { Select } from '@/components/ui/Select';
import { STATE_CODES, type StateCode } from '@/lib/calendar/states';
import { useLocale } from '@/providers/LanguageProvider';

interface Props extends FieldTexts {
  value: StateCode | null;
  onChange: (state: StateCode) => void;
}

export function StateSelect({ value, onChange, ...texts }: Props): ReactNode {
  const { t } = useLocale();
  const states = useMemo(
    () =>
      STATE_CODES.map((state) => ({ value: state, label: t(`states.${state}`) })).sort((a, b) =>
        a.label < b.label ? -1 : 1,
      ),
    [t],
  );
  // The placeholder stays after a choice; removing it would shift the open iOS wheel.
  const [hasInitialValue] = useState(value !== null);
  const options: Option<StateCode | null>[] = hasInitialValue
    ? states
    : [{ value: null, label: t('profile.chooseState') }, ...states];
  return (
    <Select
      {...texts}
      options={options}
      value={value}
      onChange={(state) => state && onChange(state)}
    />
  );
}
