import type { InfiniteData } from '@tanstack/react-query';

/** An answer, with the time when it was asked for: it holds every write acknowledged before then. */
export interface Copy<Value = unknown> {
  value: Value;
  fetchedAt: number;
}

export type Pages<Body = unknown> = InfiniteData<Copy<Body>, string | null>;

/** What one query holds. */
export type Held = Copy | Pages;

/** Where copies outlive the process. No method rejects: a copy can always be fetched again. */
export interface CopyStore {
  load(address: string): Promise<Held | undefined>;
  save(address: string, held: Held): void;
  remove(matches: (address: string) => boolean): Promise<void>;
}

export function fetchedAtOf(held: Held | undefined): number {
  return (held && 'pages' in held ? held.pages[0] : held)?.fetchedAt ?? 0;
}
