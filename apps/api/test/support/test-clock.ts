/** A clock that runs at real speed from a settable time. Its minutes elapse only on request. */
export class TestClock {
  private offsetMs = 0;
  private readonly listeners = new Set<() => Promise<void>>();

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  advanceTime({ days = 0, hours = 0, minutes = 0 }): void {
    this.offsetMs += ((days * 24 + hours) * 60 + minutes) * 60_000;
  }

  resetTime(): void {
    this.offsetMs = 0;
  }

  subscribeToMinutes(listener: () => Promise<void>): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async emitMinute(): Promise<void> {
    await Promise.all([...this.listeners].map((listener) => listener()));
  }
}
