import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COLUMN_WIDTH, SPACE } from '@/lib/theme/tokens';
import { useLocale } from '@/providers/LanguageProvider';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** A root screen has a large title and no back button. */
  isRoot?: boolean;
  actions?: ReactNode;
}

/** The header does not scroll, so its growth with the system text size is capped. */
const MAX_TITLE_SCALE = 1.3;

export function ScreenHeader({ title, isRoot, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Text
        variant={isRoot ? 'title' : 'heading'}
        role="heading"
        aria-level={1}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    minHeight: 60,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  rootHeader: { paddingLeft: SPACE.lg },
  title: { flex: 1 },
});
