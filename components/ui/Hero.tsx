import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, TEXT_VARIANTS } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Row } from './Row';
import { Text } from './Text';
import { LIVE_REGION, useAnnouncement } from './useAnnouncement';
import { useColumnWidth } from './useColumnWidth';

interface Props extends PropsWithChildren {
  label: string;
  figure: string;
  unit?: string;
  headline?: string;
  detail?: string;
  /** Controls beside the label. */
  actions?: ReactNode;
}

/** The average glyph width of the display font, as a fraction of the font size. */
const GLYPH_WIDTH = 0.6;

/** The petrol card with a screen's one large figure. Changes of the figure are announced. */
export function Hero({
  label,
  figure,
  unit,
  headline,
  detail,
  actions,
  children,
}: Props): ReactNode {
  const styles = useHeroStyles();
  const figureWidth = useColumnWidth() - 2 * SPACE.xl;
  const fontSize = Math.min(
    TEXT_VARIANTS.figure.fontSize,
    figureWidth / (figure.length * GLYPH_WIDTH),
  );
  useAnnouncement([label, figure, unit, headline].filter(Boolean).join(' '));

  return (
    <View style={styles.card} testID="hero">
      <Row>
        <Text variant="small" color="onHeroMuted" style={styles.label}>
          {label}
        </Text>
        {actions && <View style={styles.actions}>{actions}</View>}
      </Row>
      <View aria-live={LIVE_REGION} accessible>
        <View style={styles.figure}>
          <Text
            variant="figure"
            color="sun"
            allowFontScaling={false}
            style={{ fontSize }}
            isTabular
            testID="hero-figure"
          >
            {figure}
          </Text>
          {unit ? (
            <Text variant="bodyStrong" color="onHero">
              {unit}
            </Text>
          ) : null}
        </View>
        {headline ? (
          <Text variant="heading" color="onHero">
            {headline}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="small" color="onHeroMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export const useHeroStyles = createThemedStyles((colors) => ({
  card: { gap: SPACE.xs, padding: SPACE.xl, borderRadius: RADIUS.xl, backgroundColor: colors.hero },
  label: { flex: 1 },
  actions: { flexDirection: 'row', margin: -SPACE.md, marginLeft: 0 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
}));
