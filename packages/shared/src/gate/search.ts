import type { GateCheck, Roster, RosterCompany, RosterWorker } from '@toeboard/contracts';
import { searchKey } from '../text';

export interface RosterEntry {
  worker: RosterWorker;
  company: RosterCompany;
}

/** A linear scan, which for one lookup costs less than building an index. */
export function findRosterEntry(
  roster: Roster,
  predicate: (worker: RosterWorker) => boolean,
): RosterEntry | undefined {
  for (const company of roster.companies) {
    const worker = company.workers.find(predicate);
    if (worker) return { worker, company };
  }
  return undefined;
}

/** Indexes `roster` once. The returned function finds, in name order, the workers whose name and company contain every word of `query`. */
export function createRosterSearch(roster: Roster): (query: string) => RosterEntry[] {
  const entries = roster.companies
    .flatMap((company) => {
      const companyKey = searchKey(company.name);
      return company.workers.map((worker) => ({
        worker,
        company,
        searchText: `${searchKey(worker.name)}\n${companyKey}`,
      }));
    })
    // Not localeCompare: on Hermes, each call of it crosses into the platform's collator.
    .sort((a, b) => (a.searchText < b.searchText ? -1 : 1));

  return (query) => {
    const words = searchKey(query).split(' ');
    return entries.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
  };
}

/** The text that a search of the gate log matches. */
export function getCheckSearchText({
  workerName,
  companyName,
}: Pick<GateCheck, 'workerName' | 'companyName'>): string {
  return searchKey([workerName, companyName].join(' '));
}
