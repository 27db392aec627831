export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  /** Returns the unsubscribe function. */
  subscribe = (listener: (event: Event) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit = (event: Event) => [...this.listeners].forEach((listener) => listener(event));
}
