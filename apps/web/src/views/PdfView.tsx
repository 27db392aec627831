import type { PdfViewProps } from '@toeboard/mobile';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { PdfPage, shapeOf } from './PdfPage';
import './pdf-view.css';

/** The reading line moves down the window with the scroll, so the first and last page each get a turn. */
function pageInView({ children, scrollTop, scrollHeight, clientHeight }: HTMLElement): number {
  const line = scrollTop + (clientHeight * scrollTop) / Math.max(1, scrollHeight - clientHeight);
  const pages = [...children] as HTMLElement[];
  return Math.max(1, pages.filter((page) => page.offsetTop <= line).length);
}

export function PdfView({ uri, zoom, style, onPage, onError }: PdfViewProps): ReactElement {
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const [opened, setOpened] = useState<{ uri: string; pdf: PDFDocumentProxy; shape: number }>();
  const [fitWidth, setFitWidth] = useState(0);
  const place = useRef({ across: 0.5, down: 0 });
  const reportPage = useEffectEvent(onPage);
  const reportError = useEffectEvent(onError);
  const width = Math.floor(fitWidth * zoom);

  useEffect(() => {
    const closed = new AbortController();
    import('./open-pdf')
      .then(async ({ openPdf }) => {
        const pdf = await openPdf(uri, closed.signal);
        setOpened({ uri, pdf, shape: shapeOf(await pdf.getPage(1)) });
        reportPage(1, pdf.numPages);
      })
      .catch(() => closed.signal.aborted || reportError());
    return () => closed.abort();
  }, [uri]);

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      // A screen under another one has no width, and keeps its pages.
      if (entry?.contentRect.width) setFitWidth(entry.contentRect.width);
    });
    if (scroller) observer.observe(scroller);
    return () => observer.disconnect();
  }, [scroller]);

  // Zooming keeps the reader's place.
  useLayoutEffect(() => {
    scroller?.scrollTo(
      place.current.across * scroller.scrollWidth - scroller.clientWidth / 2,
      place.current.down * scroller.scrollHeight,
    );
  }, [scroller, width]);

  function noteScroll(element: HTMLElement): void {
    place.current = {
      across: (element.scrollLeft + element.clientWidth / 2) / element.scrollWidth,
      down: element.scrollTop / element.scrollHeight,
    };
    if (opened) onPage(pageInView(element), opened.pdf.numPages);
  }

  return (
    <View style={style}>
      <div
        ref={setScroller}
        role="group"
        aria-label="PDF pages"
        tabIndex={0}
        className="pdf-pages"
        onScroll={(event) => noteScroll(event.currentTarget)}
      >
        {opened?.uri === uri &&
          scroller &&
          width > 0 &&
          Array.from({ length: opened.pdf.numPages }, (_, index) => (
            <PdfPage
              key={index}
              pdf={opened.pdf}
              number={index + 1}
              width={width}
              usualShape={opened.shape}
              scroller={scroller}
              onError={onError}
            />
          ))}
      </div>
    </View>
  );
}
