import type { PdfViewProps } from '@toeboard/mobile';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getAspectRatio, PdfPage } from './PdfPage';
import './pdf-view.css';
import { useZoomAnchor } from './useZoomAnchor';

/** The width of a page at zoom 1 in a wide window. */
const MAX_FIT_WIDTH = 900;

interface LoadedPdf {
  uri: string;
  pdf: PDFDocumentProxy;
  firstPageAspectRatio: number;
}

/** Probes the viewport's centre, shifted near both ends so that a short first or last page counts. */
function getVisiblePageNumber(scroller: HTMLElement): number {
  const { children, scrollTop, scrollHeight, clientHeight } = scroller;
  const halfHeight = clientHeight / 2;
  const scrollBottom = scrollHeight - clientHeight - scrollTop;
  const probeY =
    scrollTop + Math.min(halfHeight, scrollTop) + Math.max(0, halfHeight - scrollBottom);
  const pages = [...children] as HTMLElement[];
  return Math.max(1, pages.filter((page) => page.offsetTop <= probeY).length);
}

export function PdfView({ uri, zoom, style, onPage, onError }: PdfViewProps): ReactElement {
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const [loaded, setLoaded] = useState<LoadedPdf>();
  const [fitWidth, setFitWidth] = useState(0);
  const reportPage = useEffectEvent(onPage);
  const reportError = useEffectEvent(onError);
  const width = Math.floor(Math.min(fitWidth, MAX_FIT_WIDTH) * zoom);
  useZoomAnchor(scroller, width, 0);

  useEffect(() => {
    const controller = new AbortController();
    import('./open-pdf')
      .then(async ({ openPdf }) => {
        const pdf = await openPdf(uri, controller.signal);
        setLoaded({ uri, pdf, firstPageAspectRatio: getAspectRatio(await pdf.getPage(1)) });
        reportPage(1, pdf.numPages);
      })
      .catch(() => controller.signal.aborted || reportError());
    return () => controller.abort();
  }, [uri]);

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      // A covered screen has width 0. Ignoring that preserves its rendered pages.
      if (entry?.contentRect.width) setFitWidth(entry.contentRect.width);
    });
    if (scroller) observer.observe(scroller);
    return () => observer.disconnect();
  }, [scroller]);

  return (
    <View style={style}>
      <div
        ref={setScroller}
        role="group"
        aria-label="PDF pages"
        tabIndex={0}
        className="pdf-pages"
        onScroll={({ currentTarget }) => {
          if (loaded) onPage(getVisiblePageNumber(currentTarget), loaded.pdf.numPages);
        }}
      >
        {loaded?.uri === uri &&
          scroller &&
          width > 0 &&
          Array.from({ length: loaded.pdf.numPages }, (_, index) => (
            <PdfPage
              key={index}
              pdf={loaded.pdf}
              pageNumber={index + 1}
              width={width}
              defaultAspectRatio={loaded.firstPageAspectRatio}
              scroller={scroller}
              onError={onError}
            />
          ))}
      </div>
    </View>
  );
}
