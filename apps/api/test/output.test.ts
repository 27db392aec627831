import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { afterAll, describe, expect, it } from 'vitest';
import { applyFontFallback } from '../src/output/pdf/fonts';
import { PdfRenderer } from '../src/output/pdf/pdf-renderer';
import { createCsvStream } from '../src/output/sheet/csv';
import type { CellValue, Sheet } from '../src/output/sheet/sheet';
import { createXlsxStream } from '../src/output/sheet/xlsx';
import { createZipStream, ZipPathAllocator } from '../src/output/zip';
import { extractPdfText, parseCsv, parseXlsx } from './support/output-parsers';

function buildSheet(value: CellValue, headers = ['Value']): Sheet<CellValue> {
  const columns = headers.map((header) => ({ header, getValue: (row: CellValue) => row }));
  return { name: 'Values', columns, batches: [[value]] };
}

describe('the CSV writer', () => {
  it.each<[CellValue, string]>([
    ['Smith, "Bud"\nand Sons', 'Smith, "Bud"\nand Sons'],
    ['=1+1', "'=1+1"],
    [-1.5, '-1.5'],
    [false, 'No'],
    [{ date: '2027-01-17' }, '2027-01-17'],
  ])('writes %j as %j', async (value, expected) => {
    const content = await buffer(createCsvStream(buildSheet(value)));
    expect(parseCsv(content)).toEqual([{ Value: expected }]);
  });

  it('starts with a byte order mark and an escaped header', async () => {
    const content = await buffer(createCsvStream(buildSheet(1, ['=Total'])));
    expect(content.toString()).toBe("\uFEFF'=Total\r\n1\r\n");
  });
});

describe('the XLSX writer', () => {
  it.each<[CellValue, unknown]>([
    ['<Müller & 上海>', '<Müller & 上海>'],
    ['=1+1', '=1+1'],
    ['007', '007'],
    ['Bell\u0007', 'Bell'],
    [0, 0],
    [true, 'Yes'],
    [{ date: '2027-01-17' }, new Date('2027-01-17')],
    [{ date: '1900-01-01' }, '1900-01-01'],
  ])('writes %j as %j', async (value, expected) => {
    const content = await buffer(createXlsxStream(buildSheet(value)));
    expect(await parseXlsx(content)).toEqual([{ Value: expected }]);
  });

  it('writes columns past Z', async () => {
    const headers = Array.from({ length: 60 }, (_, index) => `Type ${index}`);
    const [row = {}] = await parseXlsx(await buffer(createXlsxStream(buildSheet(1, headers))));
    expect(Object.keys(row)).toEqual(headers);
  });

  it('sends bytes before its first batch has loaded', async () => {
    const batches = new Readable({ objectMode: true, read() {} });
    const stream = createXlsxStream({ ...buildSheet(1), batches });
    const [firstChunk] = await once(stream, 'data');
    stream.destroy();
    expect(firstChunk.toString('latin1', 0, 2)).toBe('PK');
  });
});

describe('the ZIP writer', () => {
  it('fails when a source fails', async () => {
    const content = new Readable({
      read() {
        this.destroy(new Error('Read failed'));
      },
    });
    const archive = createZipStream([{ path: 'a.txt', content }]);
    await expect(buffer(archive)).rejects.toThrow('Read failed');
  });

  it('closes the open source when it is destroyed', async () => {
    const content = new Readable({
      read() {
        this.push(randomBytes(65_536));
      },
    });
    const archive = createZipStream([{ path: 'endless.bin', content }]);
    await once(archive, 'data');
    archive.destroy();
    await expect.poll(() => content.destroyed).toBe(true);
  });

  it.each([
    ['..', '_/scan.pdf'],
    ['A/B: C', 'A_B_ C/scan.pdf'],
    ['Apex Ltd.', 'Apex Ltd/scan.pdf'],
  ])('turns the directory name %j into %j', (name, expected) => {
    expect(new ZipPathAllocator().allocatePath([name], 'scan.pdf')).toBe(expected);
  });

  it('numbers a path that differs from an earlier one only by case', () => {
    const allocator = new ZipPathAllocator();
    allocator.allocatePath([], 'scan.pdf');
    expect(allocator.allocatePath([], 'Scan.pdf')).toBe('Scan (2).pdf');
  });
});

describe('the PDF layout', () => {
  const renderer = new PdfRenderer();
  const document = { title: 'Site report', organizationName: 'Northline Builds' };
  afterAll(() => renderer.onApplicationShutdown());

  it('adds the organization, title and page number', async () => {
    const text = await extractPdfText(await renderer.renderPdf({ ...document, content: ['Body'] }));
    expect(text).toBe('Body Northline Builds Toeboard Site report Page 1 of 1');
  });

  it.each(['Łódź', 'Строй', 'Δομή', '上海建工', '삼성물산'])('has glyphs for %s', async (name) => {
    const content = [{ text: name, style: 'title' }];
    expect(await extractPdfText(await renderer.renderPdf({ ...document, content }))).toContain(
      name,
    );
  });

  it('orders the parts of a right-to-left abbreviation visually', () => {
    expect(applyFontFallback('בע"מ')).toEqual({
      text: [
        { text: 'מ', font: 'Hebrew' },
        { text: '"', font: 'Inter' },
        { text: 'בע', font: 'Hebrew' },
      ],
    });
  });

  it('shapes the words of a right-to-left name as one run', () => {
    expect(applyFontFallback('شركة النور LLC')).toEqual({
      text: [
        { text: 'شركة\u00A0النور', font: 'Arabic' },
        { text: ' LLC', font: 'Inter' },
      ],
    });
  });
});
