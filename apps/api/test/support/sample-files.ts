import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

/** Builds a PDF with one page for each text. A text's first line is the page's heading. */
export function buildPdf(...pageTexts: string[]): Promise<Buffer> {
  const document = new PDFDocument({ size: 'A4', autoFirstPage: false });
  for (const pageText of pageTexts) {
    const [heading = '', ...lines] = pageText.split('\n');
    document.addPage().font('Helvetica-Bold').fontSize(26).text(heading).moveDown();
    document.font('Helvetica').fontSize(15).text(lines.join('\n'), { paragraphGap: 10 });
  }
  document.end();
  return buffer(document);
}

export function buildJpeg({
  width = 320,
  height = 240,
  color = 'steelblue',
} = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}
