import type { ReactNode } from 'react';

import { toggleItem } from '@/components/forms/toggleItem';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WEEKDAYS_FROM_MONDAY } from '@/lib/calendar/weekdays';
import { CONTROL_HEIGHT, RADIUS } from '@/lib/theme/tokens';
import { useLocale } from '@/providers/LanguageProvider';
import { createThemedStyles } from '@/providers/ThemeProvider';

interface Props {
  workdays: readonly number[];
  onChange: (workdays: number[]) => void;
}

export function WorkdaysInput({ workdays, onChange }: Props): ReactNode {
  const { t, names } = useLocale();
  const styles = useStyles();
  return (
    <FieldFrame
      label={t('profile.workdays')}
      error={workdays.length === 0 ? t('profile.noWorkdays') : undefined}
      hint={workdays.length === 7 ? t('notices.sevenDayWeek') : undefined}
    >
      <Row gap="xs" role="group" aria-label={t('profile.workdays')}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const isChecked = workdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isChecked}
              aria-label={names.weekdays[weekday]}
              onPress={() => onChange(toggleItem(workdays, weekday).sort())}
              style={[styles.tile, isChecked && styles.checked]}
            >
              <Text
                variant="smallStrong"
                color={isChecked ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={1.15}
              >
                {names.shortWeekdays[weekday]}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
