import { createCanvas } from '@napi-rs/canvas';
import jsQR from 'jsqr';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** 144 dpi. */
const RENDER_SCALE = 2;
/** The regions of a page, in points, that each contain one card. jsQR decodes one code per image. */
const CARD_REGIONS = [74, 247, 420, 593].flatMap((top) =>
  [25, 297].map((left) => ({ left, top, width: 272, height: 173 })),
);

/** Rasterizes a card sheet, and returns the text of the QR codes on each page. */
export async function decodeCardSheet(content: Buffer): Promise<string[][]> {
  const pdf = await getDocument({ data: new Uint8Array(content), verbosity: VerbosityLevel.ERRORS })
    .promise;
  const codesByPage: string[][] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
    await page.render({ canvas, viewport }).promise;
    const codes = CARD_REGIONS.flatMap(({ left, top, width, height }) => {
      const image = canvas
        .getContext('2d')
        .getImageData(
          left * RENDER_SCALE,
          top * RENDER_SCALE,
          width * RENDER_SCALE,
          height * RENDER_SCALE,
        );
      return jsQR(image.data, image.width, image.height)?.data ?? [];
    });
    codesByPage.push(codes);
  }
  await pdf.destroy();
  return codesByPage;
}
