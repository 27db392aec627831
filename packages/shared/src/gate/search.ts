import type { GateCheck, Roster, RosterCompany, RosterWorker } from '@toeboard/contracts';
import { searchKey } from '../text';

export interface RosterEntry {
  worker: RosterWorker;
  company: RosterCompany;
}

type IndexedEntry = RosterEntry & { searchText: string };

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

function buildSearchIndex(roster: Roster): IndexedEntry[] {
  const entries = roster.companies.flatMap((company) => {
    const companyKey = searchKey(company.name);
    return company.workers.map((worker) => ({
      worker,
      company,
      searchText: `${searchKey(worker.name)}\n${companyKey}`,
    }));
  });
  // The keys are already normalized, so the much slower `localeCompare` would add little.
  return entries.sort((a, b) => (a.searchText < b.searchText ? -1 : 1));
}

/**
 * Returns a function that finds, in name order, the workers whose name and company contain every
 * word of `query`. It indexes `roster` on its first call, so that scanning never waits for that.
 */
export function createRosterSearch(roster: Roster): (query: string) => RosterEntry[] {
  let index: IndexedEntry[] | undefined;
  return (query) => {
    index ??= buildSearchIndex(roster);
    const words = searchKey(query).split(' ');
    return index.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
  };
}

/** The text that a search of the gate log matches. */
export function getCheckSearchText({
  workerName,
  companyName,
}: Pick<GateCheck, 'workerName' | 'companyName'>): string {
  return searchKey([workerName, companyName].join(' '));
}
