import { Injectable } from '@nestjs/common';
import type { Request, Response } from 'express';
import type { Grant } from '../access/grant';
import { ApiError } from '../common/errors';
import { sendDownload } from '../http/send-download';
import { FileStore, type ByteRange } from './file-store';
import { FileService } from './file.service';

/** Returns the requested range. Malformed and multi-part ranges are ignored, as RFC 9110 permits. */
function parseRange(request: Request, response: Response, size: number): ByteRange | undefined {
  const ranges = request.range(size, { combine: true });
  if (ranges === -1) {
    response.setHeader('Content-Range', `bytes */${size}`);
    throw new ApiError(416, 'invalid_range', `Range is outside the file's ${size} bytes`);
  }
  const isSingleRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  return isSingleRange ? ranges[0] : undefined;
}

@Injectable()
export class DownloadService {
  constructor(
    private readonly fileService: FileService,
    private readonly store: FileStore,
  ) {}

  async sendFile(grant: Grant, fileKey: string, response: Response): Promise<void> {
    const file = await this.fileService.getVisibleFile(grant, fileKey);
    const range = parseRange(response.req, response, file.sizeBytes);
    const content = await this.store.openStream(file.storageKey, range);

    response.setHeader('Accept-Ranges', 'bytes');
    response.setHeader('ETag', `"${file.sha256}"`);
    response.setHeader('Content-Length', range ? range.end - range.start + 1 : file.sizeBytes);
    if (range) {
      response.status(206);
      response.setHeader('Content-Range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
    }
    await sendDownload(response, { ...file, content });
  }
}
