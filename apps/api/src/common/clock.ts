import { millisecondsInMinute } from 'date-fns/constants';

/** The server's only source of time. It is an injection token, so that tests can control it. */
export abstract class Clock {
  abstract now(): Date;
  /** Calls `listener` once a minute, until the returned function is called. */
  abstract subscribeToMinutes(listener: () => Promise<void>): () => void;
}

export class SystemClock implements Clock {
  now(): Date {
    return new Date();
  }

  subscribeToMinutes(listener: () => Promise<void>): () => void {
    const interval = setInterval(listener, millisecondsInMinute);
    return () => clearInterval(interval);
  }
}
