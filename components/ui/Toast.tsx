import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_COLUMN_WIDTH, MIN_TARGET_SIZE, RADIUS, SPACE } from '@/lib/theme/tokens';
import { useLocale } from '@/providers/LanguageProvider';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { useCurrentToast, useToastActions, type ToastMessage } from '@/providers/ToastProvider';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

/**
 * Shows the current toast on the focused screen. It takes up layout space, so it covers nothing.
 */
export function ToastOutlet({ isErrorOnly }: { isErrorOnly?: boolean }): ReactNode {
  const toast = useCurrentToast();
  const isFocused = useIsFocused();
  return toast && isFocused && (toast.isError || !isErrorOnly) ? <Toast toast={toast} /> : null;
}

function Toast({ toast }: { toast: ToastMessage }): ReactNode {
  const { t } = useLocale();
  const { dismissToast } = useToastActions();
  const styles = useStyles();
  useAnnouncement(toast.text);

  function runAction(): void {
    dismissToast(toast);
    toast.action?.onPress();
  }

  return (
    <View style={styles.frame}>
      <View style={styles.toast}>
        <View style={styles.body}>
          <Text
            variant="small"
            color="background"
            role={toast.isError ? 'alert' : 'status'}

            style={styles.text}
          >
            {toast.text}
          </Text>
          {toast.action && (
            <Touchable onPress={runAction} style={styles.action}>
              <Text variant="smallStrong" color="background" style={styles.actionLabel}>
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </View>
        <IconButton
          icon="x"
          label={t('common.dismiss')}
          color="background"
          onPress={() => dismissToast(toast)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.text,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  text: { flexGrow: 1, flexBasis: '55%', paddingVertical: SPACE.sm },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
