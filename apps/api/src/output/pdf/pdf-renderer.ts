import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import path from 'node:path';
import { Tinypool } from 'tinypool';
import { WORKERS_DIRECTORY } from '../../paths';
import type { PdfDocument } from './pdf-document';

const IDLE_TIMEOUT_MS = 30_000;

/**
 * Renders PDFs in child processes that start on first use and exit when idle. Layout is synchronous,
 * and the server itself never loads pdfmake or its fonts.
 */
@Injectable()
export class PdfRenderer implements OnApplicationShutdown {
  private readonly logger = new Logger(PdfRenderer.name);
  private readonly pool = new Tinypool({
    filename: path.join(WORKERS_DIRECTORY, 'pdf.js'),
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  constructor() {
    // Emitted when a process dies outside a task. Unhandled, it would end the server.
    this.pool.on('error', (error) => this.logger.error(error));
  }

  async renderPdf(document: PdfDocument): Promise<Buffer> {
    const bytes: Uint8Array = await this.pool.run(document);
    return Buffer.from(bytes);
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
