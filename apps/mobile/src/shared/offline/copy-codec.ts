import type { Held } from '../api/copy';

const ROWS_PER_SLICE = 500;
const PAGES_KEPT = 4;

const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** A long list becomes one line of JSON for each slice, so that no step blocks a frame for long. */
export async function encode(held: Held): Promise<string> {
  if ('pages' in held) {
    const pages = held.pages.slice(0, PAGES_KEPT);
    return JSON.stringify({ pages, pageParams: held.pageParams.slice(0, PAGES_KEPT) });
  }
  const rows = held.value;
  if (!Array.isArray(rows)) return JSON.stringify(held);
  const lines = [JSON.stringify({ ...held, value: rows.slice(0, ROWS_PER_SLICE) })];
  for (let start = ROWS_PER_SLICE; start < rows.length; start += ROWS_PER_SLICE) {
    await letScreenDraw();
    lines.push(JSON.stringify(rows.slice(start, start + ROWS_PER_SLICE)));
  }
  return lines.join('\n');
}

export async function decode(text: string): Promise<Held> {
  const [head = '', ...slices] = text.split('\n');
  const held = JSON.parse(head) as Held & { value: unknown[] };
  for (const slice of slices) {
    await letScreenDraw();
    held.value.push(...(JSON.parse(slice) as unknown[]));
  }
  return held;
}
