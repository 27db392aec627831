// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Workspaces that import the server do not include its .d.ts files.
/// <reference path="./saxen.d.ts" />
import { sumBy } from '@toeboard/shared';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import { Parser } from 'saxen';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { toColumnIndex } from '../../common/column-letters';
import { enforceColumnLimit, enforceRowLimit, enforceUnpackedLimit } from './sheet';

const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
const FILLED_CELL = buildFilledCellPattern('[A-Z]+');
/** Columns from GA, the 183rd. Visiting the cells of all columns would take most of the time. */
const FAR_FILLED_CELL = buildFilledCellPattern('[G-Z][A-Z]|[A-Z]{3}');

const MAX_MATCH_LENGTH = 100;

export type XmlAttributes = Partial<Record<string, string>>;

/** By element name, without a namespace prefix. Each is called at the element's opening tag. */
type ElementHandlers = Partial<Record<string, (getAttributes: () => XmlAttributes) => void>>;

/** The pattern captures the column letters and the row number of a cell that has a value. */
function buildFilledCellPattern(columnPattern: string): RegExp {
  const openingTag = ` r="(${columnPattern})(\\d+)"[^>/]{0,80}>`;
  return new RegExp(`${openingTag}(?:<f[^<]{0,2000}(?:</f>)?)?<(?:v>[^<]|is>)`, 'g');
}

/**
 * Matches patterns, because an XML parser would delay the refusal by seconds. The counts are lower
 * bounds: they omit title rows, and a cell that spans two chunks.
 */
async function enforceWorksheetLimits(xml: Readable): Promise<void> {
  let previousRowNumber: string | undefined;
  let isBelowTitle = false;
  let rowCount = 0;
  for await (const chunk of xml) {
    const text = String(chunk);
    for (const [, letters = ''] of text.matchAll(FAR_FILLED_CELL)) {
      enforceColumnLimit(toColumnIndex(letters) + 1);
    }
    for (const rowXml of text.split('</row>')) {
      const [firstCell, secondCell] = rowXml.matchAll(FILLED_CELL);
      if (!firstCell) continue;
      const [, , rowNumber] = firstCell;
      if (isBelowTitle && rowNumber !== previousRowNumber) rowCount += 1;
      if (secondCell) isBelowTitle = true;
      previousRowNumber = rowNumber;
    }
    enforceRowLimit(rowCount);
  }
}

/** Streams the parts of an XLSX file. */
export class XlsxArchive {
  private constructor(
    private readonly zip: ZipFile,
    private readonly entries: readonly Entry[],
  ) {}

  static async open(content: Buffer): Promise<XlsxArchive> {
    const zip = await promisify<Buffer, ZipFile>(yauzl.fromBuffer)(content);
    const entries: Entry[] = [];
    zip.on('entry', (entry: Entry) => entries.push(entry));
    await once(zip, 'end');
    return new XlsxArchive(zip, entries);
  }

  /** Throws 413 past a limit. */
  async enforceLimits(): Promise<void> {
    enforceUnpackedLimit(sumBy(this.entries, (entry) => entry.uncompressedSize));
    for (const entry of this.entries) {
      // yauzl fails the stream of an entry that exceeds its declared size.
      const stream = await this.openEntry(entry);
      if (WORKSHEET_PATH.test(entry.fileName)) await enforceWorksheetLimits(stream);
      else await finished(stream.resume());
    }
  }

  /** Whether the part at `partPath` has a match of `pattern` that is at most 100 characters long. */
  async hasMatchInPart(partPath: string, pattern: RegExp): Promise<boolean> {
    let text = '';
    for await (const chunk of this.readPart(partPath)) {
      // A match can span two chunks.
      text = text.slice(-MAX_MATCH_LENGTH) + chunk;
      if (pattern.test(text)) return true;
    }
    return false;
  }

  /** Parses the XML part at `partPath`. Calls no handler if the archive has no such part. */
  async parsePart(
    partPath: string,
    handlers: ElementHandlers,
    handleText?: (text: string) => void,
  ): Promise<void> {
    const handlersByName = new Map(Object.entries(handlers));
    const parser = new Parser();
    parser.on('openTag', (name, getAttributes) => {
      handlersByName.get(name.slice(name.indexOf(':') + 1))?.(getAttributes);
    });
    if (handleText) parser.on('text', handleText);

    for await (const chunk of this.readPart(partPath)) parser.write(chunk);
    parser.end();
  }

  private async *readPart(partPath: string): AsyncGenerator<string> {
    const entry = this.entries.find(({ fileName }) => fileName === partPath);
    if (entry) yield* (await this.openEntry(entry)).setEncoding('utf8');
  }

  private openEntry(entry: Entry): Promise<Readable> {
    return promisify<Entry, Readable>(this.zip.openReadStream.bind(this.zip))(entry);
  }
}
