import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { isSupportedYear } from '@/lib/calendar/supportedYears';
import type { ColorName } from '@/lib/theme/palettes';
import { useLocale } from '@/providers/LanguageProvider';

interface Props {
  year: number;
  onChange: (year: number) => void;
  color?: ColorName;
}

export function YearSwitcher({ year, onChange, color }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <IconButton
        icon="chevron-left"
        color={color}
        label={t('calendar.previousYear')}
        isDisabled={!isSupportedYear(year - 1)}
        onPress={() => onChange(year - 1)}
      />
      <IconButton
        icon="chevron-right"
        color={color}
        label={t('calendar.nextYear')}
        isDisabled={!isSupportedYear(year + 1)}
        onPress={() => onChange(year + 1)}
      />
    </>
  );
}
