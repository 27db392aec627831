import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useDevice } from '../../device';

type VirtualListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** FlashList, with the keyboard behaviour that every list shares. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  const { ListCell } = useDevice().views;
  return (
    <FlashList
      CellRendererComponent={ListCell}
      // Makes a list with no focusable content scrollable by keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
