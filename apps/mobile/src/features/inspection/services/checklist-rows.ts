import type { ChecklistItem, ChecklistSection } from '@toeboard/contracts';

interface ChecklistRow {
  item: ChecklistItem;
  sectionTitle: string;
  isFirstInSection: boolean;
}

/** Flattens `sections` for a virtual list, keeping the items that `isIncluded` accepts. */
export function buildChecklistRows(
  sections: readonly ChecklistSection[],
  isIncluded: (item: ChecklistItem) => boolean,
): ChecklistRow[] {
  return sections.flatMap(({ title, items }) =>
    items
      .filter(isIncluded)
      .map((item, index) => ({ item, sectionTitle: title, isFirstInSection: index === 0 })),
  );
}
