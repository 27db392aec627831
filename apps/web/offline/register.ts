import { TAKE_OVER } from './take-over';

const OPEN_TABS = 'toeboard-open-tabs';

/**
 * A new version deletes the old one's files, and a reload would lose what is being typed. So it
 * takes over only as a page starts, and only when that page is the one tab open.
 */
async function register(): Promise<void> {
  const { locks, serviceWorker } = navigator;
  const isAlone = await locks.request(OPEN_TABS, { ifAvailable: true }, (lock) => lock !== null);
  void locks.request(OPEN_TABS, { mode: 'shared' }, () => new Promise(() => undefined));

  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (waiting && isAlone) {
    const inUse = new AbortController();
    addEventListener('input', () => inUse.abort(), { once: true });
    serviceWorker.addEventListener('controllerchange', () => location.reload(), {
      signal: inUse.signal,
    });
    waiting.postMessage(TAKE_OVER);
  }
  await serviceWorker.register('/service-worker.js');
}

// Browsers offer service workers only over HTTPS and on localhost.
if ('serviceWorker' in navigator) {
  register().catch((error: unknown) => console.warn('Toeboard will not open offline.', error));
}
