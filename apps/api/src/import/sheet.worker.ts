import type { ImportLayout, SheetSelection } from '@toeboard/contracts';
import { readFile } from 'node:fs/promises';
import { serialize } from 'node:v8';
import { constants, deflateSync, inflateSync } from 'node:zlib';
import { ApiError } from '../common/errors';
import type { ImportContext } from './import-context';
import { detectLayout, getSheet, selectDefaultSheet } from './layout/layout';
import { buildTable } from './layout/table';
import type { ResolvedMapping } from './parsing/mapping';
import { TableParser, type ParsedCompany, type ParsedTable } from './parsing/table-parser';
import type { Sheet } from './reading/sheet';
import { readWorkbook } from './reading/workbook';

/** Companies plus records per batch. It bounds the time for which one batch blocks the event loop. */
const BATCH_SIZE = 2000;

interface StoredWorkbook {
  /** The `content` that `readUpload` returned. */
  content: Uint8Array;
  context: ImportContext;
}

export interface ParsedSheet extends Omit<ParsedTable, 'companies'> {
  /** Each is a serialized `ParsedCompany[]`, so that the main thread decodes one at a time. */
  batches: Uint8Array[];
}

function decodeSheets(content: Uint8Array): Sheet[] {
  return JSON.parse(inflateSync(content).toString());
}

function splitIntoBatches(companies: readonly ParsedCompany[]): ParsedCompany[][] {
  const batches: ParsedCompany[][] = [];
  let size = BATCH_SIZE;
  for (const company of companies) {
    if (size >= BATCH_SIZE) {
      batches.push([]);
      size = 0;
    }
    batches.at(-1)?.push(company);
    size += 1 + company.records.length;
  }
  return batches;
}

const TASKS = {
  /** Returns the file's cells as compressed `content`, so that the file is decoded only once. */
  async readUpload(input: {
    path: string;
    fileName: string;
    context: ImportContext;
  }): Promise<{ content: Uint8Array; layout: ImportLayout }> {
    const sheets = await readWorkbook(await readFile(input.path), input.fileName);
    return {
      layout: detectLayout(sheets, selectDefaultSheet(sheets), input.context),
      content: deflateSync(JSON.stringify(sheets), { level: constants.Z_BEST_SPEED }),
    };
  },

  detectLayout({
    content,
    selection,
    context,
  }: StoredWorkbook & { selection: SheetSelection }): ImportLayout {
    return detectLayout(decodeSheets(content), selection, context);
  },

  parseSheet(
    input: StoredWorkbook & { layout: ImportLayout; mapping: ResolvedMapping },
  ): ParsedSheet {
    const { content, layout, mapping, context } = input;
    const { rows, hasDecimalPoint } = getSheet(decodeSheets(content), layout.sheetIndex);
    const table = buildTable(rows, layout.headerRow);
    const parser = new TableParser(table, mapping, { ...context, hasDecimalPoint });
    const { companies, ...totals } = parser.parseTable();
    return { ...totals, batches: splitIntoBatches(companies).map((batch) => serialize(batch)) };
  },
};

export type TaskName = keyof typeof TASKS;
export type TaskInput<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[0];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;
/** An error loses its class between threads, so an `ApiError` is returned as data. */
export type TaskResult<Output> = { output: Output } | { error: Omit<ApiError, 'name'> };

export default async function runTask(task: {
  name: TaskName;
  input: never;
}): Promise<TaskResult<unknown>> {
  try {
    return { output: await TASKS[task.name](task.input) };
  } catch (error) {
    if (error instanceof ApiError) return { error: { ...error, message: error.message } };
    throw error;
  }
}
