import type { Template } from '@toeboard/contracts';
import { counted, listItems } from '@toeboard/shared';
import type { SheetAction } from '../../../shared/ui';

export function describeTemplate({ sections }: Template): string {
  return `${counted(listItems(sections).length, 'item')} in ${counted(sections.length, 'section')}`;
}

export function replaceAt<Element>(
  list: readonly Element[],
  index: number,
  ...replacements: Element[]
): Element[] {
  return [...list.slice(0, index), ...replacements, ...list.slice(index + 1)];
}

/** Returns the menu entries that move the element of `list` at `index`. */
export function buildMoveActions<Element>(
  list: readonly Element[],
  index: number,
  onChange: (list: Element[]) => void,
): (SheetAction | false)[] {
  function moveTo(targetIndex: number): void {
    const reordered = [...list];
    reordered.splice(targetIndex, 0, ...reordered.splice(index, 1));
    onChange(reordered);
  }
  return [
    index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => moveTo(index - 1) },
    index < list.length - 1 && {
      label: 'Move down',
      icon: 'arrow-down',
      onPress: () => moveTo(index + 1),
    },
  ];
}
