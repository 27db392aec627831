import contentDisposition from 'content-disposition';
import type { Response } from 'express';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export interface Download {
  fileName: string;
  mimeType: string;
  content: Readable;
}

/** Streams `content` as an attachment. Unlike Nest's StreamableFile, it closes `content` if the client disconnects. */
export async function sendDownload(response: Response, download: Download): Promise<void> {
  const { fileName, mimeType, content } = download;
  const asciiFileName = fileName.replace(/[^\x20-\x7e]/g, '_');
  response.setHeader('Content-Type', mimeType);
  response.setHeader(
    'Content-Disposition',
    contentDisposition(fileName, { fallback: asciiFileName }),
  );
  try {
    await pipeline(content, response);
  } catch (error) {
    const isCancelled = (error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isCancelled) throw error;
  }
}
