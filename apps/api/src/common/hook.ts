type HookHandler<Arguments extends unknown[]> = (...args: Arguments) => Promise<unknown>;

/** An extension point: other features react to an event without its owner importing them. */
export class Hook<Arguments extends unknown[]> {
  private readonly handlers: HookHandler<Arguments>[] = [];

  addHandler(handler: HookHandler<Arguments>): void {
    this.handlers.push(handler);
  }

  /** Runs the handlers sequentially. A rejection propagates to the caller. */
  async runHandlers(...args: Arguments): Promise<void> {
    for (const handler of this.handlers) await handler(...args);
  }
}
