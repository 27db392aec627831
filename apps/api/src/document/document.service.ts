import { Injectable } from '@nestjs/common';
import {
  getAudienceError,
  type CreateDocument,
  type Document,
  type DocumentFields,
  type UpdateDocument,
} from '@toeboard/contracts';
import {
  buildDocumentSearchText,
  canDeleteDocument,
  canEditDocument,
  nameKey,
} from '@toeboard/shared';
import type { Grant, PortalGrant } from '../access/grant';
import type { UserChange } from '../change/change';
import { ConflictError, ForbiddenError, InvalidFieldError } from '../common/errors';
import { Database, type Executor } from '../database/database';
import { pickChangedFields, requireVisibleRow } from '../database/rows';
import type { DocumentRow } from '../database/schema';
import { requireVisibleSubcontractor } from '../subcontractor/subcontractor-queries';
import {
  getVisibleDocument,
  insertDocument,
  lockDocument,
  saveDocument,
  type NewDocument,
} from './document-rows';
import { loadDocuments } from './document-select';
import { EVIDENCE_FOLDER } from './evidence.service';

type Sharing = Pick<NewDocument, 'portalId' | 'audience' | 'subcontractorId' | 'isEvidence'>;

/** Removes tags that repeat an earlier one, ignoring case. */
function deduplicateTags(tags: DocumentFields['tags']): string[] {
  const keys = tags.map(nameKey);
  return tags.filter((tag, index) => keys.indexOf(nameKey(tag)) === index);
}

function applyDefaults(portal: PortalGrant, input: CreateDocument): NewDocument {
  const subcontractorId = input.subcontractorId ?? portal.subcontractorId;
  // Without the Documents module, a company's document can only be evidence.
  const isEvidence =
    input.isEvidence ?? (subcontractorId !== null && !portal.modules.includes('documents'));
  const isCompanyOnly = isEvidence || portal.role === 'subcontractor';
  return {
    id: input.id,
    portalId: portal.portalId,
    title: input.title,
    folder: input.folder ?? (isEvidence ? EVIDENCE_FOLDER : ''),
    tags: deduplicateTags(input.tags ?? []),
    audience: input.audience ?? (isCompanyOnly ? 'company' : 'portal'),
    subcontractorId,
    isEvidence,
  };
}

/** Throws unless `grant` may give a document this audience and company. */
function validateSharing(grant: Grant, sharing: Sharing): void {
  const { role, subcontractorId } = grant.requirePortal(sharing.portalId);
  const isForOwnCompany =
    sharing.audience === 'company' && sharing.subcontractorId === subcontractorId;
  if (role === 'subcontractor' && !isForOwnCompany) {
    throw new ForbiddenError('You can share documents only with staff and your own company.');
  }
  if (sharing.isEvidence && sharing.audience !== 'company') {
    throw new ConflictError('Evidence is always for staff and its company only.');
  }
  const message = getAudienceError(sharing);
  if (message) throw new InvalidFieldError('subcontractorId', message);
}

async function lockEditableDocument(change: UserChange, documentId: string): Promise<DocumentRow> {
  const { grant } = change;
  const document = await lockDocument(change, documentId);
  if (!canEditDocument(grant.requireWritablePortal(document.portalId), document, grant.userId)) {
    throw new ForbiddenError('Only a manager or the person who added this document can change it.');
  }
  return document;
}

@Injectable()
export class DocumentService {
  constructor(private readonly database: Database) {}

  async getDocument(
    grant: Grant,
    documentId: string,
    executor: Executor = this.database.orm,
  ): Promise<Document> {
    const { portalId } = await getVisibleDocument(executor, grant, documentId);
    const portalGrant = grant.restrictToPortal(portalId);
    return requireVisibleRow(await loadDocuments(executor, portalGrant, [documentId]));
  }

  async createDocument(
    change: UserChange,
    portalId: string,
    input: CreateDocument,
  ): Promise<Document> {
    const { grant, tx } = change;
    const fields = applyDefaults(grant.requirePermission(portalId, 'document.upload'), input);
    grant.requirePortal(portalId, fields.isEvidence ? 'subcontractors' : 'documents');
    validateSharing(grant, fields);
    if (fields.subcontractorId) {
      await requireVisibleSubcontractor(change, portalId, fields.subcontractorId);
    }
    const { id } = await insertDocument(change, grant, fields);
    return this.getDocument(grant, id, tx);
  }

  async updateDocument(
    change: UserChange,
    documentId: string,
    patch: UpdateDocument,
  ): Promise<Document> {
    const { grant, tx } = change;
    const before = await lockEditableDocument(change, documentId);
    const current = await this.getDocument(grant, documentId, tx);
    const tags = patch.tags && deduplicateTags(patch.tags);
    const changedFields = pickChangedFields(before, { ...patch, tags });
    if (Object.keys(changedFields).length === 0) return current;

    const after = { ...before, ...changedFields };
    if (after.subcontractorId !== before.subcontractorId) {
      if (after.subcontractorId) {
        await requireVisibleSubcontractor(change, after.portalId, after.subcontractorId);
      }
      if (before.isEvidence) throw new ConflictError('Evidence stays with its company.');
    }
    validateSharing(grant, after);
    const searchText = buildDocumentSearchText(after, current.latestVersion?.fileName);
    await saveDocument(change, grant, before, { ...changedFields, searchText });
    return this.getDocument(grant, documentId, tx);
  }

  /** Moves a document to the bin. */
  async deleteDocument(change: UserChange, documentId: string): Promise<void> {
    const { grant } = change;
    const document = await lockDocument(change, documentId);
    if (
      !canDeleteDocument(grant.requireWritablePortal(document.portalId), document, grant.userId)
    ) {
      throw new ForbiddenError('Ask a manager to delete this document.');
    }
    await saveDocument(change, grant, document, { deletedAt: change.timestamp });
  }
}
