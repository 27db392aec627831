import { Injectable } from '@nestjs/common';
import {
  getExpiryError,
  LIMITS,
  type RenewalItem,
  type RenewalLink,
  type SubmittedRecord,
} from '@toeboard/contracts';
import {
  formatItemLabel,
  formatRecordLabel,
  getItemKey,
  needsSubmission,
  truncateText,
} from '@toeboard/shared';
import { eq } from 'drizzle-orm';
import type { Change } from '../change/change';
import { Clock } from '../common/clock';
import {
  ConflictError,
  ForbiddenError,
  InvalidFieldError,
  NotVisibleError,
} from '../common/errors';
import { lockCompliance } from '../compliance/compliance-lock';
import { Database } from '../database/database';
import { renewalRequests } from '../database/schema';
import type { NewDocument } from '../document/document-rows';
import { EVIDENCE_FOLDER } from '../document/evidence.service';
import { VersionService } from '../document/version.service';
import { QualificationService } from '../qualification/qualification.service';
import { FileService } from '../storage/file.service';
import type { Upload } from '../storage/upload';
import { findActiveRequest, loadLink, type LoadedLink } from './renewal-link';
import { publishRenewalChange } from './request-writes';

/** Returns the link's item for each of `records`. Throws unless all of them can be submitted. */
function resolveItems(link: LoadedLink, records: readonly SubmittedRecord[]): RenewalItem[] {
  if (new Set(records.map(getItemKey)).size < records.length)
    throw new InvalidFieldError('records', 'Choose each item only once');

  const itemsByKey = new Map(link.items.map((item) => [getItemKey(item), item]));
  return records.map((record, index) => {
    const item = itemsByKey.get(getItemKey(record));
    if (!item) throw new ForbiddenError('This link does not ask for that item, or no longer does.');
    if (!needsSubmission(item))
      throw new ConflictError(`${formatItemLabel(item)} is already waiting for review.`);
    const expiryError = getExpiryError(record, item);
    if (expiryError) throw new InvalidFieldError(`records.${index}.expiresOn`, expiryError);
    return item;
  });
}

function buildEvidenceDocument(link: LoadedLink, items: readonly RenewalItem[]): NewDocument {
  const { portalId, subcontractorId, companyName } = link;
  const typeNames = new Set(items.map(({ typeName }) => typeName));
  const [workerName, ...otherWorkerNames] = new Set(items.map((item) => item.workerName));
  const label = formatRecordLabel({
    typeName: [...typeNames].join(', '),
    companyName,
    workerName: otherWorkerNames.length === 0 ? workerName : null,
  });
  return {
    portalId,
    subcontractorId,
    title: truncateText(label, LIMITS.titleLength),
    folder: EVIDENCE_FOLDER,
    tags: [],
    audience: 'company',
    isEvidence: true,
  };
}

@Injectable()
export class RenewalLinkService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly fileService: FileService,
    private readonly versions: VersionService,
    private readonly qualificationService: QualificationService,
  ) {}

  async getLink(linkId: string): Promise<RenewalLink> {
    const link = await loadLink(this.database.orm, linkId, this.clock.now());
    if (!link) throw new NotVisibleError();
    const { organizationName, companyName, items } = link;
    return { organizationName, companyName, items };
  }

  /** Stores `upload` once, as the evidence of a pending record for each of `records`. */
  async submitRecords(
    change: Change,
    linkId: string,
    records: readonly SubmittedRecord[],
    upload: Upload,
  ): Promise<void> {
    const { tx, now } = change;
    const active = await findActiveRequest(tx, linkId, now);
    if (!active) throw new NotVisibleError();
    const uploader = { orgId: active.orgId, userId: null };
    // Stored before the lock is taken, because the file store may be slow. A rollback deletes it.
    const file = await this.fileService.storeUpload(change, uploader, {
      ...upload,
      fileKey: undefined,
    });

    await lockCompliance(change, active.orgId);
    const link = await loadLink(tx, linkId, now);
    if (!link) throw new NotVisibleError();
    const actor = { ...uploader, today: link.today };
    const document = buildEvidenceDocument(link, resolveItems(link, records));
    const evidence = await this.versions.createDocumentWithFile(change, actor, document, file);
    for (const record of records) {
      await this.qualificationService.submitQualification(change, actor, {
        ...record,
        portalId: link.portalId,
        company: { id: link.companyId, name: link.companyName },
        state: 'pending',
        evidence,
      });
    }

    await tx
      .update(renewalRequests)
      .set({ submittedAt: change.timestamp })
      .where(eq(renewalRequests.id, linkId));
    await publishRenewalChange(change, link.portalId);
  }
}
