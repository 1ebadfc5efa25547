import type {ReactElement} from 'react';
import type Animated from 'react-native-reanimated';
import type {AnimatedRef} from 'react-native-reanimated';
import Sortable, {type SortableGridRenderItem} from 'react-native-sortables';

export type ScrollRef = AnimatedRef<Animated.ScrollView>;

interface Props<Item> {
  items: Item[];
  /** Each item must contain one `DragHandle`. */
  renderItem: SortableGridRenderItem<Item>;
  onMove(itemId: string, toIndex: number): void;
  /** The scroll view that follows a drag past its edge. */
  scrollRef: ScrollRef;
  gap?: number;
}

export function SortableList<Item extends {id: string}>({
  items,
  renderItem,
  onMove,
  scrollRef,
  gap = 0,
}: Props<Item>): ReactElement {
  return (
    <Sortable.Grid
      data={items}
      renderItem={renderItem}
      rowGap={gap}
      customHandle
      scrollableRef={scrollRef}
      activeItemScale={1.02}
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      overDrag="none"
      onDragEnd={({key, toIndex}) => onMove(key, toIndex)}
    />
  );
}
