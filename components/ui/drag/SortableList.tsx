import {
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import { FlatList, type FlatListProps, Keyboard, type ScrollViewProps, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SIZE } from '@/constants/theme';

import { layout } from '../layout';
import { createMoveItems } from '../menu-items';
import { type MenuItem, MenuSheet } from '../MenuSheet';
import { createSortController, type SortSource } from './sort-controller';
import { SortableCell } from './SortableCell';
import { SortContext } from './SortContext';

export type RowMenu = { title: string; items: MenuItem[] };
export type SortableListHandle = { scrollToRow: (index: number) => void };

type SortableListProps = SortSource &
  Pick<
    FlatListProps<string>,
    'ListFooterComponent' | 'ListEmptyComponent' | 'contentContainerStyle'
  > & {
    /** The row must contain a `SortHandle`, and include its own vertical spacing. */
    renderRow: (id: string) => ReactElement | null;
    /** The row's menu. Move up and Move down are added to it. */
    getMenu: (id: string) => RowMenu | undefined;
    ListHeaderComponent?: ReactElement;
    ref?: Ref<SortableListHandle>;
  };

// Clears a toolbar above the keyboard, plus one row.
const CARET_MARGIN = SIZE.field + SIZE.touch;

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={CARET_MARGIN} {...props} />;
}

/** A virtualized list whose rows are reordered by dragging, by a menu or by a screen reader. */
export function SortableList({
  ids,
  onMove,
  renderRow,
  getMenu,
  ref,
  ListHeaderComponent,
  ...listProps
}: SortableListProps) {
  const [controller] = useState(createSortController);
  const [menuRowId, setMenuRowId] = useState<string>();
  const context = useMemo(() => ({ controller, openMenu: setMenuRowId }), [controller]);
  const menu = menuRowId === undefined ? undefined : getMenu(menuRowId);
  const {
    setList,
    scroller: { setViewport, scrollProps },
  } = controller;

  useEffect(() => controller.setSource({ ids, onMove }), [controller, ids, onMove]);

  useImperativeHandle(ref, () => ({
    scrollToRow: (index) =>
      controller.getList()?.scrollToIndex({ index, animated: false, viewPosition: 0.3 }),
  }));

  useEffect(() => {
    // A row inserted above the focused input would push it under the keyboard.
    const scrollView = controller
      .getList()
      ?.getNativeScrollRef() as Partial<KeyboardAwareScrollViewRef> | null;
    if (Keyboard.isVisible()) scrollView?.assureFocusedInputVisible?.();
  }, [controller, ids.length]);

  return (
    <SortContext value={context}>
      <GestureHandlerRootView>
        <View ref={setViewport} collapsable={false} style={layout.fill}>
          <FlatList
            ref={setList}
            data={ids}
            keyExtractor={(id) => id}
            renderItem={({ item }) => renderRow(item)}
            CellRendererComponent={SortableCell}
            renderScrollComponent={renderScrollView}
            getItemLayout={controller.metrics.getItemLayout}
            ListHeaderComponent={
              <View
                onLayout={({ nativeEvent }) =>
                  controller.metrics.setHeaderHeight(nativeEvent.layout.height)
                }
              >
                {ListHeaderComponent}
              </View>
            }
            keyboardShouldPersistTaps="handled"
            // Clipping detaches a focused input on Android.
            removeClippedSubviews={false}
            windowSize={11}
            tabIndex={0}
            {...scrollProps}
            {...listProps}
          />
        </View>
      </GestureHandlerRootView>
      {menu && menuRowId !== undefined && (
        <MenuSheet
          title={menu.title}
          items={[
            ...menu.items.filter((item) => !item.isDestructive),
            ...createMoveItems(ids.indexOf(menuRowId), ids.length, (step) =>
              controller.moveRow(menuRowId, step),
            ),
            ...menu.items.filter((item) => item.isDestructive),
          ]}
          onClose={() => setMenuRowId(undefined)}
        />
      )}
    </SortContext>
  );
}
