import { expect, test } from '../support';

const FIRST_LOAD_BUDGET_BYTES = 900_000;
const TAGLINE = /Know who is\s+cleared to work/;

test('the first load logs no console error', async ({ page, server }) => {
  const errors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.goto(server.url);
  await expect(page.getByText(TAGLINE)).toBeVisible();
  expect(errors).toEqual([]);
});

test('the first load transfers less than 900 KB of script', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByText(TAGLINE)).toBeVisible();
  const scriptBytes = await page.evaluate(() =>
    (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ name }) => /\.m?js$/.test(name))
      .reduce((total, { encodedBodySize }) => total + encodedBodySize, 0),
  );
  console.log(`First load: ${scriptBytes} bytes of compressed script`);
  expect(scriptBytes).toBeGreaterThan(0);
  expect(scriptBytes).toBeLessThan(FIRST_LOAD_BUDGET_BYTES);
});

test('a deep link opens offline after one visit', async ({ openApp }) => {
  const page = await openApp(null, { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
  await page.goto('/profile');
  await expect(page.getByText(TAGLINE)).toBeVisible();
});

test('every icon in the web app manifest has its declared size', async ({ openApp }) => {
  const page = await openApp(null);
  const response = await page.request.get('/manifest.webmanifest');
  const { icons } = (await response.json()) as { icons: { src: string; sizes: string }[] };
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
  for (const { src, sizes } of icons) {
    const actualSize = await page.evaluate(async (url) => {
      const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
      return `${width}x${height}`;
    }, src);
    expect(actualSize).toBe(sizes);
  }
});
