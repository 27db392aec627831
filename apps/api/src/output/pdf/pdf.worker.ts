import pdfmake from 'pdfmake';
import { resolveFonts } from './fonts';
import { buildDefinition, TABLE_LAYOUTS } from './layout';
import type { PdfDocument } from './pdf-document';

const fonts = resolveFonts();
const fontPaths = Object.values(fonts).flatMap((family) => Object.values(family));

pdfmake.setFonts(fonts);
pdfmake.setTableLayouts(TABLE_LAYOUTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((filePath) => fontPaths.includes(filePath));

export default function renderPdf(document: PdfDocument): Promise<Buffer> {
  return pdfmake.createPdf(buildDefinition(document)).getBuffer();
}
