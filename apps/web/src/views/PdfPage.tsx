import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { memo, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

/** Safari on iOS draws nothing on a canvas of more than 16 million pixels. */
const MAX_CANVAS_PIXELS = 12_000_000;

interface Props {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  width: number;
  /** Width over height, assumed until the page itself is read. */
  defaultAspectRatio: number;
  scroller: HTMLElement;
  onError(): void;
}

export function getAspectRatio(page: PDFPageProxy): number {
  const { width, height } = page.getViewport({ scale: 1 });
  return width / height;
}

async function renderPage(
  page: PDFPageProxy,
  width: number,
  signal: AbortSignal,
): Promise<HTMLElement> {
  signal.throwIfAborted();
  const widthPx = Math.min(
    width * devicePixelRatio,
    Math.sqrt(MAX_CANVAS_PIXELS * getAspectRatio(page)),
  );
  const viewport = page.getViewport({ scale: widthPx / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  const renderTask = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => renderTask.cancel());
  await renderTask.promise;
  signal.throwIfAborted();
  return canvas;
}

/** Holds a canvas only while it is near the window, so a long PDF takes no more memory than a short one. */
export const PdfPage = memo(function PdfPage(props: Props): ReactElement {
  const { pdf, pageNumber, width, defaultAspectRatio, scroller } = props;
  const container = useRef<HTMLDivElement>(null);
  const [aspectRatio, setAspectRatio] = useState(defaultAspectRatio);
  const [isNear, setNear] = useState(false);
  const reportError = useEffectEvent(props.onError);

  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => entries.forEach((entry) => setNear(entry.isIntersecting)),
      { root: scroller, rootMargin: '100%' },
    );
    if (container.current) observer.observe(container.current);
    return () => observer.disconnect();
  }, [scroller]);

  useEffect(() => {
    if (!isNear) return container.current?.replaceChildren();
    const controller = new AbortController();
    pdf
      .getPage(pageNumber)
      .then(async (page) => {
        setAspectRatio(getAspectRatio(page));
        // The previous canvas stays, scaled by CSS, until this one is rendered.
        const canvas = await renderPage(page, width, controller.signal);
        container.current?.replaceChildren(canvas);
        page.cleanup();
      })
      .catch(() => controller.signal.aborted || reportError());
    return () => controller.abort();
  }, [pdf, pageNumber, width, isNear]);

  return (
    <div
      ref={container}
      role="img"
      aria-label={`Page ${pageNumber} of ${pdf.numPages}`}
      className="pdf-page"
      style={{ width, height: width / aspectRatio }}
    />
  );
});
