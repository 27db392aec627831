import { useEffect, useLayoutEffect, useRef } from 'react';

/**
 * Preserves the scroll position, as a fraction of the content, when `contentScale` changes.
 * `anchorY` is the fixed point's position in the viewport: 0 is the top edge and 0.5 the centre.
 */
export function useZoomAnchor(
  scroller: HTMLElement | null,
  contentScale: number,
  anchorY: number,
): void {
  const position = useRef({ x: 0.5, y: anchorY });

  useEffect(() => {
    if (!scroller) return;
    const savePosition = (): void => {
      position.current = {
        x: (scroller.scrollLeft + scroller.clientWidth / 2) / scroller.scrollWidth,
        y: (scroller.scrollTop + scroller.clientHeight * anchorY) / scroller.scrollHeight,
      };
    };
    scroller.addEventListener('scroll', savePosition);
    return () => scroller.removeEventListener('scroll', savePosition);
  }, [scroller, anchorY]);

  useLayoutEffect(() => {
    scroller?.scrollTo(
      position.current.x * scroller.scrollWidth - scroller.clientWidth / 2,
      position.current.y * scroller.scrollHeight - scroller.clientHeight * anchorY,
    );
  }, [scroller, contentScale, anchorY]);
}
