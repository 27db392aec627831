import type { ImportLayout, SheetSelection } from '@toeboard/contracts';
import { readFile } from 'node:fs/promises';
import { getHeapStatistics } from 'node:v8';
import { ApiError } from '../common/errors';
import { compressJson, decompressJson } from './compressed-json';
import type { ImportContext } from './import-context';
import { detectLayout, getSheet, selectDefaultSheet } from './layout/layout';
import { buildTable } from './layout/table';
import type { ResolvedMapping } from './parsing/mapping';
import { TableParser, type ParsedCompany, type ParsedTable } from './parsing/table-parser';
import type { Sheet } from './reading/sheet';
import { readWorkbook } from './reading/workbook';

/** Companies plus records per batch. It bounds the time for which one batch blocks the event loop. */
const BATCH_SIZE = 1000;

interface StoredWorkbook {
  /** The `content` that `readUpload` returned. */
  content: Uint8Array;
  context: ImportContext;
}

export interface ParsedSheet extends Omit<ParsedTable, 'companies'> {
  /** Each is a compressed `ParsedCompany[]`, so that the main thread decodes one at a time. */
  batches: Uint8Array[];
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
      content: compressJson(sheets),
    };
  },

  detectLayout({
    content,
    selection,
    context,
  }: StoredWorkbook & { selection: SheetSelection }): ImportLayout {
    return detectLayout(decompressJson<Sheet[]>(content), selection, context);
  },

  parseSheet(
    input: StoredWorkbook & { layout: ImportLayout; mapping: ResolvedMapping },
  ): ParsedSheet {
    const { content, layout, mapping, context } = input;
    const { rows, hasDecimalPoint } = getSheet(decompressJson<Sheet[]>(content), layout.sheetIndex);
    const table = buildTable(rows, layout.headerRow);
    const parser = new TableParser(table, mapping, { ...context, hasDecimalPoint });
    const { companies, ...totals } = parser.parseTable();
    return { ...totals, batches: splitIntoBatches(companies).map(compressJson) };
  },
};

export type TaskName = keyof typeof TASKS;
export type TaskInput<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[0];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;
/** An error loses its class between threads, so an `ApiError` is returned as data. */
type TaskOutcome<Output> = { output: Output } | { error: Omit<ApiError, 'name'> };
export type TaskResult<Output> = TaskOutcome<Output> & { heapBytes: number };

interface Task {
  name: TaskName;
  input: never;
}

async function settleTask(task: Task): Promise<TaskOutcome<unknown>> {
  try {
    return { output: await TASKS[task.name](task.input) };
  } catch (error) {
    if (error instanceof ApiError) return { error: { ...error, message: error.message } };
    throw error;
  }
}

export default async function runTask(task: Task): Promise<TaskResult<unknown>> {
  return { ...(await settleTask(task)), heapBytes: getHeapStatistics().total_heap_size };
}
