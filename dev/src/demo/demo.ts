import type { ServerEndpoint, TestClock, TestUser } from '@toeboard/api/testing';
import type { CalendarDate, Portal, Subcontractor } from '@toeboard/contracts';
import { addDays, dateIn } from '@toeboard/shared';

export const DEMO_TIME_ZONE: string = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Read once, so that the demo's dates agree if it is seeded across midnight. */
const today = dateIn(DEMO_TIME_ZONE, new Date());

export interface DemoServer extends ServerEndpoint {
  clock: TestClock;
}

/** The organization that each feature's seed adds to. */
export interface Demo {
  server: DemoServer;
  /** Everyone is in `harbor`. Staff are in every portal; `seedInspections` adds the guests to `audit`. */
  users: Record<'admin' | 'manager' | 'member' | 'advisor' | 'client' | 'contact', TestUser>;
  portals: Record<'harbor' | 'depot' | 'audit', Portal>;
  /** The company of `contact`, on `harbor`. */
  apex: Subcontractor;
}

/** Returns the date `dayOffset` days from the real today. */
export function getRelativeDate(dayOffset: number): CalendarDate {
  return addDays(today, dayOffset);
}

/** Sets the server's clock to that long before the real time, so that the next writes are backdated. */
export function backdateClock({ clock }: DemoServer, { days = 0, hours = 0, minutes = 0 }): void {
  clock.resetTime();
  clock.advanceTime({ days: -days, hours: -hours, minutes: -minutes });
}
