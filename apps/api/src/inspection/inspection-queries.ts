import type {
  Inspection,
  InspectionDetail,
  InspectionQuery,
  Page,
  Score,
} from '@toeboard/contracts';
import { calculateScore } from '@toeboard/shared';
import { and, eq } from 'drizzle-orm';
import { matchVisibleDocuments } from '../access/document.access';
import type { Grant } from '../access/grant';
import { matchVisibleInspections } from '../access/inspection.access';
import type { Executor } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { requireVisibleRow } from '../database/rows';
import { documents, filedReports, inspections, templateVersions, users } from '../database/schema';
import { selectCompanyName } from '../task/task-columns';

const INSPECTION_ORDER = new Keyset(
  { finishedAt: inspections.finishedAt, id: inspections.id },
  'desc',
);

const IS_ANSWERED_VERSION = and(
  eq(templateVersions.templateId, inspections.templateId),
  eq(templateVersions.version, inspections.templateVersion),
);

const INSPECTION_COLUMNS = {
  id: inspections.id,
  portalId: inspections.portalId,
  templateId: inspections.templateId,
  templateVersion: inspections.templateVersion,
  templateName: templateVersions.name,
  location: inspections.location,
  subcontractorId: inspections.subcontractorId,
  passedCount: inspections.passedCount,
  failedCount: inspections.failedCount,
  finishedBy: inspections.finishedBy,
  inspectorName: users.displayName,
  finishedAt: inspections.finishedAt,
  receivedAt: inspections.receivedAt,
};

function addScore<Row extends Omit<Score, 'score'>>(row: Row): Row & Score {
  return { ...row, ...calculateScore(row.passedCount, row.failedCount) };
}

export async function listInspections(
  executor: Executor,
  grant: Grant,
  query: InspectionQuery,
): Promise<Page<Inspection>> {
  const rows = await executor
    .select({
      ...INSPECTION_COLUMNS,
      companyName: selectCompanyName(grant, inspections.subcontractorId),
    })
    .from(inspections)
    .innerJoin(templateVersions, IS_ANSWERED_VERSION)
    .innerJoin(users, eq(users.id, inspections.finishedBy))
    .where(
      and(
        matchVisibleInspections(grant),
        query.subcontractorId ? eq(inspections.subcontractorId, query.subcontractorId) : undefined,
        INSPECTION_ORDER.matchAfterCursor(query),
      ),
    )
    .orderBy(...INSPECTION_ORDER.orderBy)
    .limit(query.limit + 1);
  return mapPage(INSPECTION_ORDER.toPage(rows, query), addScore);
}

export async function getInspection(
  executor: Executor,
  grant: Grant,
  inspectionId: string,
): Promise<InspectionDetail> {
  const rows = await executor
    .select({
      ...INSPECTION_COLUMNS,
      companyName: selectCompanyName(grant, inspections.subcontractorId),
      sections: templateVersions.sections,
      answers: inspections.answers,
      documentId: documents.id,
    })
    .from(inspections)
    .innerJoin(templateVersions, IS_ANSWERED_VERSION)
    .innerJoin(users, eq(users.id, inspections.finishedBy))
    .leftJoin(filedReports, eq(filedReports.inspectionId, inspections.id))
    .leftJoin(
      documents,
      and(eq(documents.id, filedReports.documentId), matchVisibleDocuments(grant)),
    )
    .where(and(eq(inspections.id, inspectionId), matchVisibleInspections(grant)));
  return addScore(requireVisibleRow(rows));
}
