import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/lib/theme/palettes';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Button } from './Button';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { icon: 'info', titleColor: 'text', textColor: 'text' },
  success: { icon: 'check-circle', titleColor: 'primary', textColor: 'text' },
  warning: { icon: 'alert-circle', titleColor: 'onWarning', textColor: 'onWarning' },
  strongWarning: { icon: 'alert-triangle', titleColor: 'onWarning', textColor: 'onWarning' },
  danger: { icon: 'alert-octagon', titleColor: 'danger', textColor: 'text' },
} satisfies Record<string, { icon: IconName; titleColor: ColorName; textColor: ColorName }>;

export type BannerTone = keyof typeof TONES;

export interface BannerAction {
  label: string;
  onPress: () => void;
}

interface Props {
  tone?: BannerTone;
  title?: string;
  text?: string;
  actions?: readonly BannerAction[];
  /** For a banner that appears in response to the user's input. */
  isAnnounced?: boolean;
}

export function Banner({
  tone = 'info',
  title,
  text,
  actions = [],
  isAnnounced,
}: Props): ReactNode {
  const styles = useStyles();
  const { icon, titleColor, textColor } = TONES[tone];
  useAnnouncement(isAnnounced ? [title, text].filter(Boolean).join('. ') : undefined);

  return (
    <View style={[styles.banner, styles[tone]]}>
      <Row gap="md" align="top">
        <Icon name={icon} color={titleColor} />
        <Column gap="xs" fills role={isAnnounced ? 'alert' : undefined}>
          {title ? (
            <Text variant="bodyStrong" color={titleColor}>
              {title}
            </Text>
          ) : null}
          {text ? (
            <Text variant="small" color={textColor}>
              {text}
            </Text>
          ) : null}
        </Column>
      </Row>
      {actions.length > 0 && (
        <Row wraps>
          {actions.map((action) => (
            <Button key={action.label} {...action} variant="secondary" isCompact fills />
          ))}
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.lg },
  info: { backgroundColor: colors.sunken },
  success: { backgroundColor: colors.sunken },
  warning: { backgroundColor: colors.warning },
  strongWarning: { backgroundColor: colors.warning, borderWidth: 2, borderColor: colors.onWarning },
  danger: { backgroundColor: colors.surface, borderWidth: 2, borderColor: colors.danger },
}));
