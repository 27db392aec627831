import {
  createSubcontractorSchema,
  type CustomField,
  type CustomValue,
  type CustomValues,
  type ImportSummary,
} from '@toeboard/contracts';
import { counted, nameKey } from '@toeboard/shared';
import type { ImportContext } from '../import-context';
import type { Table } from '../layout/table';
import { isCellStruck, type SheetRow } from '../reading/sheet';
import { CellReader } from './cell-reader';
import {
  abbreviateText,
  createCustomValueParser,
  createTextParser,
  findOption,
  memoizeParser,
  type CellParser,
} from './cell-values';
import { findCompletionColumns } from './completion-dates';
import type { ResolvedMapping } from './mapping';
import { RecordParser, type ParsedRecord, type ParsedType } from './record-parser';
import { RowValidator } from './row-validation';

interface ParsedWorker {
  /** `nameKey(name)`. */
  key: string;
  /** The first cell that names the worker. */
  row: number;
  column: string;
  name: string;
  trade: string | null;
}

/** Everything that a table says about one company. Blank and invalid cells leave no entry. */
export interface ParsedCompany {
  /** The first row that names it. */
  row: number;
  name: string;
  details: Partial<Record<DetailField, string>>;
  customValues: CustomValues;
  workers: ParsedWorker[];
  records: ParsedRecord[];
}

export interface ParsedTable extends Pick<
  ImportSummary,
  'rowsSkipped' | 'problems' | 'problemCount'
> {
  companies: ParsedCompany[];
  newTypes: ParsedType[];
}

const DETAIL_FIELDS = ['trade', 'contactEmail', 'phone'] as const;
type DetailField = (typeof DETAIL_FIELDS)[number];

const { shape } = createSubcontractorSchema;
const parseName = createTextParser(shape.companyName);
const parseTrade = createTextParser(shape.trade);

const COMPLETION_DATES_MESSAGE =
  'Every date in this column has passed, so its records arrive expired. If these are the dates of completion, add a column of expiry dates to the file.';
const MAX_LISTED_ROWS = 10;

/** One message for all of `rows`, because a filter that was left on can hide most of a sheet. */
function describeHiddenRows(rows: readonly SheetRow[]): string {
  const rowNumbers = rows.slice(0, MAX_LISTED_ROWS).map(({ rowNumber }) => rowNumber);
  const list = rowNumbers.join(', ') + (rows.length > MAX_LISTED_ROWS ? '…' : '');
  return `${counted(rows.length, 'hidden row is', 'hidden rows are')} imported (${list}). Delete from the file any that should not count.`;
}

/** Merges the rows of one table into companies. */
export class TableParser {
  private readonly companiesByKey = new Map<string, ParsedCompany>();
  /** By the company's first row and the worker's key. */
  private readonly workersByKey = new Map<string, ParsedWorker>();
  private readonly detailParsers: Record<DetailField, CellParser<string | null | undefined>> = {
    // The lines of a cell are separate trades.
    trade: memoizeParser((text) => parseTrade(text.replace(/ ?\n+/g, ', '))),
    contactEmail: createTextParser(shape.contactEmail),
    phone: createTextParser(shape.phone),
  };
  private readonly reader: CellReader;
  private readonly recordParser: RecordParser;
  private readonly customColumns: {
    index: number;
    field: CustomField;
    parse: CellParser<CustomValue>;
  }[];

  constructor(
    private readonly table: Table,
    private readonly mapping: ResolvedMapping,
    private readonly context: ImportContext & { hasDecimalPoint: boolean },
  ) {
    this.reader = new CellReader(table.headers);
    this.recordParser = new RecordParser(this.reader, mapping, context);
    this.customColumns = mapping.customColumns.map((column) => ({
      ...column,
      parse: createCustomValueParser(column.field, { ...context, dateOrder: mapping.dateOrder }),
    }));
  }

  parseTable(): ParsedTable {
    const { reader, table } = this;
    for (const index of findCompletionColumns(table, this.mapping, this.context.today)) {
      reader.reportProblem({ rowNumber: table.headerRow }, index, COMPLETION_DATES_MESSAGE);
    }

    const nameIndex = this.mapping.indexes.companyName;
    const validator = new RowValidator(table, this.mapping.indexes);
    const hiddenRows: SheetRow[] = [];
    let rowsSkipped = 0;
    for (const row of table.rows) {
      const problem = validator.findProblem(row);
      if (problem) reader.reportProblem(row, nameIndex, problem.message);
      const name = problem?.isSkipped ? undefined : reader.readCell(row, nameIndex, parseName);
      if (name) this.parseRow(row, name);
      else rowsSkipped += 1;
      if (name && row.isHidden) hiddenRows.push(row);
    }
    if (hiddenRows[0])
      reader.reportProblem(hiddenRows[0], nameIndex, describeHiddenRows(hiddenRows));
    return {
      companies: [...this.companiesByKey.values()],
      newTypes: this.recordParser.newTypes,
      rowsSkipped,
      problems: reader.problems,
      problemCount: reader.problemCount,
    };
  }

  private parseRow(row: SheetRow, name: string): void {
    const { reader, mapping } = this;
    const company = this.getOrCreateCompany(row, name);
    for (const field of DETAIL_FIELDS) {
      const index = mapping.indexes[field];
      if (index === undefined) continue;
      const value = reader.readCell(row, index, this.detailParsers[field]);
      this.mergeValue(company.details, field, value, { row, index });
    }
    for (const { index, field, parse } of this.customColumns) {
      // An option such as "None" would otherwise count as a blank.
      const option = isCellStruck(row, index) ? null : findOption(field, row.cells[index] ?? '');
      const value = option ?? reader.readCell(row, index, parse);
      this.mergeValue(company.customValues, field.key, value, { row, index });
    }

    const workerKey = this.parseWorker(row, company);
    const { workerName, workerLastName } = mapping.indexes;
    if (!workerKey && reader.hasValue(row, workerName)) return;
    if (!workerKey && reader.hasValue(row, workerLastName)) {
      reader.reportProblem(row, workerName ?? workerLastName, 'Enter the worker’s first name.');
      return;
    }
    company.records.push(...this.recordParser.parseRecords(row, workerKey));
  }

  private getOrCreateCompany({ rowNumber }: SheetRow, name: string): ParsedCompany {
    const companyKey = nameKey(name);
    const company = this.companiesByKey.get(companyKey) ?? {
      row: rowNumber,
      name,
      details: {},
      customValues: {},
      workers: [],
      records: [],
    };
    this.companiesByKey.set(companyKey, company);
    return company;
  }

  /** Adds the row's worker to `company`, and returns its key. Returns null if the row names none. */
  private parseWorker(row: SheetRow, company: ParsedCompany): string | null {
    const { reader } = this;
    const { workerName, workerLastName, workerTrade } = this.mapping.indexes;
    if (workerName === undefined) return null;
    const lastName = reader.hasValue(row, workerLastName) ? row.cells[workerLastName] : '';
    const name = reader.readCell(row, workerName, (text) => parseName(`${text} ${lastName}`));
    if (!name) return null;
    const key = nameKey(name);
    const qualifiedKey = `${company.row}/${key}`;
    let worker = this.workersByKey.get(qualifiedKey);
    if (!worker) {
      worker = { key, row: row.rowNumber, column: reader.getHeader(workerName), name, trade: null };
      this.workersByKey.set(qualifiedKey, worker);
      company.workers.push(worker);
    }
    worker.trade ??= reader.readCell(row, workerTrade, parseTrade) ?? null;
    return key;
  }

  /** Keeps a company's first value for `key`, and reports a later one that contradicts it. */
  private mergeValue(
    values: Partial<CustomValues>,
    key: string,
    value: CustomValue | undefined,
    { row, index }: { row: SheetRow; index: number },
  ): void {
    if (value === undefined) return;
    values[key] ??= value;
    if (values[key] === value) return;
    const firstText = String(values[key]);
    // A list of trades is not contradicted by one of its own items.
    if (key === 'trade' && nameKey(firstText).includes(nameKey(String(value)))) return;
    const message = `An earlier row gives this company “${abbreviateText(firstText)}”, which is kept.`;
    this.reader.reportProblem(row, index, message);
  }
}
