import type { CheckResult, HazardKind, Inspection, ItemKind } from '@toeboard/contracts';
import { dateIn } from '../calendar';
import { FIELD_KIND_LABELS } from '../portal';
import { formatReportFileName } from '../report';

/** The folder in Documents that reports are filed in. */
export const INSPECTION_FOLDER = 'Inspections';

export const ITEM_KIND_LABELS: Record<ItemKind, string> = {
  check: 'Pass/Fail',
  ...FIELD_KIND_LABELS,
};

export const CHECK_RESULT_LABELS: Record<CheckResult, string> = {
  pass: 'Pass',
  fail: 'Fail',
  not_applicable: 'N/A',
};

export const CHECK_RESULT_TONES = {
  pass: 'success',
  fail: 'danger',
  not_applicable: 'neutral',
} as const satisfies Record<CheckResult, string>;

export const HAZARD_KIND_LABELS: Record<HazardKind, string> = {
  hazard: 'Hazard',
  near_miss: 'Near miss',
  spill: 'Spill',
};

export function formatInspectionFileName(inspection: Inspection, timeZone: string): string {
  return formatReportFileName({
    subject: `${inspection.templateName}, ${inspection.location}`,
    title: 'Inspection report',
    date: dateIn(timeZone, inspection.finishedAt),
    extension: 'pdf',
  });
}
