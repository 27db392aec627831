import type { QueryData, Snapshot } from '../api/snapshot';

const ROWS_PER_CHUNK = 500;
const MAX_PERSISTED_PAGES = 4;

const yieldToEventLoop = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Encodes a long array as one JSON line per chunk, so that no step blocks a frame for long. */
export async function encodeQueryData(data: QueryData): Promise<string> {
  if ('pages' in data) {
    return JSON.stringify({
      pages: data.pages.slice(0, MAX_PERSISTED_PAGES),
      pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGES),
    });
  }
  const rows = data.value;
  if (!Array.isArray(rows)) return JSON.stringify(data);
  const lines = [JSON.stringify({ ...data, value: rows.slice(0, ROWS_PER_CHUNK) })];
  for (let start = ROWS_PER_CHUNK; start < rows.length; start += ROWS_PER_CHUNK) {
    await yieldToEventLoop();
    lines.push(JSON.stringify(rows.slice(start, start + ROWS_PER_CHUNK)));
  }
  return lines.join('\n');
}

export async function decodeQueryData(text: string): Promise<QueryData> {
  const [firstLine = '', ...chunks] = text.split('\n');
  const data = JSON.parse(firstLine) as QueryData;
  for (const chunk of chunks) {
    await yieldToEventLoop();
    (data as Snapshot<unknown[]>).value.push(...(JSON.parse(chunk) as unknown[]));
  }
  return data;
}
