import { useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { Animated, Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLocale } from '@/providers/LanguageProvider';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

interface Props extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'leading' | 'trailing'
> {
  onEdit: () => void;
  onDelete: () => void;
}

const ACTIONS_WIDTH = 128;
const DRAG_THRESHOLD = 12;

/**
 * A row that edits on tap and reveals Edit and Delete on a swipe. Screen readers get both as
 * actions.
 */
export function SwipeRow({ onEdit, onDelete, ...rowProps }: Props): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const [translateX] = useState(() => new Animated.Value(0));
  const [restOffset, setRestOffset] = useState(0);
  const [isMoving, setIsMoving] = useState(false);

  const { gesture, animateToOffset } = useMemo(() => {
    const animateToOffset = (toValue: number): void => {
      setRestOffset(toValue);
      Animated.timing(translateX, {
        toValue,
        duration: 150,
        useNativeDriver: Platform.OS !== 'web',
      }).start(() => setIsMoving(false));
    };
    const gesture = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(() => setIsMoving(true))
      .onUpdate(({ translationX }) =>
        translateX.setValue(Math.max(-ACTIONS_WIDTH, Math.min(0, restOffset + translationX))),
      )
      .onEnd(({ translationX }) =>
        animateToOffset(restOffset + translationX < -ACTIONS_WIDTH / 2 ? -ACTIONS_WIDTH : 0),
      );
    return { gesture, animateToOffset };
  }, [restOffset, translateX]);

  function editRow(): void {
    animateToOffset(0);
    onEdit();
  }

  function handlePress(): void {
    // A mouse drag ends with a press event, which must not count as a tap.
    if (isMoving) return;
    if (restOffset === 0) onEdit();
    else animateToOffset(0);
  }

  return (
    <View>
      {(isMoving || restOffset !== 0) && (
        <View style={styles.actions}>
          <View style={[styles.action, styles.edit]}>
            <IconButton
              icon="edit-2"
              color="onPrimary"
              label={t('common.edit')}
              onPress={editRow}
            />
          </View>
          <View style={[styles.action, styles.delete]}>
            <IconButton
              icon="trash-2"
              color="surface"
              label={t('common.delete')}
              onPress={onDelete}
            />
          </View>
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.row, { transform: [{ translateX }] }]}>
          <ListRow
            {...rowProps}
            actionIcon={null}
            onPress={handlePress}
            accessibilityActions={[
              { name: 'edit', label: t('common.edit') },
              { name: 'delete', label: t('common.delete') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' ? onDelete() : onEdit()
            }
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTIONS_WIDTH,
    flexDirection: 'row',
  },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  edit: { backgroundColor: colors.primary },
  delete: { backgroundColor: colors.danger },
}));
