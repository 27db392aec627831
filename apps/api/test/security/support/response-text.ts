import { extractPdfText, extractZip } from '../../support/output-parsers';

/** Unpacks ZIP and XLSX files recursively, and reads the pages of a PDF. */
async function extractFileText(content: Buffer): Promise<string> {
  const signature = content.toString('latin1', 0, 4);
  // A PDF can break a line inside a marker.
  if (signature === '%PDF') return (await extractPdfText(content)).replaceAll(' ', '');
  if (signature !== 'PK\x03\x04') return content.toString();

  const texts: string[] = [];
  for (const [path, entry] of Object.entries(await extractZip(content))) {
    texts.push(path, await extractFileText(entry));
  }
  return texts.join('\n');
}

/** Omits the names in a post: all who can read it see who wrote it, and whom it mentions. */
export function extractJsonText(value: unknown): string {
  const omitPostNames = (key: string, field: unknown) =>
    key === 'authorName' || key === 'mentionedUsers' ? null : field;
  return JSON.stringify(value, omitPostNames).toLowerCase();
}

/** Returns the searchable text of a response body, in lower case. */
export async function extractBodyText(body: unknown): Promise<string> {
  return Buffer.isBuffer(body)
    ? (await extractFileText(body)).toLowerCase()
    : extractJsonText(body);
}
