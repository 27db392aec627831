import type { BrowserContext } from '@playwright/test';

/**
 * Makes `Date` run on from `startTime` in every page of `context`. `context.clock` would also replace
 * timers and animation frames, and would catch the errors that their callbacks throw.
 */
export async function shiftBrowserDate(context: BrowserContext, startTime: Date): Promise<void> {
  await context.addInitScript((offsetMs) => {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + offsetMs;
    globalThis.Date = new Proxy(Date, {
      construct: (target, args, newTarget) =>
        Reflect.construct(target, args.length > 0 ? args : [Date.now()], newTarget),
    });
  }, startTime.getTime() - Date.now());
}
