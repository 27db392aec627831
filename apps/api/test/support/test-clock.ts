/** Fixed, so that no result depends on the date or the time of day of the run. */
export const START_TIME = '2027-01-07T09:00:00Z';

/** A clock that runs at real speed from a settable time. Its minutes elapse only on request. */
export class TestClock {
  private readonly initialOffsetMs: number;
  private offsetMs: number;
  private readonly listeners = new Set<() => Promise<void>>();

  constructor(startTime?: string) {
    this.initialOffsetMs = startTime ? Date.parse(startTime) - Date.now() : 0;
    this.offsetMs = this.initialOffsetMs;
  }

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  advanceTime({ days = 0, hours = 0, minutes = 0 }): void {
    this.offsetMs += ((days * 24 + hours) * 60 + minutes) * 60_000;
  }

  /** Undoes `setTime` and `advanceTime`. */
  resetTime(): void {
    this.offsetMs = this.initialOffsetMs;
  }

  subscribeToMinutes(listener: () => Promise<void>): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async emitMinute(): Promise<void> {
    await Promise.all([...this.listeners].map((listener) => listener()));
  }
}
