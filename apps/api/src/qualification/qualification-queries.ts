import type { Page, PageQuery, Qualification } from '@toeboard/contracts';
import { and, eq, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Grant } from '../access/grant';
import {
  matchReadableThroughSubcontractor,
  redactQualification,
} from '../access/qualification.access';
import type { Executor } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { requireVisibleRow } from '../database/rows';
import {
  files,
  qualifications,
  qualificationTypes,
  storedFileColumns,
  subcontractors,
  users,
} from '../database/schema';

const reviewers = alias(users, 'reviewers');
const submitters = alias(users, 'submitters');

const qualificationColumns = {
  id: qualifications.id,
  portalId: subcontractors.portalId,
  subcontractorId: subcontractors.id,
  companyId: qualifications.companyId,
  workerId: qualifications.workerId,
  typeId: qualifications.typeId,
  typeName: qualificationTypes.name,
  warnDays: qualificationTypes.warnDays,
  number: qualifications.number,
  issuedOn: qualifications.issuedOn,
  startsOn: qualifications.startsOn,
  expiresOn: qualifications.expiresOn,
  evidenceDocId: qualifications.evidenceDocId,
  version: qualifications.evidenceVersion,
  file: storedFileColumns,
  state: qualifications.state,
  reason: qualifications.reason,
  reviewedBy: qualifications.reviewedBy,
  reviewedAt: qualifications.reviewedAt,
  reviewerName: reviewers.displayName,
  submitterName: submitters.displayName,
  createdAt: qualifications.createdAt,
};

export const NEWEST_FIRST = new Keyset(
  { createdAt: qualifications.createdAt, id: qualifications.id },
  'desc',
);

/**
 * Returns visible records, redacted. A record appears once for each subcontractor that it is
 * readable through, so `condition` must select one row of `subcontractors` per company.
 */
export async function queryQualifications<SortKey extends 'id' | 'companyId' | 'createdAt'>(
  executor: Executor,
  grant: Grant,
  {
    condition,
    order,
    ...query
  }: PageQuery & { condition: SQL | undefined; order: Keyset<SortKey> },
): Promise<Page<Qualification>> {
  const rows = await executor
    .select(qualificationColumns)
    .from(qualifications)
    .innerJoin(subcontractors, matchReadableThroughSubcontractor(grant))
    .innerJoin(qualificationTypes, eq(qualificationTypes.id, qualifications.typeId))
    .leftJoin(files, eq(files.fileKey, qualifications.evidenceFileKey))
    .leftJoin(reviewers, eq(reviewers.id, qualifications.reviewedBy))
    .leftJoin(submitters, eq(submitters.id, qualifications.submittedBy))
    .where(and(condition, order.matchAfterCursor(query)))
    .orderBy(...order.orderBy)
    .limit(query.limit + 1);

  return mapPage(order.toPage(rows, query), ({ portalId, file, version, ...record }) => {
    const evidence = file && version !== null ? { ...file, version } : null;
    return redactQualification({ ...record, evidence }, grant.requirePortal(portalId).role);
  });
}

export async function getQualification(
  executor: Executor,
  grant: Grant,
  subcontractorId: string,
  id: string,
): Promise<Qualification> {
  const condition = and(eq(subcontractors.id, subcontractorId), eq(qualifications.id, id));
  const page = await queryQualifications(executor, grant, {
    condition,
    order: NEWEST_FIRST,
    limit: 1,
  });
  return requireVisibleRow(page.items);
}
