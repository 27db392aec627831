import type { Device } from '../device';

/** Named locks that hold within one running copy of the app. */
export function createLocalLocks(): Device['runExclusive'] {
  const lastInLine = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const start = (): ReturnType<typeof work> => work();
    const result = (lastInLine.get(name) ?? Promise.resolve()).then(start, start);
    lastInLine.set(name, result);
    return result.finally(() => {
      if (lastInLine.get(name) === result) lastInLine.delete(name);
    });
  };
}
