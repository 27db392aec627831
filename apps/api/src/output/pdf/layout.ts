import { LOGO } from '@toeboard/shared';
import type {
  Content,
  CustomTableLayout,
  StyleDictionary,
  TDocumentDefinitions,
} from 'pdfmake/interfaces';
import { PRINT_COLORS } from '../colors';
import { applyFontFallback } from './fonts';
import type { PdfDocument } from './pdf-document';

const SIDE_MARGIN = 40;

const STYLES: StyleDictionary = {
  title: { font: 'Sora', fontSize: 22, lineHeight: 1, margin: [0, 3, 0, 3] },
  subtitle: { fontSize: 10, color: PRINT_COLORS.muted, marginBottom: 16 },
  heading: { font: 'Sora', fontSize: 12, margin: [0, 15, 0, 6] },
  tableTitle: { font: 'Sora', fontSize: 12, marginTop: 10 },
  calloutTitle: { font: 'Sora', fontSize: 13, marginBottom: 2 },
  overline: { fontSize: 7, bold: true, characterSpacing: 0.4, color: PRINT_COLORS.muted },
  caption: { fontSize: 8, color: PRINT_COLORS.muted },
  figure: { font: 'Mono', fontSize: 18, lineHeight: 1 },
  mono: { font: 'Mono', fontSize: 8 },
};

export const TABLE_LAYOUTS: Record<string, CustomTableLayout> = {
  rows: {
    // The first two lines would be above and below the table's title.
    hLineWidth: (lineIndex) => (lineIndex < 2 ? 0 : 0.5),
    hLineColor: (lineIndex) => (lineIndex === 2 ? PRINT_COLORS.text : PRINT_COLORS.hairline),
    vLineWidth: () => 0,
    paddingLeft: () => 0,
    paddingRight: () => 8,
    paddingTop: () => 5,
    paddingBottom: () => 3,
  },
  panel: {
    hLineWidth: () => 0,
    vLineWidth: () => 0,
    paddingLeft: () => 12,
    paddingRight: () => 12,
    paddingTop: () => 10,
    paddingBottom: () => 9,
  },
};

const LOGO_SVG = `<svg viewBox="0 0 ${LOGO.side} ${LOGO.side}">
  <rect width="${LOGO.side}" height="${LOGO.side}" rx="${LOGO.cornerRadius}" fill="${PRINT_COLORS.accent}"/>
  <path d="${LOGO.frame}" stroke="${PRINT_COLORS.text}" stroke-width="${LOGO.frameWidth}" stroke-linecap="round"/>
  <path d="${LOGO.board}" fill="${PRINT_COLORS.text}"/>
</svg>`;

function buildPageHeader({ organizationName }: PdfDocument): Content {
  return {
    margin: [SIDE_MARGIN, 28, SIDE_MARGIN, 0],
    columnGap: 6,
    columns: [
      { text: organizationName, font: 'Sora', fontSize: 10, marginTop: 3 },
      { svg: LOGO_SVG, width: 18 },
      { text: 'Toeboard', font: 'Sora', fontSize: 10, marginTop: 3, width: 'auto' },
    ],
  };
}

function buildPageFooter({ title }: PdfDocument, pageNumber: number, pageCount: number): Content {
  return {
    margin: [SIDE_MARGIN, 14, SIDE_MARGIN, 0],
    style: 'caption',
    columnGap: 12,
    columns: [title, { text: `Page ${pageNumber} of ${pageCount}`, width: 'auto', noWrap: true }],
  };
}

/** Puts `document` on branded A4 pages. */
export function buildDefinition(document: PdfDocument): TDocumentDefinitions {
  return {
    info: { title: document.title, author: document.organizationName, creator: 'Toeboard' },
    language: 'en',
    pageSize: 'A4',
    pageOrientation: document.orientation,
    pageMargins: [SIDE_MARGIN, 72, SIDE_MARGIN, 52],
    defaultStyle: { font: 'Inter', fontSize: 9, lineHeight: 1.15, color: PRINT_COLORS.text },
    styles: STYLES,
    header: () => applyFontFallback(buildPageHeader(document)),
    footer: (pageNumber, pageCount) =>
      applyFontFallback(buildPageFooter(document, pageNumber, pageCount)),
    content: applyFontFallback(document.content),
  };
}
