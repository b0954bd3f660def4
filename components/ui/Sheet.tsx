import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH, RADIUS, SPACE } from '@/lib/theme/tokens';
import { useLocale } from '@/providers/LanguageProvider';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { TapGuard } from './TapGuard';
import { Text } from './Text';
import { ToastOutlet } from './Toast';

interface Props extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called after the closing animation. */
  onHidden?: () => void;
}

/** Longer than on screens, because a sheet may confirm an irreversible action. */
const TAP_GUARD_MS = 500;

/** A modal bottom sheet. It is the only user of react-native-modal and mounts on first opening. */
export function Sheet(props: Props): ReactNode {
  const [hasOpened, setHasOpened] = useState(false);
  if (props.isOpen && !hasOpened) setHasOpened(true);
  return hasOpened && <SheetModal {...props} />;
}

function SheetModal({ title, isOpen, onClose, onHidden, children }: Props): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();

  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  return (
    <Modal
      aria-label={title}
      isVisible={isOpen}

      onBackButtonPress={onClose}
      onModalHide={onHidden}
      onModalWillShow={Keyboard.dismiss}
      // The default backdrop reads element.ref, which React 19 reports as an error in a browser.
      customBackdrop={
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      }
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      animationInTiming={200}
      animationOutTiming={150}
      backdropTransitionOutTiming={150}
      statusBarTranslucent
      style={styles.modal}
    >
      <View
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
        onAccessibilityEscape={onClose}
      >
        <Row style={styles.header}>
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <ToastOutlet isErrorOnly />
      </View>
      <TapGuard durationMs={TAP_GUARD_MS} />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop, outlineWidth: 0 },
  modal: { margin: 0, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    maxHeight: '90%',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.background,
  },
  header: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingTop: SPACE.md },
  title: { flex: 1 },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm },
}));
