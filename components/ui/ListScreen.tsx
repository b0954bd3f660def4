import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SPACE } from '@/lib/theme/tokens';

import { Column } from './Column';
import { ListGroupItem } from './ListGroup';
import { COLUMN_STYLES, ScreenFrame, SCROLL_PROPS, type ScreenFrameProps } from './ScreenFrame';

export interface ListScreenHandle {
  scrollToItems: () => void;
}

interface Props<Item> extends ScreenFrameProps {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  renderItem: (item: Item) => ReactElement;
  /** `rows` join into one card; `cards` are spaced apart. */
  layout?: 'rows' | 'cards';
  /** About as many items as are visible without scrolling. */
  initialItemCount?: number;
  /** Scrolls below the items. `children` scroll above them. */
  after?: ReactNode;
  ref?: Ref<ListScreenHandle>;
}

/** A screen whose main content is a virtualised list. */
export function ListScreen<Item>({
  items,
  getKey,
  renderItem,
  layout = 'rows',
  initialItemCount = 10,
  after,
  ref,
  children,
  ...frameProps
}: Props<Item>): ReactNode {
  const listRef = useRef<FlatList<Item>>(null);
  const headerHeightRef = useRef(0);
  useImperativeHandle(ref, () => ({
    scrollToItems: () => listRef.current?.scrollToOffset({ offset: headerHeightRef.current }),
  }));

  function storeHeaderHeight({ nativeEvent }: LayoutChangeEvent): void {
    headerHeightRef.current = nativeEvent.layout.height;
  }

  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        {...SCROLL_PROPS}
        ref={listRef}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) =>
          layout === 'rows' ? (
            <ListGroupItem index={index} count={items.length}>
              {renderItem(item)}
            </ListGroupItem>
          ) : (
            <View style={index > 0 && styles.card}>{renderItem(item)}</View>
          )
        }
        ListHeaderComponent={
          children ? (
            <Column onLayout={storeHeaderHeight} style={styles.header}>
              {children}
            </Column>
          ) : null
        }
        ListFooterComponent={after ? <Column style={styles.footer}>{after}</Column> : null}
        initialNumToRender={initialItemCount}
        maxToRenderPerBatch={initialItemCount}
        windowSize={5}
        // Clipping is Android's default and makes text inputs in the header lose focus.
        removeClippedSubviews={false}
        contentContainerStyle={COLUMN_STYLES.column}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.md },
  card: { paddingTop: SPACE.md },
});
