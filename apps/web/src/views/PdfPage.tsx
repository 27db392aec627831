import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { memo, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

/** Safari on iOS draws nothing on a canvas of more than 16 million pixels. */
const MOST_PIXELS = 12_000_000;

interface Props {
  pdf: PDFDocumentProxy;
  number: number;
  width: number;
  /** Width over height, assumed until the page itself is read. */
  usualShape: number;
  scroller: HTMLElement;
  onError(): void;
}

export function shapeOf(page: PDFPageProxy): number {
  const { width, height } = page.getViewport({ scale: 1 });
  return width / height;
}

async function draw(page: PDFPageProxy, width: number, signal: AbortSignal): Promise<HTMLElement> {
  signal.throwIfAborted();
  const pixelsWide = Math.min(width * devicePixelRatio, Math.sqrt(MOST_PIXELS * shapeOf(page)));
  const viewport = page.getViewport({ scale: pixelsWide / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  const drawing = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => drawing.cancel());
  await drawing.promise;
  signal.throwIfAborted();
  return canvas;
}

/** Holds a canvas only while it is near the window, so a long PDF takes no more memory than a short one. */
export const PdfPage = memo(function PdfPage(props: Props): ReactElement {
  const { pdf, number, width, usualShape, scroller } = props;
  const sheet = useRef<HTMLDivElement>(null);
  const [shape, setShape] = useState(usualShape);
  const [isNear, setNear] = useState(false);
  const reportError = useEffectEvent(props.onError);

  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => entries.forEach((entry) => setNear(entry.isIntersecting)),
      { root: scroller, rootMargin: '100%' },
    );
    if (sheet.current) observer.observe(sheet.current);
    return () => observer.disconnect();
  }, [scroller]);

  useEffect(() => {
    if (!isNear) return sheet.current?.replaceChildren();
    const stale = new AbortController();
    pdf
      .getPage(number)
      .then(async (page) => {
        setShape(shapeOf(page));
        // The last drawing stays, stretched, until this one is ready.
        const canvas = await draw(page, width, stale.signal);
        sheet.current?.replaceChildren(canvas);
        page.cleanup();
      })
      .catch(() => stale.signal.aborted || reportError());
    return () => stale.abort();
  }, [pdf, number, width, isNear]);

  return (
    <div
      ref={sheet}
      role="img"
      aria-label={`Page ${number} of ${pdf.numPages}`}
      className="pdf-page"
      style={{ width, height: width / shape }}
    />
  );
});
