import { Injectable } from '@nestjs/common';
import type { DocumentVersion } from '@toeboard/contracts';
import { canEditDocument } from '@toeboard/shared';
import type { UserChange } from '../change/change';
import { ConflictError, ForbiddenError, NotVisibleError } from '../common/errors';
import { lockDocument, saveDocument } from './document-rows';
import { VersionService } from './version.service';

export const EVIDENCE_FOLDER = 'Evidence';

@Injectable()
export class EvidenceService {
  constructor(private readonly versions: VersionService) {}

  /**
   * Checks an `evidenceDocId` from a request, and returns its current version. An ordinary document
   * becomes evidence, which narrows its audience to the company.
   */
  async claimEvidence(
    change: UserChange,
    documentId: string,
    { portalId, subcontractorId }: { portalId: string; subcontractorId: string },
  ): Promise<DocumentVersion> {
    const { grant } = change;
    const document = await lockDocument(change, documentId);
    if (document.portalId !== portalId) throw new NotVisibleError();
    if (document.subcontractorId && document.subcontractorId !== subcontractorId) {
      throw new ForbiddenError('This document belongs to another company.');
    }
    if (document.currentVersion === 0) throw new ConflictError('The evidence has no file yet.');

    if (!document.isEvidence) {
      const isNarrowed = document.audience !== 'company';
      if (isNarrowed && !canEditDocument(grant.requirePortal(portalId), document, grant.userId)) {
        throw new ForbiddenError("Only a manager can use someone else's document as evidence.");
      }
      await saveDocument(change, grant, document, {
        isEvidence: true,
        audience: 'company',
        subcontractorId,
      });
    }
    return this.versions.getVersion(change.tx, documentId, document.currentVersion);
  }
}
