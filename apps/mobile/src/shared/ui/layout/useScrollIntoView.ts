import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { HostInstance, ScrollView, View } from 'react-native';

/** Leaves room for a field's label above it and its error below it. */
const SCROLL_MARGIN = 32;

type Measurable = Pick<HostInstance, 'measureLayout'>;
type ScrollIntoView = (target: Measurable) => void;

/** Scrolls the enclosing ScrollBody until `target` is visible. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

interface Viewport {
  offset: number;
  height: number;
}

interface Bounds {
  top: number;
  bottom: number;
}

function measureBounds(target: Measurable, content: View): Promise<Bounds> {
  return new Promise((resolve) =>
    target.measureLayout(content, (_left, top, _width, height) =>
      resolve({ top: top - SCROLL_MARGIN, bottom: top + height + SCROLL_MARGIN }),
    ),
  );
}

/** Returns the nearest offset that shows `bounds`. If too tall, it shows the end, where errors are. */
function getNearestOffset({ top, bottom }: Bounds, { offset, height }: Viewport): number {
  return Math.max(0, bottom - height, Math.min(top, offset));
}

/** Calls within one tick are batched, and the topmost target wins. */
export function useScrollIntoView(
  scrollView: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
  viewport: RefObject<Viewport>,
): ScrollIntoView {
  const pendingBounds = useRef<Promise<Bounds>[]>([]);
  return useCallback(
    (target) => {
      if (!content.current) return;
      pendingBounds.current.push(measureBounds(target, content.current));
      queueMicrotask(async () => {
        const batch = await Promise.all(pendingBounds.current.splice(0));
        const [topmost] = batch.sort((a, b) => a.top - b.top);
        if (topmost)
          scrollView.current?.scrollTo({ y: getNearestOffset(topmost, viewport.current) });
      });
    },
    [scrollView, content, viewport],
  );
}
