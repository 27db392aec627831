import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, type ReactNode, type Ref } from 'react';
import { useDevice } from '../../device';

/** FlashList's default on a phone. */
const DRAW_DISTANCE = 250;

type VirtualListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** FlashList, with the behaviour that every list shares. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  const { ListCell } = useDevice().views;
  // The visible rows appear first, and the rows beyond the viewport in a later render.
  const drawDistance = useDeferredValue(props.data?.length ? DRAW_DISTANCE : 0, 0);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      drawDistance={drawDistance}
      // Makes a list with no focusable content scrollable by keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
