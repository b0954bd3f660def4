import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Hero } from '@/components/ui/Hero';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { WEEKDAYS_FROM_MONDAY } from '@/lib/calendar/weekdays';
import { describeStateAndContract, describeWorkdays } from '@/lib/i18n/describeTerms';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { createThemedStyles } from '@/providers/ThemeProvider';

export function WeekHero(): ReactNode {
  const locale = useLocale();
  const { t, names } = locale;
  const styles = useStyles();
  const { terms } = useAccount();

  return (
    <Hero label={t('settings.week')} figure={t('common.days', { count: terms.workdays.length })}>
      <Row
        gap="xs"
        role="img"
        accessible
        aria-label={describeWorkdays(locale, terms.workdays)}
        style={styles.week}
      >
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const isWorkday = terms.workdays.includes(weekday);
          return (
            <View key={weekday} style={[styles.tile, isWorkday && styles.workday]}>
              <Text
                variant="captionStrong"
                color={isWorkday ? 'hero' : 'onHero'}
                maxFontSizeMultiplier={1.15}
              >
                {names.shortWeekdays[weekday]}
              </Text>
            </View>
          );
        })}
      </Row>
      <Text variant="small" color="onHeroMuted">
        {describeStateAndContract(locale, terms)}
      </Text>
    </Hero>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: { marginBottom: SPACE.sm },
  tile: {
    flex: 1,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  workday: { backgroundColor: colors.onHero },
}));
