import type { ComplianceStatus, Holder } from '@toeboard/contracts';
import {
  COMPLIANCE_LABELS,
  counted,
  findCoverGaps,
  formatCoverGap,
  formatDate,
  formatFullReason,
  MATRIX_TITLES,
  NO_REQUIREMENTS,
  type Evaluation,
  type MatrixSubject,
  type RequirementResult,
} from '@toeboard/shared';
import type { Content } from 'pdfmake/interfaces';
import {
  buildCaption,
  buildLabel,
  buildStatisticRow,
  buildStatusText,
  buildTable,
} from '../../output/pdf/blocks';
import type { Snapshot } from '../snapshot/snapshot';
import { formatClearance, STATUS_TONES } from '../status-display';

/** Keeps the report readable, and its layout to a few seconds. The spreadsheets have every row. */
const MAX_TABLE_ROWS = 500;
const MAX_REASONS_PER_ROW = 4;

const STATUS_ORDER: ComplianceStatus[] = ['compliant', 'expiring', 'expired', 'missing'];

export const HOLDER_NOUNS: Record<Holder, [singular: string, plural: string]> = {
  company: ['company', 'companies'],
  worker: ['worker', 'workers'],
};
const HOLDER_HEADERS: Record<Holder, string> = { company: 'Company', worker: 'Worker' };

export type EvaluatedHolder = MatrixSubject & Evaluation;

function buildHolderLabel({ companyName, workerName, trade }: EvaluatedHolder): Content {
  return workerName ? buildLabel(workerName, companyName) : buildLabel(companyName, trade);
}

function buildStatus(status: ComplianceStatus): Content {
  return buildStatusText(COMPLIANCE_LABELS[status], STATUS_TONES[status]);
}

function buildClearance(holder: EvaluatedHolder): Content {
  const text = formatClearance(holder);
  return holder.cleared ? text : buildStatusText(text, 'danger');
}

function buildOmissionNote(rowCount: number, sheetName: string): Content {
  if (rowCount <= MAX_TABLE_ROWS) return [];
  return buildCaption(
    `The first ${MAX_TABLE_ROWS} of ${counted(rowCount, 'row')}. See ${sheetName}.xlsx for the rest.`,
  );
}

function listReasons({ suspended, isCompanyCleared, results }: EvaluatedHolder): string[] {
  const unmet = results.filter(({ status }) => status !== 'compliant');
  const omittedCount = unmet.length - MAX_REASONS_PER_ROW;
  return [
    ...(suspended ? ['The company is suspended.'] : []),
    ...(isCompanyCleared === false && !suspended ? ['The company is not cleared.'] : []),
    ...unmet.slice(0, MAX_REASONS_PER_ROW).map(formatFullReason),
    ...(omittedCount > 0 ? [`And ${omittedCount} more.`] : []),
  ];
}

function buildNextExpiry({ results }: EvaluatedHolder): Content {
  if (results.length === 0) return buildCaption(NO_REQUIREMENTS);
  const [next] = results
    .flatMap(({ name, status, endsOn }) => (endsOn && status !== 'expired' ? { name, endsOn } : []))
    .sort((a, b) => a.endsOn.localeCompare(b.endsOn));
  return next ? [{ text: formatDate(next.endsOn), style: 'mono' }, buildCaption(next.name)] : '';
}

function buildCoverEnd({ status, endsOn }: RequirementResult): Content {
  if (endsOn) return { text: formatDate(endsOn), style: 'mono' };
  return status === 'missing' ? '' : 'No expiry';
}

export function buildStatusCounts(holders: readonly EvaluatedHolder[]): Content {
  return buildStatisticRow(
    STATUS_ORDER.map((status) => ({
      label: COMPLIANCE_LABELS[status],
      value: holders.filter((holder) => holder.status === status).length,
      tone: STATUS_TONES[status],
    })),
  );
}

/** The holders that are not cleared, and then those that are not compliant, with the reasons. */
export function buildAttentionTable(kind: Holder, holders: readonly EvaluatedHolder[]): Content {
  const listed = [
    ...holders.filter(({ cleared }) => !cleared),
    ...holders.filter(({ cleared, status }) => cleared && status !== 'compliant'),
  ];
  if (listed.length === 0) return [];
  const columns = [
    { header: HOLDER_HEADERS[kind], width: '27%' },
    { header: 'Status', width: '12%' },
    { header: 'Cleared', width: '16%' },
    { header: 'Why', width: '45%' },
  ];
  const rows = listed
    .slice(0, MAX_TABLE_ROWS)
    .map((holder) => [
      buildHolderLabel(holder),
      buildStatus(holder.status),
      buildClearance(holder),
      listReasons(holder),
    ]);
  return [
    buildTable(`Needs attention: ${counted(listed.length, ...HOLDER_NOUNS[kind])}`, columns, rows),
    buildOmissionNote(listed.length, MATRIX_TITLES[kind]),
  ];
}

export function buildHolderTable(kind: Holder, holders: readonly EvaluatedHolder[]): Content {
  if (holders.length === 0) return [];
  const columns = [
    { header: HOLDER_HEADERS[kind], width: '40%' },
    { header: 'Status', width: '14%' },
    { header: 'Cleared', width: '18%' },
    { header: 'Next expiry', width: '28%' },
  ];
  const rows = holders
    .slice(0, MAX_TABLE_ROWS)
    .map((holder) => [
      buildHolderLabel(holder),
      buildStatus(holder.status),
      buildClearance(holder),
      buildNextExpiry(holder),
    ]);
  const [, plural] = HOLDER_NOUNS[kind];
  return [
    buildTable(`All ${plural}`, columns, rows),
    buildOmissionNote(holders.length, MATRIX_TITLES[kind]),
  ];
}

/** One company's requirements, with every gap in their cover. */
export function buildRequirementTable({ date }: Snapshot, company: EvaluatedHolder): Content {
  if (company.results.length === 0) return [];
  const columns = [
    { header: 'Requirement', width: '27%' },
    { header: 'Status', width: '12%' },
    { header: 'Cover ends', width: '14%' },
    { header: 'Gaps in cover', width: '47%' },
  ];
  const rows = company.results.map((result) => {
    const cover = company.requirements.find(({ typeId }) => typeId === result.typeId)?.cover ?? [];
    const gaps = findCoverGaps(cover, date).map(formatCoverGap);
    const start = cover[0] ? `Records from ${formatDate(cover[0][0])}` : 'No approved record';
    return [
      buildLabel(result.name),
      buildStatus(result.status),
      buildCoverEnd(result),
      [cover.length > 0 && gaps.length === 0 ? 'None' : gaps, buildCaption(start)],
    ];
  });
  return buildTable('Requirements', columns, rows);
}

/** The suspensions and waivers that are in force. */
export function buildExceptionTable(
  { subcontractors }: Snapshot,
  companies: readonly EvaluatedHolder[],
  { includeReasons }: { includeReasons: boolean },
): Content {
  const resultsById = new Map(companies.map((each) => [each.subcontractorId, each.results]));
  const rows = subcontractors.flatMap(({ id, companyName, suspension, waivers }) => {
    const exceptions = waivers.flatMap(({ typeId, until, reason }) => {
      const result = resultsById.get(id)?.find((candidate) => candidate.typeId === typeId);
      if (!result?.waivedUntil) return [];
      return { text: `${result.name} waived until ${formatDate(until)}`, reason };
    });
    if (suspension) exceptions.unshift({ text: 'Suspended', reason: suspension.reason });
    return exceptions.map(({ text, reason }) => [
      buildLabel(companyName),
      [text, includeReasons && reason ? buildCaption(reason) : []],
    ]);
  });
  if (rows.length === 0) return [];
  const columns = [
    { header: 'Company', width: '27%' },
    { header: 'Decision', width: '73%' },
  ];
  return buildTable('Waivers and suspensions', columns, rows);
}
