import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

export type VirtualListRef<Item> = FlashListRef<Item>;

/** An item that is inserted at the start appears in view, not above the visible area. */
const NO_SCROLL_ANCHORING = { disabled: true };

/**
 * A browser reports a layout asynchronously, and FlashList throws if the cell's index has left the data by then, so
 * only the handler of the current render is called.
 */
function ListCell({ onLayout, index, ...props }: ViewProps & { index: number }): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/** Fills its parent and renders only the items near the viewport. */
export function VirtualList<Item>(
  props: Omit<FlashListProps<Item>, 'CellRendererComponent'> & { ref?: Ref<VirtualListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...props}
      CellRendererComponent={ListCell}
    />
  );
}
