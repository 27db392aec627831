// The entry of a child process. The server must not import it, or it would load pdf.js and sharp.
import { FILE_TYPES } from '@toeboard/contracts';
import sharp from 'sharp';
import type { ExtractedContent, ExtractionResult, ExtractionTask } from './extraction-task';
import { openPdf, readPages, renderFirstPage } from './pdf-content';

/** Three times the size of a list row's picture. */
const THUMBNAIL_SIZE = 144;

// The cache would keep deleted temporary files open.
sharp.cache(false);

async function createThumbnail(image: string | Buffer, position: string): Promise<string> {
  const thumbnail = await sharp(image, { autoOrient: true })
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { position })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return thumbnail.toString('base64');
}

async function extractPdf({ filePath, textTimeoutMs }: ExtractionTask): Promise<ExtractedContent> {
  const deadline = performance.now() + textTimeoutMs;
  const loadingTask = await openPdf(filePath);
  try {
    const pdf = await loadingTask.promise;
    const firstPage = await renderFirstPage(pdf, THUMBNAIL_SIZE * 3);
    return {
      thumbnailBase64: await createThumbnail(firstPage, 'top'),
      pages: await readPages(pdf, deadline),
    };
  } finally {
    await loadingTask.destroy();
  }
}

export default async function extractContent(task: ExtractionTask): Promise<ExtractionResult> {
  try {
    if (task.mimeType === FILE_TYPES.pdf) return await extractPdf(task);
    return { thumbnailBase64: await createThumbnail(task.filePath, 'centre'), pages: [] };
  } catch (error) {
    // The file is damaged, password-protected or in a format that sharp cannot decode.
    return { failure: String(error) };
  }
}
