import { nameKey } from '@toeboard/shared';
import type { Executor } from '../../database/database';
import { decompressJson } from '../compressed-json';
import type { ImportContext } from '../import-context';
import type { ParsedCompany } from '../parsing/table-parser';
import type { ParsedSheet } from '../sheet.worker';
import { planCompany, type CompanyPlan } from './company-plan';
import { loadStoredCompanies } from './stored-companies';

/** Yields the plans of `sheet`, one batch at a time. A preview and a commit both iterate over it. */
export async function* planBatches(
  executor: Executor,
  context: ImportContext,
  sheet: ParsedSheet,
): AsyncGenerator<CompanyPlan[]> {
  const types = [...context.types, ...sheet.newTypes];
  const typeIdsByName = new Map(types.map(({ id, name }) => [name, id]));
  for (const batch of sheet.batches) {
    const companies = decompressJson<ParsedCompany[]>(batch);
    const nameKeys = companies.map(({ name }) => nameKey(name));
    const storedByKey = await loadStoredCompanies(executor, context, nameKeys);
    yield companies.map((company) =>
      planCompany(company, storedByKey.get(nameKey(company.name)), typeIdsByName),
    );
  }
}
