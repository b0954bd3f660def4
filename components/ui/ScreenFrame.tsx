import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH, SPACE } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { TapGuard } from './TapGuard';
import { ToastOutlet } from './Toast';

export interface ScreenFrameProps extends ScreenHeaderProps, PropsWithChildren {
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

function FocusTapGuard(): ReactNode {
  return useIsFocused() && <TapGuard />;
}

/** Owns the safe area, the keyboard, the header, toasts and the footer. `children` must scroll. */
export function ScreenFrame({ footer, children, ...headerProps }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: isAboveTabBar ? 0 : bottom,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      {/* Android draws edge to edge and no longer resizes the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body} role="main">
        <ScreenHeader {...headerProps} />
        {children}
        <ToastOutlet />
        {footer ? (
          <View style={styles.footer}>
            <View style={[COLUMN_STYLES.column, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
      <FocusTapGuard />
    </View>
  );
}

export const SCROLL_PROPS: ScrollViewProps = {
  // Lets a browser's keyboard scroll content that has no control of its own.
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'ios' ? 'interactive' : 'none',
};

export const COLUMN_STYLES = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xxl,
  },
});

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.hairline },
  footerContent: { gap: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.md },
}));
