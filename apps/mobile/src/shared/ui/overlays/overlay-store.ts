import { createContext, use, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { Tone } from '../../theme';

/** The app itself, under every sheet. */
export const ROOT_LAYER = 'root';

/** The layer id of the nearest enclosing sheet. */
export const LayerContext = createContext(ROOT_LAYER);

/** True inside a sheet whose modal has not been presented yet. */
export const SheetOpeningContext = createContext(false);

export interface Toast {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

interface Overlays {
  /** From the bottom up. iOS shows a modal only from inside the topmost one. */
  sheets: { id: string; isClosing: boolean }[];
  /** Sheets opened by a call, each drawn inside the layer that was on top at the time. */
  dialogs: { layer: string; node: ReactNode }[];
  toast: Toast | null;
  /** The height that a TopOverlay occupies, or 0. A toast at the top is offset by it. */
  topOverlayHeight: number;
}

type OverlayStore = StoreApi<Overlays>;

export function createOverlayStore(): OverlayStore {
  return createStore<Overlays>(() => ({
    sheets: [],
    dialogs: [],
    toast: null,
    topOverlayHeight: 0,
  }));
}

export const OverlayContext = createContext(createOverlayStore());

export function useOverlayStore(): OverlayStore {
  return use(OverlayContext);
}

export function isAnyClosing({ sheets }: Overlays): boolean {
  return sheets.some((sheet) => sheet.isClosing);
}

export function topLayer({ sheets }: Overlays): string {
  return sheets.filter((sheet) => !sheet.isClosing).at(-1)?.id ?? ROOT_LAYER;
}

/** iOS drops a modal or a system picker that opens while another is on its way out. */
export async function sheetsHidden(store: OverlayStore): Promise<void> {
  // A sheet that was told to close in this same event has not rendered yet.
  await new Promise((resolve) => setTimeout(resolve));
  if (!isAnyClosing(store.getState())) return;
  await new Promise<void>((resolve) => {
    const stop = store.subscribe((state) => {
      if (isAnyClosing(state)) return;
      stop();
      resolve();
    });
  });
}
