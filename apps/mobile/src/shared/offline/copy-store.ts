import type { CopyStore, Held } from '../api/copy';
import type { CacheStore } from '../device/storage';
import { decode, encode } from './copy-codec';

/** Raise it when a response changes so that an old copy would break a screen. */
const COPY_FORMAT = 1;

/** For one person in one organization. Past either, the copies fetched longest ago go. */
const BOUND = { characters: 40_000_000, copies: 2000 };

/** A key carries its copy's age and size, so the list of keys is an index that cannot drift. */
interface Slot {
  key: string;
  address: string;
  savedAt: number;
  size: number;
}

export interface DiskCopies extends CopyStore {
  /** Saves nothing more, so that a wipe stays a wipe. */
  close(): void;
}

/** One record for each query, read only when a screen asks for it, so a start reads little. */
export function openCopyStore(
  cache: CacheStore,
  folder: string,
  bound: typeof BOUND = BOUND,
): DiskCopies {
  const place = `${folder}/reads/`;
  const unsaved = new Map<string, Held>();
  let isClosed = false;
  let lastSavedAt = 0;
  let lastTurn: Promise<void> = Promise.resolve();
  let lastRemoval = lastTurn;

  /** Newest first. A slot of another format has no address. */
  async function slots(): Promise<Slot[]> {
    return (await cache.keys())
      .filter((key) => key.startsWith(place))
      .map((key) => {
        const [format, savedAt, size, ...rest] = key.slice(place.length).split(' ');
        const address = Number(format) === COPY_FORMAT ? rest.join(' ') : '';
        return { key, address, savedAt: Number(savedAt), size: Number(size) };
      })
      .sort((a, b) => b.savedAt - a.savedAt);
  }

  function inTurn(work: () => Promise<void>): Promise<void> {
    lastTurn = lastTurn.then(work).catch(() => undefined);
    return lastTurn;
  }

  async function write(address: string, held: Held): Promise<void> {
    const text = await encode(held);
    if (isClosed || !unsaved.has(address) || text.length > bound.characters) return;
    lastSavedAt = Math.max(Date.now(), lastSavedAt + 1);
    await cache.set(`${place}${COPY_FORMAT} ${lastSavedAt} ${text.length} ${address}`, text);
  }

  async function evict(): Promise<void> {
    const seen = new Set<string>();
    let characters = 0;
    for (const { key, address, size } of await slots()) {
      const isCurrent = address !== '' && !seen.has(address);
      if (isCurrent && seen.size < bound.copies && characters + size <= bound.characters) {
        characters += size;
      } else {
        await cache.remove(key);
      }
      if (isCurrent) seen.add(address);
    }
  }

  async function flush(): Promise<void> {
    if (unsaved.size === 0) return;
    // A new copy must outrank the old one, even if the clock was set back.
    lastSavedAt ||= (await slots())[0]?.savedAt ?? 0;
    for (const [address, held] of [...unsaved]) {
      await write(address, held).catch(() => undefined);
      if (unsaved.get(address) === held) unsaved.delete(address);
    }
    await evict();
  }

  return {
    async load(address) {
      try {
        await lastRemoval;
        if (unsaved.has(address)) return unsaved.get(address);
        const slot = (await slots()).find((candidate) => candidate.address === address);
        const text = slot && (await cache.get(slot.key));
        return text ? await decode(text) : undefined;
      } catch {
        return undefined;
      }
    },
    save(address, held) {
      // Each keystroke of a search is a query, and would push out copies that matter.
      if (/[?&]q=/.test(address)) return;
      unsaved.set(address, held);
      void inTurn(flush);
    },
    remove(matches) {
      for (const address of [...unsaved.keys()].filter(matches)) unsaved.delete(address);
      lastRemoval = inTurn(async () => {
        const going = (await slots()).filter(({ address }) => matches(address));
        await Promise.all(going.map(({ key }) => cache.remove(key)));
      });
      return lastRemoval;
    },
    close() {
      isClosed = true;
    },
  };
}
