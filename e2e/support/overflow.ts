import type { Page } from '@playwright/test';

/**
 * Returns each text or input that extends past the left or right edge of an ancestor.
 * The content of a horizontal scroll view is exempt.
 */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;

    function listAncestors({ parentElement }: Element): Element[] {
      return parentElement ? [parentElement, ...listAncestors(parentElement)] : [];
    }

    function isOverflowing(element: Element): boolean {
      const { left, right, width } = element.getBoundingClientRect();
      if (width === 0) return false;
      const ancestors = listAncestors(element);
      if (ancestors.some((ancestor) => getComputedStyle(ancestor).overflowX === 'auto'))
        return false;
      return ancestors
        .map((ancestor) => ancestor.getBoundingClientRect())
        .filter((bounds) => bounds.width > 0)
        .some((bounds) => left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX);
    }

    // react-native-web sets `dir` on every root Text and TextInput.
    return [...document.body.querySelectorAll('[dir=auto]')]
      .filter(isOverflowing)
      .map((element) => element.ariaLabel ?? element.textContent ?? element.outerHTML);
  });
}
