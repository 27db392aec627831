import { Injectable } from '@nestjs/common';
import {
  FILE_TYPES,
  LIMITS,
  type FileReport,
  type InspectionDetail,
  type Task,
} from '@toeboard/contracts';
import {
  dateIn,
  findProofPhotos,
  formatDate,
  formatInspectionFileName,
  INSPECTION_FOLDER,
  STAFF,
  truncateText,
} from '@toeboard/shared';
import { and, eq, inArray } from 'drizzle-orm';
import { Readable } from 'node:stream';
import type { Grant } from '../../access/grant';
import { matchVisibleInspections } from '../../access/inspection.access';
import type { UserChange } from '../../change/change';
import { loadAllPages } from '../../common/iterate-pages';
import { Database, type Executor } from '../../database/database';
import { getSingleRow } from '../../database/rows';
import {
  effectiveRoles,
  filedReports,
  inspections,
  organizations,
  portals,
} from '../../database/schema';
import { lockDocument } from '../../document/document-rows';
import { VersionService } from '../../document/version.service';
import type { Download } from '../../http/send-download';
import { PdfRenderer } from '../../output/pdf/pdf-renderer';
import { FileStore } from '../../storage/file-store';
import { FileService } from '../../storage/file.service';
import { CorrectiveActionService } from '../../task/corrective-action.service';
import { getInspection } from '../inspection-queries';
import { buildReportContent, type ReportAction } from './report-content';
import { loadReportPhotos } from './report-photos';

const MAX_PROOF_PHOTOS_PER_ACTION = 3;

/** Clients and contacts may not learn each other's names, so a guest assignee is never named. */
function getResponsibleParty(task: Task, staffIds: readonly string[]): string {
  const isNameable = task.assigneeUserId === null || staffIds.includes(task.assigneeUserId);
  return (isNameable ? task.assigneeName : task.companyName) ?? 'Assigned';
}

@Injectable()
export class InspectionReportService {
  constructor(
    private readonly database: Database,
    private readonly actions: CorrectiveActionService,
    private readonly store: FileStore,
    private readonly fileService: FileService,
    private readonly versions: VersionService,
    private readonly pdfRenderer: PdfRenderer,
  ) {}

  async downloadReport(grant: Grant, inspectionId: string): Promise<Download> {
    const { orm } = this.database;
    return this.renderReport(orm, grant, await getInspection(orm, grant, inspectionId));
  }

  /** Files the report as a new document, or as the next version of the one that was filed before. */
  async fileReport(
    change: UserChange,
    inspectionId: string,
    { audience }: FileReport,
  ): Promise<InspectionDetail> {
    const { tx, grant } = change;
    // The row lock makes simultaneous requests share one document.
    await tx
      .select({ id: inspections.id })
      .from(inspections)
      .where(and(eq(inspections.id, inspectionId), matchVisibleInspections(grant)))
      .for('no key update');
    const inspection = await getInspection(tx, grant, inspectionId);
    const { portalId, templateName, location, finishedAt } = inspection;
    grant.requirePermission(portalId, 'inspection.run', 'documents');

    const { fileName, content } = await this.renderReport(tx, grant, inspection);
    const file = await this.fileService.storeStream(change, grant, fileName, content);
    if (inspection.documentId) {
      const document = await lockDocument(change, inspection.documentId);
      await this.versions.addVersion(change, grant, document, file);
      return inspection;
    }

    const date = formatDate(dateIn(grant.timeZone, finishedAt));
    const fields = {
      portalId,
      audience,
      title: truncateText(`${templateName}, ${date}, ${location}`, LIMITS.titleLength),
      folder: INSPECTION_FOLDER,
      tags: [],
      // A link would show the company's contacts the actions that were assigned to others.
      subcontractorId: null,
      isEvidence: false,
    };
    const { docId } = await this.versions.createDocumentWithFile(change, grant, fields, file);
    await tx
      .insert(filedReports)
      .values({ inspectionId, documentId: docId })
      .onConflictDoUpdate({ target: filedReports.inspectionId, set: { documentId: docId } });
    return { ...inspection, documentId: docId };
  }

  private async renderReport(
    executor: Executor,
    grant: Grant,
    inspection: InspectionDetail,
  ): Promise<Download> {
    const { timeZone } = grant;
    const { portalName, organizationName } = getSingleRow(
      await executor
        .select({ portalName: portals.name, organizationName: organizations.name })
        .from(portals)
        .innerJoin(organizations, eq(organizations.id, portals.orgId))
        .where(eq(portals.id, inspection.portalId)),
    );
    const actions = await this.loadActions(executor, grant, inspection);
    const fileKeys = [
      ...Object.values(inspection.answers).flatMap((answer) => answer.photos),
      ...actions.flatMap((action) => action.proofPhotos),
    ].map(({ fileKey }) => fileKey);
    const photos = await loadReportPhotos(executor, this.store, fileKeys);
    const pdf = await this.pdfRenderer.renderPdf({
      title: `${inspection.templateName} · ${inspection.location}`,
      organizationName,
      content: buildReportContent({ inspection, actions, photos, portalName, timeZone }),
    });
    const fileName = formatInspectionFileName(inspection, timeZone);
    return { fileName, mimeType: FILE_TYPES.pdf, content: Readable.from(pdf) };
  }

  private async loadActions(
    executor: Executor,
    grant: Grant,
    { id: inspectionId, portalId }: InspectionDetail,
  ): Promise<ReportAction[]> {
    const staff = await executor
      .select({ userId: effectiveRoles.userId })
      .from(effectiveRoles)
      .where(and(eq(effectiveRoles.portalId, portalId), inArray(effectiveRoles.role, STAFF)));
    const staffIds = staff.map(({ userId }) => userId);
    const tasks = await loadAllPages((cursor) => {
      const query = { inspectionId, cursor, limit: LIMITS.pageRows };
      return this.actions.listActions(grant, portalId, query, executor);
    });

    return tasks.map((task) => ({
      ...task,
      responsibleParty: getResponsibleParty(task, staffIds),
      proofPhotos: findProofPhotos(task, task.correctiveAction?.completedBy).slice(
        0,
        MAX_PROOF_PHOTOS_PER_ACTION,
      ),
    }));
  }
}
