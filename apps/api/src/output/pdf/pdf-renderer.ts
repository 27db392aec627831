import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { createWorkerPool } from '../../common/worker-pool';
import type { PdfDocument } from './pdf-document';

const IDLE_TIMEOUT_MS = 30_000;

/**
 * Renders PDFs in child processes that start on first use and exit when idle. Layout is synchronous,
 * and the server itself never loads pdfmake or its fonts.
 */
@Injectable()
export class PdfRenderer implements OnApplicationShutdown {
  private readonly pool = createWorkerPool('pdf', {
    runtime: 'child_process',
    serialization: 'advanced',
    maxThreads: 2,
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  async renderPdf(document: PdfDocument): Promise<Buffer> {
    const bytes: Uint8Array = await this.pool.run(document);
    return Buffer.from(bytes);
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
