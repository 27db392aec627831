import {
  getDocument,
  GlobalWorkerOptions,
  version,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Filled by scripts/copy-pdfjs.mts. */
const FOLDER = `${location.origin}/pdfjs/${version}`;

GlobalWorkerOptions.workerSrc = `${FOLDER}/pdf.worker.min.mjs`;

/** A PDF's scripts never run: that takes pdf.js's sandbox, which is not shipped. */
export async function openPdf(uri: string, closed: AbortSignal): Promise<PDFDocumentProxy> {
  const response = await fetch(uri);
  const data = await response.arrayBuffer();
  closed.throwIfAborted();
  const loading = getDocument({
    data,
    isEvalSupported: false,
    cMapUrl: `${FOLDER}/cmaps/`,
    iccUrl: `${FOLDER}/iccs/`,
    standardFontDataUrl: `${FOLDER}/standard_fonts/`,
    wasmUrl: `${FOLDER}/wasm/`,
  });
  closed.addEventListener('abort', () => void loading.destroy());
  return loading.promise;
}
