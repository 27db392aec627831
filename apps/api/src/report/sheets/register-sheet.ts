import { RECORD_STATUS_LABELS, SHEET_HEADERS } from '@toeboard/shared';
import { canSeeHolders } from '../../access/report.access';
import { toDateValue, type Sheet, type SheetColumn } from '../../output/sheet/sheet';
import { iterateRegister, type RegisterRow } from '../snapshot/register';
import type { Snapshot } from '../snapshot/snapshot';
import { STATUS_TONES } from '../status-display';
import { buildInstantColumn, NAME_WIDTH, SHORT_WIDTH } from './columns';

const WORKER_COLUMNS: SheetColumn<RegisterRow>[] = [
  { header: SHEET_HEADERS.workerName, getValue: ({ worker }) => worker?.name },
  { header: SHEET_HEADERS.workerTrade, getValue: ({ worker }) => worker?.trade },
];

const RECORD_COLUMNS: SheetColumn<RegisterRow>[] = [
  { header: SHEET_HEADERS.typeName, width: NAME_WIDTH, getValue: ({ record }) => record.typeName },
  { header: SHEET_HEADERS.number, getValue: ({ record }) => record.number },
  {
    header: SHEET_HEADERS.issuedOn,
    width: SHORT_WIDTH,
    getValue: ({ record }) => toDateValue(record.issuedOn),
  },
  {
    header: SHEET_HEADERS.expiresOn,
    width: SHORT_WIDTH,
    getValue: ({ record }) => toDateValue(record.expiresOn),
  },
  {
    header: SHEET_HEADERS.standing,
    width: SHORT_WIDTH,
    getValue: ({ status }) => RECORD_STATUS_LABELS[status],
    getTone: ({ status }) => STATUS_TONES[status],
  },
];

/** One row for each record. */
export function buildRegisterSheet(snapshot: Snapshot): Sheet<RegisterRow> {
  const { grant } = snapshot;
  const hasWorkers = grant.portals.some(({ portalId }) => canSeeHolders(grant, portalId, 'worker'));
  return {
    name: 'Qualifications',
    columns: [
      {
        header: SHEET_HEADERS.companyName,
        width: NAME_WIDTH,
        getValue: ({ company }) => company.companyName,
      },
      { header: SHEET_HEADERS.trade, getValue: ({ company }) => company.trade },
      ...(hasWorkers ? WORKER_COLUMNS : []),
      ...RECORD_COLUMNS,
      { header: 'Reviewed by', getValue: ({ record }) => record.reviewerName },
      buildInstantColumn('Reviewed on', grant.timeZone, ({ record }) => record.reviewedAt),
      { header: 'Reason', width: NAME_WIDTH, getValue: ({ record }) => record.reason },
    ],
    batches: iterateRegister(snapshot),
  };
}
