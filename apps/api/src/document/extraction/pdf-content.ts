import { createCanvas } from '@napi-rs/canvas';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentLoadingTask,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { splitWords } from '../page-text';
import type { ExtractedPage } from './extraction-task';

const MAX_PAGE_COUNT = 500;
const MAX_PAGE_TEXT_LENGTH = 10_000;
/** Admits an A4 page scanned at 600 dpi. */
const MAX_IMAGE_PIXELS = 40_000_000;

const PDFJS_DIRECTORY = path.dirname(createRequire(__filename).resolve('pdfjs-dist/package.json'));

export async function openPdf(filePath: string): Promise<PDFDocumentLoadingTask> {
  return getDocument({
    data: new Uint8Array(await readFile(filePath)),
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
    isEvalSupported: false,
    maxImageSize: MAX_IMAGE_PIXELS,
    verbosity: VerbosityLevel.ERRORS,
  });
}

/** Renders page 1 as a PNG whose longer side is `sizePixels`. */
export async function renderFirstPage(pdf: PDFDocumentProxy, sizePixels: number): Promise<Buffer> {
  const page = await pdf.getPage(1);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: sizePixels / Math.max(width, height) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  // pdf.js supports this canvas in Node, but its types name only the DOM one.
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  // The asynchronous `encode` does not keep `canvas` from being garbage-collected while it runs.
  return canvas.encodeSync('png');
}

async function readPageText(pdf: PDFDocumentProxy, pageNumber: number): Promise<string> {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  page.cleanup();
  const text = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''));
  // PostgreSQL rejects NUL and unpaired surrogates.
  const whitespaceOrInvalid = /[\s\p{Cc}\p{Cs}]+/gu;
  return text
    .join('')
    .normalize()
    .slice(0, MAX_PAGE_TEXT_LENGTH)
    .replace(whitespaceOrInvalid, ' ')
    .trim();
}

/** Reads the pages that have text, until `performance.now()` passes `deadline`. */
export async function readPages(pdf: PDFDocumentProxy, deadline: number): Promise<ExtractedPage[]> {
  const pages: ExtractedPage[] = [];
  const pageCount = Math.min(pdf.numPages, MAX_PAGE_COUNT);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const text = await readPageText(pdf, pageNumber);
    if (text) pages.push({ pageNumber, text, words: splitWords(text).join(' ') });
    if (performance.now() > deadline) break;
  }
  return pages;
}
