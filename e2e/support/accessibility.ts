import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const EMPTY_SCRIPT = ';';

/** Asserts that axe finds no serious or critical violation on the current screen. */
export async function expectAccessible(page: Page): Promise<void> {
  // AxeBuilder evaluates `axeSource` on every call, which costs more than the analysis.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? EMPTY_SCRIPT : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'], preload: false, selectors: false })
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
  expect.soft(seriousViolations, `axe violations at ${page.url()}`).toEqual([]);
}
