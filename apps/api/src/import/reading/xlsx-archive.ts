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
/** Captures the column letters and the row number of a cell that has a value. */
const FILLED_CELL =
  /<c [^>]{0,80}?r="([A-Z]+)(\d+)"[^>/]{0,80}>(?:<f[^<]{0,2000}(?:<\/f>)?)?<(?:v>[^<]|is>)/g;

export type XmlAttributes = Partial<Record<string, string>>;

/** By element name, without a namespace prefix. Each is called at the element's opening tag. */
type ElementHandlers = Partial<Record<string, (getAttributes: () => XmlAttributes) => void>>;

/**
 * Matches a pattern, because an XML parser would delay the refusal by seconds. The counts are lower
 * bounds: they omit title rows, and a cell that spans two chunks.
 */
async function enforceWorksheetLimits(xml: Readable): Promise<void> {
  let previousRowNumber: string | undefined;
  let isBelowTitle = false;
  let rowCount = 0;
  for await (const chunk of xml) {
    for (const [, letters = '', rowNumber] of String(chunk).matchAll(FILLED_CELL)) {
      if (letters.length > 1) enforceColumnLimit(toColumnIndex(letters) + 1);
      if (rowNumber === previousRowNumber) isBelowTitle = true;
      else if (isBelowTitle) rowCount += 1;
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

  /** Parses the XML part at `partPath`. Calls no handler if the archive has no such part. */
  async parsePart(
    partPath: string,
    handlers: ElementHandlers,
    handleText?: (text: string) => void,
  ): Promise<void> {
    const entry = this.entries.find(({ fileName }) => fileName === partPath);
    if (!entry) return;
    const handlersByName = new Map(Object.entries(handlers));
    const parser = new Parser();
    parser.on('openTag', (name, getAttributes) => {
      handlersByName.get(name.slice(name.indexOf(':') + 1))?.(getAttributes);
    });
    if (handleText) parser.on('text', handleText);

    const stream = await this.openEntry(entry);
    for await (const chunk of stream.setEncoding('utf8')) parser.write(chunk);
    parser.end();
  }

  private openEntry(entry: Entry): Promise<Readable> {
    return promisify<Entry, Readable>(this.zip.openReadStream.bind(this.zip))(entry);
  }
}
