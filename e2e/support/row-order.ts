import { expect, type Locator } from '@playwright/test';

function readTextsFromTop(rows: Locator): Promise<(string | null)[]> {
  return rows.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(({ textContent }) => textContent),
  );
}

/**
 * Asserts that `rows` contain `expectedTexts` from top to bottom. `toHaveText` compares in DOM order,
 * which depends on timing in a list that recycles its cells.
 */
export async function expectRowOrder(rows: Locator, expectedTexts: string[]): Promise<void> {
  await expect
    .poll(() => readTextsFromTop(rows))
    .toEqual(expectedTexts.map((text) => expect.stringContaining(text)));
}
