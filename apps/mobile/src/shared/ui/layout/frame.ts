import { createContext } from 'react';

/** What the navigator tells a screen about its surroundings. */
export interface Frame {
  /** Absent on a tab, and wherever there is nothing to go back to. */
  goBack?(): void;
  /** The tab bar already keeps clear of the home bar. */
  hasTabBar: boolean;
  /** Names the browser's tab. */
  setTitle?(title: string): void;
}

export const FrameContext = createContext<Frame>({ hasTabBar: false });
