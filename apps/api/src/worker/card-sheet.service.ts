import { Injectable } from '@nestjs/common';
import { FILE_TYPES, MAX_CARDS_PER_FILE, type CardSheetQuery } from '@toeboard/contracts';
import { and, eq, isNull } from 'drizzle-orm';
import { Readable } from 'node:stream';
import type { Grant } from '../access/grant';
import { matchWorkersThroughSubcontractor, WORKER_READER_ROLES } from '../access/worker.access';
import { ApiError, NotVisibleError } from '../common/errors';
import { Database } from '../database/database';
import { subcontractors, workers } from '../database/schema';
import type { Download } from '../http/send-download';
import { getOrganizationName } from '../organization/organization-queries';
import { PdfRenderer } from '../output/pdf/pdf-renderer';
import { getSubcontractor } from '../subcontractor/subcontractor-queries';
import { buildCardSheet, type PrintedCard } from './card-sheet';
import { WorkerPhotoService } from './worker-photo.service';
import { loadWorkers } from './worker-queries';

@Injectable()
export class CardSheetService {
  constructor(
    private readonly database: Database,
    private readonly photos: WorkerPhotoService,
    private readonly renderer: PdfRenderer,
  ) {}

  async renderCardSheet(
    grant: Grant,
    subcontractorId: string,
    query: CardSheetQuery,
  ): Promise<Download> {
    const { orm } = this.database;
    const { companyName, portalId } = await getSubcontractor(orm, grant, subcontractorId);
    if (!WORKER_READER_ROLES.includes(grant.requirePortal(portalId).role))
      throw new NotVisibleError();
    const cards = await this.loadCards(grant, subcontractorId, query);
    if (cards.length === 0) throw new ApiError(404, 'not_found', 'There are no cards to print.');

    const organizationName = await getOrganizationName(orm, grant.orgId);
    const title = `Gate cards for ${companyName}`;
    const content = await buildCardSheet(cards, organizationName);
    const pdf = await this.renderer.renderPdf({ title, organizationName, content });
    return { fileName: `${title}.pdf`, mimeType: FILE_TYPES.pdf, content: Readable.from([pdf]) };
  }

  /** Omits the workers whose card is withdrawn. */
  private async loadCards(
    grant: Grant,
    subcontractorId: string,
    { workerId, offset }: CardSheetQuery,
  ): Promise<PrintedCard[]> {
    const condition = and(
      matchWorkersThroughSubcontractor(grant),
      eq(subcontractors.id, subcontractorId),
      isNull(workers.removedAt),
      workerId ? eq(workers.id, workerId) : undefined,
    );
    const rows = await loadWorkers(this.database.orm, grant.orgId, condition, {
      limit: MAX_CARDS_PER_FILE,
      offset,
    });
    const cards: PrintedCard[] = [];
    for (const { cardId, photo, name, trade, companyName } of rows) {
      if (!cardId) continue;
      const portrait = photo && (await this.photos.readPortrait(grant, photo.fileKey));
      cards.push({ cardId, portrait, name, trade, companyName });
    }
    return cards;
  }
}
