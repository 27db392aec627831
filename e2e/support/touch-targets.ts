import type { Page } from '@playwright/test';

const MIN_TARGET_PX = 44;
const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab']
  .map((role) => `[role=${role}]:visible`)
  .join(', ');

/** Returns the name of each control that is narrower or shorter than MIN_TARGET_PX. */
export function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.innerText),
      MIN_TARGET_PX,
    );
}
