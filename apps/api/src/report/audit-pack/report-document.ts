import type { Holder } from '@toeboard/contracts';
import {
  counted,
  formatDate,
  formatFullReason,
  formatInstant,
  formatNumber,
  getPrimaryResult,
  NO_REQUIREMENTS,
} from '@toeboard/shared';
import type { Content } from 'pdfmake/interfaces';
import { buildCallout, buildHeading, buildTitle } from '../../output/pdf/blocks';
import type { PdfDocument } from '../../output/pdf/pdf-document';
import type { ReportScope } from '../report-scope';
import type { Snapshot } from '../snapshot/snapshot';
import {
  buildAttentionTable,
  buildExceptionTable,
  buildHolderTable,
  buildRequirementTable,
  buildStatusCounts,
  HOLDER_NOUNS,
  type EvaluatedHolder,
} from './report-sections';

export interface AuditPackRequest {
  scope: ReportScope;
  snapshot: Snapshot;
  /** Set when the pack covers one company, and not the whole portal. */
  companyName?: string;
  createdAt: Date;
}

export type HoldersByKind = Record<Holder, EvaluatedHolder[]>;

function formatClearedCount(kind: Holder, holders: readonly EvaluatedHolder[]): string {
  const clearedCount = formatNumber(holders.filter(({ cleared }) => cleared).length);
  return `${clearedCount} of ${counted(holders.length, ...HOLDER_NOUNS[kind])} cleared to work`;
}

function buildPortalConclusion(companies: readonly EvaluatedHolder[]): Content {
  if (companies.length === 0) {
    return buildCallout('No companies', 'No company was on this portal on that date.', 'neutral');
  }
  const title = formatClearedCount('company', companies);
  if (companies.every(({ results }) => results.length === 0)) {
    return buildCallout(title, `${NO_REQUIREMENTS}, so no qualification was checked.`, 'neutral');
  }
  const message =
    'Each company was checked against the qualifications required of it on this portal.';
  const isAllCleared = companies.every(({ cleared }) => cleared);
  return buildCallout(title, message, isAllCleared ? 'success' : 'warning');
}

function describeOutcome(company: EvaluatedHolder): string {
  const primary = getPrimaryResult(company);
  if (company.suspended) return 'The company is suspended from this portal.';
  if (!primary) return `${NO_REQUIREMENTS}, so no qualification was checked.`;
  return primary.status === 'compliant' ? 'Every requirement is met.' : formatFullReason(primary);
}

function buildCompanyConclusion(company: EvaluatedHolder): Content {
  const message = describeOutcome(company);
  if (!company.cleared) return buildCallout('Not cleared to work', message, 'danger');
  const tone = company.status === 'compliant' ? 'success' : 'warning';
  return buildCallout('Cleared to work', message, tone);
}

function buildNotes({ snapshot: { grant, date }, createdAt }: AuditPackRequest): Content {
  const basis =
    date === grant.today
      ? 'It shows the requirements and approvals at that time.'
      : `It shows the requirements and approvals at the end of ${formatDate(date)}, rebuilt from the audit log. Later changes do not affect it.`;
  const notes = [
    `Prepared by ${grant.displayName} on ${formatInstant(grant.timeZone, createdAt)} (${grant.timeZone}). ${basis}`,
    'Only approved records count. A record covers its issue date, its expiry date and the days between.',
    'Missing: no approved record has started. Expired: cover has ended. Expiring: cover ends within the warning period.',
    'Cleared: not suspended, and nothing is missing or expired unless a manager has waived it.',
    'This report covers companies’ own qualifications, and holds only what a client may see. The other files in its pack hold all that its preparer may see.',
    'Register.xlsx lists each record, with the evidence file that supports it where this pack includes one.',
  ];
  return {
    unbreakable: true,
    stack: [buildHeading('About this report'), { ul: notes, style: 'caption', lineHeight: 1.3 }],
  };
}

function buildDocument(title: string, request: AuditPackRequest, sections: Content): PdfDocument {
  const { scope, snapshot, companyName } = request;
  const subject = companyName ?? scope.name;
  const asOf = `As of ${formatDate(snapshot.date)}`;
  return {
    title: `${title} · ${subject} · ${asOf}`,
    organizationName: scope.organizationName,
    content: [buildTitle(title, subject, companyName ? `${scope.name} · ${asOf}` : asOf), sections],
  };
}

/** Holds only what a client may see, whoever requests it. */
export function buildReportDocument(
  request: AuditPackRequest,
  companies: readonly EvaluatedHolder[],
): PdfDocument {
  const { snapshot, companyName } = request;
  const exceptions = buildExceptionTable(snapshot, companies, { includeReasons: false });
  const sections = companyName
    ? [
        companies.map(buildCompanyConclusion),
        companies.map((company) => buildRequirementTable(snapshot, company)),
        exceptions,
      ]
    : [
        buildPortalConclusion(companies),
        buildStatusCounts(companies),
        buildAttentionTable('company', companies),
        exceptions,
        buildHolderTable('company', companies),
      ];
  return buildDocument('Compliance report', request, [sections, buildNotes(request)]);
}

/** Holds what the report omits. Returns null if there is no worker, waiver or suspension. */
export function buildAppendixDocument(
  request: AuditPackRequest,
  { company: companies, worker: workers }: HoldersByKind,
): PdfDocument | null {
  const hasExceptions = companies.some(
    ({ suspended, results }) => suspended || results.some(({ waivedUntil }) => waivedUntil),
  );
  if (!hasExceptions && workers.length === 0) return null;

  const warning = 'Clients do not see workers, or the reasons for waivers and suspensions.';
  const workerSummary = workers.length > 0 ? ` ${formatClearedCount('worker', workers)}.` : '';
  return buildDocument('Confidential appendix', request, [
    buildCallout('Not for clients', warning + workerSummary, 'warning'),
    buildExceptionTable(request.snapshot, companies, { includeReasons: true }),
    buildAttentionTable('worker', workers),
    buildHolderTable('worker', workers),
  ]);
}
