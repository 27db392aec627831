import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import papaparse from 'papaparse';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { readSheet } from 'read-excel-file/node';
import yauzl, { type Entry, type ZipFile } from 'yauzl';

/** Returns one object for each row, keyed by header. */
export function parseCsv(content: Buffer): Record<string, string>[] {
  const options = { header: true, skipEmptyLines: true, delimiter: ',' };
  return papaparse.parse<Record<string, string>>(content.toString(), options).data;
}

/** Returns one object for each row, keyed by header. */
export async function parseXlsx(content: Buffer): Promise<Record<string, unknown>[]> {
  const [headers = [], ...rows] = await readSheet(content);
  return rows.map((row) => Object.fromEntries(headers.map((name, index) => [name, row[index]])));
}

/** Returns the content of each entry by its path. */
export async function extractZip(content: Buffer): Promise<Record<string, Buffer>> {
  const archive = await promisify<Buffer, ZipFile>(yauzl.fromBuffer)(content);
  const entries: Entry[] = [];
  await new Promise((resolve, reject) => {
    archive.on('entry', (entry) => entries.push(entry));
    archive.on('end', resolve).on('error', reject);
  });
  const openEntry = promisify<Entry, NodeJS.ReadableStream>(archive.openReadStream.bind(archive));
  const contentByPath: Record<string, Buffer> = {};
  for (const entry of entries) contentByPath[entry.fileName] = await buffer(await openEntry(entry));
  return contentByPath;
}

/** Returns the text of all pages, with runs of white space as one space. */
export async function extractPdfText(content: Buffer): Promise<string> {
  const pdf = await getDocument({ data: new Uint8Array(content) }).promise;
  const fragments: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    fragments.push(...items.map((item) => ('str' in item ? item.str : '')));
  }
  await pdf.destroy();
  return fragments.join(' ').replace(/\s+/g, ' ');
}
