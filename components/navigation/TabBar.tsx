import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AdBanner } from '@/components/premium/AdBanner';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_COLUMN_WIDTH, SPACE } from '@/lib/theme/tokens';
import { useLocale } from '@/providers/LanguageProvider';
import { createThemedStyles } from '@/providers/ThemeProvider';

import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Overview: 'sun',
  Holidays: 'calendar',
  Planner: 'compass',
  Calculators: 'percent',
  Settings: 'sliders',
};

/** VoiceOver has no tab trait and would not announce a tab as pressable. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <>
      <AdBanner />
      <View
        style={[
          styles.bar,
          { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabRoutes;
            const isSelected = index === state.index;
            const color = isSelected ? 'primary' : 'textMuted';
            return (
              <Touchable
                key={route.key}
                role={TAB_ROLE}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                style={[styles.tab, isSelected && styles.selected]}
              >
                <Icon name={TAB_ICONS[name]} color={color} size={22} />
                <Text variant="tab" color={color} allowFontScaling={false}>
                  {t(`tabs.${name}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  tabs: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  // Tabs grow from their label's width, so that "Einstellungen" fits on a 320-point screen.
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.sm,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
}));
