import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ROOT_LAYER, topLayer, useOverlayStore } from './overlay-store';
import { ToastTimer } from './ToastTimer';
import { ToastView } from './ToastView';

/** Draws the dialogs and the toast that belong to one layer: the app, or an open sheet. */
export function OverlayOutlet({ layer = ROOT_LAYER }: { layer?: string }): ReactNode {
  const overlays = useStore(useOverlayStore());
  return (
    <>
      {overlays.dialogs.filter((dialog) => dialog.layer === layer).map(({ node }) => node)}
      {overlays.toast && layer === ROOT_LAYER && <ToastTimer toast={overlays.toast} />}
      {overlays.toast && topLayer(overlays) === layer && (
        <ToastView toast={overlays.toast} isOverSheet={layer !== ROOT_LAYER} />
      )}
    </>
  );
}
