import type { ImportColumn, ImportField } from '@toeboard/contracts';
import { nameKey } from '@toeboard/shared';
import { splitWords } from './header-words';
import type { Table } from './table';

/** Can name a worker or a company's contact. */
const PERSON_HEADER = /^(?:full|first|given|fore)?name$/;

/** Whether the rows of some company have different values in `column`. */
function variesWithinCompany(table: Table, company: ImportColumn, column: ImportColumn): boolean {
  const valuesByCompany = new Map<string, string>();
  for (const { cells } of table.rows) {
    const companyKey = nameKey(cells[company.index] ?? '');
    const value = nameKey(cells[column.index] ?? '');
    if (!companyKey || !value) continue;
    if ((valuesByCompany.get(companyKey) ?? value) !== value) return true;
    valuesByCompany.set(companyKey, value);
  }
  return false;
}

/** Maps the `Name` and `Trade` of a training register, whose headers do not say that they are a worker's. */
export function assignWorkerColumns(columns: ImportColumn[], table: Table): void {
  const findColumn = (field: ImportField): ImportColumn | undefined =>
    columns.find((column) => column.field === field);

  const company = findColumn('companyName');
  const person = columns.find(
    ({ field, header }) => !field && PERSON_HEADER.test(splitWords(header).join('')),
  );
  const canNameWorkers = company && person && findColumn('expiresOn') && !findColumn('workerName');
  if (canNameWorkers && variesWithinCompany(table, company, person)) person.field = 'workerName';

  const worker = findColumn('workerName');
  const lastName = findColumn('workerLastName');
  if (lastName && !worker) lastName.field = null;

  const trade = findColumn('trade');
  if (!company || !worker || !trade || findColumn('workerTrade')) return;
  const followsWorker = nameKey(trade.header) === 'trade' && trade.index > worker.index;
  if (followsWorker || variesWithinCompany(table, company, trade)) trade.field = 'workerTrade';
}
