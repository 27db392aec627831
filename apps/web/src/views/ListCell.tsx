import type { ListCellProps } from '@toeboard/mobile';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export const CELL_SELECTOR = '[data-cell-index]';

export function ListCell({ index, ...props }: ListCellProps): ReactElement {
  // `dataSet` is react-native-web's prop for `data-*` attributes.
  const webProps = { dataSet: { cellIndex: index } };
  return <View {...props} {...webProps} />;
}

function sortCells(list: Element): void {
  const cells = [...list.querySelectorAll<HTMLElement>(`:scope > ${CELL_SELECTOR}`)];
  const sortedCells = [...cells].sort(
    (a, b) => Number(a.dataset.cellIndex) - Number(b.dataset.cellIndex),
  );
  if (sortedCells.every((cell, index) => cell === cells[index])) return;

  // Moving an element blurs it, so the other cells move around the focused one.
  const focusedIndex = sortedCells.findIndex((cell) => cell.contains(document.activeElement));
  list.prepend(...sortedCells.filter((_cell, index) => index < focusedIndex));
  list.append(...sortedCells.filter((_cell, index) => index > focusedIndex));
}

/**
 * FlashList recycles a cell without moving its element, so after a scroll the Tab key would skip
 * rows. This restores the elements' order just before the browser picks the next one.
 */
export function sortCellsOnTab(event: KeyboardEvent): void {
  if (event.key !== 'Tab') return;
  document.querySelectorAll(`:has(> ${CELL_SELECTOR})`).forEach(sortCells);
}
