import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useDeferredValue, type ReactNode, type Ref } from 'react';
import { Platform, View, type LayoutChangeEvent } from 'react-native';
import { useDevice, type ListCellProps } from '../../device';

/** FlashList's default on a phone. */
const DRAW_DISTANCE = 250;

const FILTERABLE_LIST_PROPS = {
  // By default FlashList anchors to the first visible row, which hides a prepended row.
  maintainVisibleContentPosition: { disabled: true },
  // A browser reports any scroll as a drag, which would blur the search box during typing.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** For a list whose rows follow a search box or filters. */
  isFilterable?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

function VirtualCell({ onLayout, ...props }: ListCellProps): ReactNode {
  const { ListCell = View } = useDevice().views;
  const list = useFlashListContext();

  // The event can arrive after the data has shrunk, and FlashList then throws (Shopify/flash-list#2291).
  function handleLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(props.index)) onLayout?.(event);
  }

  return <ListCell {...props} onLayout={handleLayout} />;
}

/** FlashList, with the behaviour that every list shares. */
export function VirtualList<Item>({ isFilterable, ...props }: VirtualListProps<Item>): ReactNode {
  // The visible rows appear first, and the rows beyond the viewport in a later render.
  const drawDistance = useDeferredValue(props.data?.length ? DRAW_DISTANCE : 0, 0);
  return (
    <FlashList
      CellRendererComponent={VirtualCell}
      drawDistance={drawDistance}
      // Makes a list with no focusable content scrollable by keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...(isFilterable && FILTERABLE_LIST_PROPS)}
      {...props}
    />
  );
}
