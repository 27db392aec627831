import { LIMITS, type ImportMapping, type QualificationType } from '@toeboard/contracts';
import { escapeFormula, SHEET_HEADERS, unescapeFormula } from '@toeboard/shared';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { detectLayout, getSheet, selectDefaultSheet } from '../src/import/layout/layout';
import { buildTable } from '../src/import/layout/table';
import { parseDate, parseNumber } from '../src/import/parsing/cell-values';
import { resolveMapping } from '../src/import/parsing/mapping';
import { TableParser } from '../src/import/parsing/table-parser';
import { readWorkbook } from '../src/import/reading/workbook';

interface ParseOptions extends Partial<ImportMapping> {
  typeNames?: string[];
}

function buildType(name: string): QualificationType {
  const scope = { orgId: randomUUID(), tradeIds: [], portalIds: [] };
  const rules = { required: true, warnDays: 30, expires: true };
  return { id: randomUUID(), name, heldBy: 'company', ...rules, ...scope };
}

/** Reads and parses a file, by default with the guessed columns. */
async function parseFile(
  content: string | Buffer,
  { typeNames = [], ...input }: ParseOptions = {},
) {
  const context = {
    orgId: randomUUID(),
    portalId: randomUUID(),
    types: typeNames.map(buildType),
    customFields: [],
    today: '2027-01-08',
    hasDecimalPoint: true,
  };
  const sheets = await readWorkbook(Buffer.from(content), 'register.csv');
  const { columns, sheetIndex, sheetNames } = detectLayout(
    sheets,
    selectDefaultSheet(sheets),
    context,
  );
  const mapping = resolveMapping(columns, { columns, ...input }, context);
  const parsed = new TableParser(
    buildTable(getSheet(sheets, sheetIndex).rows),
    mapping,
    context,
  ).parseTable();
  return {
    sheetNames,
    fields: columns.map(({ field }) => field),
    names: parsed.companies.map(({ name }) => name),
    records: parsed.companies.flatMap(({ records }) => records),
    problems: parsed.problems,
  };
}

function parseFixture(name: string) {
  return parseFile(readFileSync(path.join(__dirname, 'import/fixtures', name)));
}

describe('the same data', () => {
  const TEXT =
    'Company,Trade,Bond\n"Müller Gerüstbau, Süd",Gerüstbau,25/11/2028\nSociété d’Échafaudage,Échafaudage,01/07/2028\n';

  it.each([
    ['UTF-8', TEXT],
    ['UTF-8 with a BOM', iconv.encode(TEXT, 'utf8', { addBOM: true })],
    ['UTF-16', iconv.encode(TEXT, 'utf16le', { addBOM: true })],
    ['Windows-1252', iconv.encode(TEXT, 'win1252')],
    ['semicolons', TEXT.replace(/,(?! )/g, ';').replaceAll('"', '')],
    ['tabs', TEXT.replace(/,(?! )/g, '\t')],
    ['pipes', TEXT.replace(/,(?! )/g, '|')],
    ['padded cells', TEXT.replace(/,(?! )/g, ' , ').replaceAll('\n', '\n ')],
    ['CR line ends', TEXT.replaceAll('\n', '\r')],
    ['empty rows', TEXT.replaceAll('\n', '\n,,\n\n')],
    ['a title', `Register; all sites; 2027\nCompany:,Northline\n\n${TEXT}`],
    ['upper-case headers', TEXT.replace('Company,Trade', 'COMPANY,TRADE')],
  ])('is read the same with %s', async (_, content) => {
    expect(await parseFile(content)).toMatchObject({
      names: ['Müller Gerüstbau, Süd', 'Société d’Échafaudage'],
      records: [{ expiresOn: '2028-11-25' }, { expiresOn: '2028-07-01' }],
      problems: [],
    });
  });
});

describe('a date', () => {
  it.each([
    '2028-07-01',
    '2028/7/1',
    '20280701',
    '1/7/2028',
    '01.07.28',
    '1. 7. 2028',
    '01-Jul-28',
    '01JUL2028',
    '1st of July 2028',
    'Saturday, July 1, 2028',
    '1/7/2028 12:00:00 AM',
    '2028-07-01T23:30:00-10:00',
  ])('is read from %s', (text) => {
    expect(parseDate(text, 'dmy')).toEqual({ value: '2028-07-01' });
  });

  it.each([
    '30',
    '46935',
    '2028',
    'July 2028',
    '1/7',
    '31/02/2028',
    '1900-01-30',
    '9999-12-31',
    'soon',
  ])('is not invented from %s', (text) => {
    expect(parseDate(text, 'dmy')).toHaveProperty('error');
  });

  it('is not shifted by the zone of a workbook’s ISO date cell', async () => {
    const { records } = await parseFixture('iso-dates.xlsx');
    expect(records).toMatchObject([{ expiresOn: '2028-01-01' }]);
  });

  const MIXED_ORDERS = 'Company,Bond\nApex,25/11/2028\nDelta,11/25/2028';

  it('needs a chosen order if the file mixes both', async () => {
    await expect(parseFile(MIXED_ORDERS)).rejects.toThrow('day first and others the month');
  });

  it('is reported if it contradicts the chosen order', async () => {
    const { problems } = await parseFile(MIXED_ORDERS, { dateOrder: 'dmy' });
    expect(problems).toMatchObject([{ row: 3, column: 'Bond' }]);
  });
});

describe('a number', () => {
  it.each(['1200.5', '1,200.50', '1.200,50', '€ 1 200,5'])('is read from %s', (text) => {
    expect(parseNumber(text, false)).toEqual({ value: 1200.5 });
  });

  it('is reported if its separator is ambiguous', () => {
    expect(parseNumber('1.200', false)).toEqual({ error: expect.stringContaining('1.2 or 1200') });
  });
});

describe('the column guess', () => {
  it('recognizes every header that exports write', async () => {
    const row = 'Apex,Scaffolding,,,Lead,Rigger,Lifting,Bond,B-1,2026-01-01,2028-01-01,Valid';
    const { fields } = await parseFile(`${Object.values(SHEET_HEADERS).join()}\n${row}`);
    expect(fields).toEqual(Object.keys(SHEET_HEADERS));
  });

  it.each([
    ['GL exp.', 'General liability'],
    ['Expiry date (general liability)', 'General liability'],
    ['GeneralLiabilityExpiryDate', 'General liability'],
    ['Permit to Work valid until (dd/mm/yyyy)', 'Permit to Work'],
    ['Umbrella', 'Umbrella'],
    ['Safety audit expiry', 'Safety audit'],
  ])('files the column %s under %s', async (header, typeName) => {
    const typeNames = ['General liability', 'Bond'];
    const { records } = await parseFile(`Company,${header}\nApex,2028-07-01`, { typeNames });
    expect(records).toMatchObject([{ typeName }]);
  });

  it.each([
    'Last updated',
    'Date added',
    'Reviewed on',
    'Contract end',
    'Renewal sent',
    'Next audit',
    'Review due',
    'Training booked',
    'Inducted',
    'Previous expiry',
    'On site until',
  ])('does not take %s for an expiry date', async (header) => {
    expect((await parseFile(`Company,${header}\nApex,2028-07-01`)).records).toEqual([]);
  });

  it('is questioned for a column of past dates whose header does not say expiry', async () => {
    const { problems } = await parseFile(
      `Company,First aid,Bond expiry\n${'Apex,2026-03-01,2026-03-01\n'.repeat(3)}`,
    );
    expect(problems).toMatchObject([{ row: 1, column: 'First aid' }]);
  });

  it('joins a header of two rows', async () => {
    const { records } = await parseFile(
      'Company,Trade,GL,,WC,\n,,From,To,From,To\nApex,Lifting,2026-01-01,2027-01-01,2026-02-02,2027-02-02',
    );
    expect(records).toMatchObject([
      { typeName: 'GL', issuedOn: '2026-01-01', expiresOn: '2027-01-01' },
      { typeName: 'WC', issuedOn: '2026-02-02', expiresOn: '2027-02-02' },
    ]);
  });

  it('gives each repeated heading the type that is named on its left', async () => {
    const { records } = await parseFile(
      'Company,GL policy no,Expiry,Status,WC policy no,Expiry,Status\nApex,G1,2028-01-01,Active,W1,2028-02-02,Suspended',
    );
    expect(records).toMatchObject([
      { typeName: 'GL policy', number: 'G1', expiresOn: '2028-01-01', state: 'approved' },
      { typeName: 'WC policy', number: 'W1', expiresOn: '2028-02-02', state: 'revoked' },
    ]);
  });

  it('prefers an expiry date to a renewal date of the same type', async () => {
    const { records } = await parseFile(
      'Company,Bond renewal,Bond expiry\nApex,2026-01-01,2028-01-01',
    );
    expect(records).toMatchObject([{ expiresOn: '2028-01-01' }]);
  });

  it('takes names and trades that vary within a company for those of workers', async () => {
    const { fields } = await parseFile(
      'Name,Company,Trade,First aid\nRigger,Apex,Lifting,2028-01-01\nApprentice,Apex,Labour,',
    );
    expect(fields).toEqual(['workerName', 'companyName', 'workerTrade', 'expiresOn']);
  });

  it('does not take the one contact of each company for a worker', async () => {
    const { fields } = await parseFile(
      'Company,First name,Surname,Bond\nApex,Office,Manager,2028-01-01',
    );
    expect(fields).toEqual(['companyName', null, null, 'expiresOn']);
  });

  it('joins the first and last names of workers', async () => {
    const { records } = await parseFile(
      'First name,Surname,Employer,First aid\nLead,Rigger,Apex,2028-01-01\nJunior,Rigger,Apex,2028-01-01',
    );
    expect(records).toMatchObject([{ workerKey: 'lead rigger' }, { workerKey: 'junior rigger' }]);
  });

  it('keeps the first row of a sheet that has no header', async () => {
    const columns = [{ index: 0, field: 'companyName' as const }];
    const { names } = await parseFile('Apex,2028-07-01\nDelta,2028-07-01', { columns });
    expect(names).toEqual(['Apex', 'Delta']);
  });

  it('keeps the commas in a single column of names', async () => {
    expect((await parseFile('Company\nApex, LLC\nDelta')).names).toEqual(['Apex, LLC', 'Delta']);
  });
});

describe('a standing', () => {
  const DATES = '2028-01-01,2028-02-02';

  it.each(['Status', 'Approval status', 'Vendor standing'])(
    'under %s applies to every record of its row',
    async (header) => {
      const { records } = await parseFile(`Company,GL,Bond,${header}\nApex,${DATES},Suspended`);
      expect(records).toMatchObject([{ state: 'revoked' }, { state: 'revoked' }]);
    },
  );

  it('of the row does not override a worse one of a type', async () => {
    const { records } = await parseFile(
      `Company,GL,Bond,Bond state,Status\nApex,${DATES},Suspended,Active`,
    );
    expect(records).toMatchObject([{ state: 'approved' }, { state: 'revoked' }]);
  });

  it('of Expired agrees with a row that has one expired record', async () => {
    const { records, problems } = await parseFile(
      'Company,GL,Bond,Status\nApex,2026-01-01,2028-01-01,Expired',
    );
    expect({ records, problems }).toMatchObject({ records: [{}, {}], problems: [] });
  });

  it('is read even if most of its column is unknown words', async () => {
    const { records } = await parseFile(
      'Company,Bond,Status\nApex,2028-01-01,On hold\nDelta,2028-01-01,Ask\nGranite,2028-01-01,Suspended',
    );
    expect(records).toMatchObject([{ row: 4, state: 'revoked' }]);
  });

  it.each(['In date', 'DUE SOON'])('of %s approves the record', async (text) => {
    const { records } = await parseFile(`Company,Bond,Status\nApex,2028-01-01,${text}`);
    expect(records).toMatchObject([{ state: 'approved' }]);
  });

  it('is not read from Payment status', async () => {
    const { records } = await parseFile('Company,Bond,Payment status\nApex,2028-01-01,Pending');
    expect(records).toMatchObject([{ state: 'approved' }]);
  });

  it.each([
    ['Notes', 'Licence suspended in May'],
    ['Suspended?', 'Yes'],
    ['Active?', 'No'],
  ])('is reported if it is only in the ignored column %s', async (column, text) => {
    const { problems } = await parseFile(`Company,Bond,${column}\nApex,2028-01-01,${text}`);
    expect(problems).toMatchObject([{ row: 2, column }]);
  });
});

describe('a workbook saved by LibreOffice', () => {
  it('gives the dates that formulas calculate under merged headings', async () => {
    const { records } = await parseFixture('merged-headings.xlsx');
    expect(records).toMatchObject([
      { typeName: 'Public liability', issuedOn: '2026-06-01', expiresOn: '2028-05-31' },
      { typeName: 'Licence', issuedOn: '2026-01-01', expiresOn: '2028-01-01' },
    ]);
  });

  it('gives the dates of the 1904 date system', async () => {
    const { records } = await parseFixture('epoch-1904.xlsx');
    expect(records).toMatchObject([{ expiresOn: '2028-09-30' }]);
  });

  it('gives no record for a date that is struck through', async () => {
    const { records, problems } = await parseFixture('struck-cells.xlsx');
    expect(records).toMatchObject([{ row: 2, typeName: 'Licence' }]);
    expect(problems[0]).toEqual({
      row: 2,
      column: 'Bond',
      message: expect.stringContaining('struck through'),
    });
  });

  it('gives no company for a name that is struck through in whole or in part', async () => {
    const { names, problems } = await parseFixture('struck-cells.xlsx');
    expect(names).toEqual(['Apex']);
    expect(problems.filter(({ column }) => column === 'Company')).toMatchObject([
      { row: 3 },
      { row: 4 },
    ]);
  });

  it('applies a merged cell to each row that it spans', async () => {
    const { records } = await parseFixture('merged-rows.xlsx');
    expect(records.map(({ workerKey, typeName, state }) => [workerKey, typeName, state])).toEqual([
      ['rigger', 'First aid', 'approved'],
      ['rigger', 'Heights', 'approved'],
      ['driver', 'Crane', 'revoked'],
      ['driver', 'Slinger', 'revoked'],
    ]);
  });
});

describe('a workbook with a hidden sheet, a chart sheet and hidden rows', () => {
  it('lists its worksheets, and labels the hidden one', async () => {
    const { sheetNames } = await parseFixture('hidden-content.xlsx');
    expect(sheetNames).toEqual(['Former (hidden)', 'Current']);
  });

  it('gives every row of the visible sheet', async () => {
    const { names } = await parseFixture('hidden-content.xlsx');
    expect(names).toEqual(['Apex', 'Delta', 'Granite']);
  });

  it('has its hidden rows reported once', async () => {
    const { problems } = await parseFixture('hidden-content.xlsx');
    expect(problems).toMatchObject([
      { row: 3, message: expect.stringContaining('2 hidden rows are imported (3, 4)') },
    ]);
  });
});

describe('a large workbook with formatting only at its end', () => {
  const rows = Array.from({ length: 3000 }, (_, index) => [`Builder ${index}`, 'Roofing']);

  it('applies a merged cell', async () => {
    const lastRows = [
      ['Apex', { value: 'Lifting', rowSpan: 2 }],
      ['Delta', null],
    ];
    const content = await writeXlsxFile([['Company', 'Trade'], ...rows, ...lastRows]).toBuffer();
    const [sheet] = await readWorkbook(content, 'register.xlsx');
    expect(sheet.rows.at(-1)?.cells).toEqual(['Delta', 'Lifting']);
  });

  it('skips a name that is struck through', async () => {
    const lastRow = [{ value: 'Apex', textDecoration: { strikethrough: true } }, 'Lifting'];
    const content = await writeXlsxFile([['Company', 'Trade'], ...rows, lastRow]).toBuffer();
    expect((await parseFile(content)).names.at(-1)).toBe('Builder 2999');
  });
});

describe('a row with only its company cell filled', () => {
  const parseWithRow = (text: string) =>
    parseFile(`Company,Trade,Bond\nApex,Lifting,2028-07-01\n${text},,\nDelta,Rope work,2028-07-01`);

  it.each([
    'ROOFING',
    'Rope work',
    'Other suppliers',
    'Phase 2',
    'North site:',
    '* Ask the office',
  ])('is skipped and reported if it reads %s', async (text) => {
    expect(await parseWithRow(text)).toMatchObject({
      names: ['Apex', 'Delta'],
      problems: [{ row: 3 }],
    });
  });

  it('excludes the rows up to the next heading if it says that they are not current', async () => {
    const { names } = await parseFile(
      'Company,Bond\nFormer subcontractors\nApex,2028-07-01\nROOFING\nDelta,2028-07-01',
    );
    expect(names).toEqual(['Delta']);
  });

  it('is a heading even if formulas are filled down through it', async () => {
    const { names } = await parseFile(
      'Company,Bond,Days left,Status\nROOFING,,-46395,EXPIRED\nApex,2028-07-01,540,OK',
    );
    expect(names).toEqual(['Apex']);
  });

  it('is a company if its name has a legal form', async () => {
    expect(await parseWithRow('ROOFING LTD')).toMatchObject({
      names: ['Apex', 'ROOFING LTD', 'Delta'],
      problems: [],
    });
  });

  it('is a company, and is reported, if nothing settles it', async () => {
    expect(await parseWithRow('Fenwick Roofing')).toMatchObject({
      names: ['Apex', 'Fenwick Roofing', 'Delta'],
      problems: [{ row: 3, message: expect.stringContaining('imported as a company') }],
    });
  });
});

describe('a second table on a sheet', () => {
  const parseWithSecondHeader = (header: string) =>
    parseFile(`Company,Bond\nApex,2028-07-01\n\n${header}\nDelta,2028-07-01`);

  it('is imported if it has the same headings', async () => {
    expect((await parseWithSecondHeader('Company,Bond')).names).toEqual(['Apex', 'Delta']);
  });

  it('is skipped and reported if its headings differ', async () => {
    expect(await parseWithSecondHeader('Company,Date left')).toMatchObject({
      names: ['Apex'],
      problems: [{ row: 4 }, { row: 5 }],
    });
  });
});

describe('a row', () => {
  const TABLE = 'Company,Bond from,Bond to,Status\nApex,,2028-07-01,Active';

  it.each([
    ['is a total', 'Total,,1,'],
    ['is a labelled count', 'Total expired,,1,'],
    ['has a formula error for a name', '#REF!,,2028-07-01,Active'],
    ['is a sign-off', 'Checked by,,2027-01-04,'],
    ['refers to the company above', 'Ditto,,2029-07-01,Active'],
    ['is a footnote', '\nAsk the office for changes'],
    ['repeats the header', 'Company,Bond from,Bond to,Status'],
    ['has no company name', '***,,2028-07-01,Active'],
    ['has an unquoted separator', 'Delta, LLC,,2028-07-01,Active'],
  ])('is skipped and reported if it %s', async (_, row) => {
    expect(await parseFile(`${TABLE}\n${row}`)).toMatchObject({ names: ['Apex'], problems: [{}] });
  });

  it('is a company if its name only starts with Total', async () => {
    const { names } = await parseFile(`${TABLE}\nTotal Access,,2028-07-01,Active`);
    expect(names).toEqual(['Apex', 'Total Access']);
  });

  it.each([
    ['an invalid issue date', 'Delta,soon,2028-07-01,Active', 'Bond from'],
    ['no expiry date', 'Delta,2026-07-01,,Active', 'Bond to'],
    ['reversed dates', 'Delta,2028-07-01,2026-07-01,Active', 'Bond to'],
    ['an unknown standing', 'Delta,,2028-07-01,Under appeal', 'Status'],
    ['a standing that contradicts its date', 'Delta,,2028-07-01,Expired', 'Status'],
  ])('with %s gives its company but no record', async (_, row, column) => {
    expect(await parseFile(`${TABLE}\n${row}`)).toMatchObject({
      names: ['Apex', 'Delta'],
      records: [{ row: 2 }],
      problems: [{ row: 3, column }],
    });
  });
});

describe('the formula escape', () => {
  it('is undone in a CSV cell', async () => {
    const { names } = await parseFile(`Company\n${escapeFormula('=SUM(A1) Builders')}`);
    expect(names).toEqual(['=SUM(A1) Builders']);
  });

  it('round-trips any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(..."'=+-@\ta ") });
    const roundTrips = (text: string) => unescapeFormula(escapeFormula(text)) === text;
    fc.assert(fc.property(texts, roundTrips), { seed: 1 });
  });
});

describe('a file', () => {
  const buildRows = (count: number) => `Register\nCompany,Trade\n${'A,B\n'.repeat(count)}`;
  const tooManyCells = Array<string>(LIMITS.importColumns + 1).fill('x');

  it('may have exactly the row limit below its title and header', async () => {
    expect((await parseFile(buildRows(LIMITS.importRows))).names).toEqual(['A']);
  });

  it.each([
    ['one row too many', buildRows(LIMITS.importRows + 1), '50,000 rows'],
    ['one column too many', tooManyCells.join(), '200 columns'],
    ['an unclosed quote', 'Company,Trade\n"Apex,Lifting\nDelta,Lifting', 'Row 2 has a stray'],
    ['the old Excel format', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'save it as .xlsx'],
    ['a damaged archive', Buffer.from('504b030400', 'hex'), 'cannot be read as a spreadsheet'],
    ['only separators', ',,\n,,\n', 'empty'],
  ])('with %s is refused with the cause', async (_, content, message) => {
    await expect(parseFile(content)).rejects.toThrow(message);
  });

  it('is refused if a worksheet has too many columns', async () => {
    const content = await writeXlsxFile([tooManyCells]).toBuffer();
    await expect(parseFile(content)).rejects.toThrow('200 columns');
  });

  it.each([
    ['over the unpacked limit', LIMITS.importUnpackedBytes + 1, '200 MB'],
    ['smaller than its content', 1, 'cannot be read as a spreadsheet'],
  ])('is refused if an entry declares a size %s', async (_, size, message) => {
    const CENTRAL_DIRECTORY_SIGNATURE = 'PK\x01\x02';
    const UNCOMPRESSED_SIZE_OFFSET = 24;
    const content = await writeXlsxFile([['Company'], ['Apex']]).toBuffer();
    content.writeUInt32LE(
      size,
      content.indexOf(CENTRAL_DIRECTORY_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET,
    );
    await expect(parseFile(content)).rejects.toThrow(message);
  });
});
