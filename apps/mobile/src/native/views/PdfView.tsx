import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { MAX_ZOOM, MIN_ZOOM, type PdfViewProps } from '../../shared/device';

const FIT_WIDTH = 0;

/** A pinch is not written back to `scale`: on Android every prop change reloads the document. */
export function PdfView({ uri, zoom, style, onPage, onError }: PdfViewProps): ReactNode {
  const currentPageNumber = useRef(1);
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      scale={zoom}
      minScale={MIN_ZOOM}
      maxScale={MAX_ZOOM}
      // PdfPages shows the spinner.
      renderActivityIndicator={() => <></>}
      onLoadComplete={(pageCount) => onPage(currentPageNumber.current, pageCount)}
      onPageChanged={(pageNumber, pageCount) => {
        currentPageNumber.current = pageNumber;
        onPage(pageNumber, pageCount);
      }}
      onError={() => onError()}
      style={[styles.pdf, style]}
    />
  );
}

const styles = StyleSheet.create({ pdf: { backgroundColor: 'transparent' } });
