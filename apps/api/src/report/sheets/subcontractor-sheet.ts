import { LIMITS, type CustomField, type Subcontractor } from '@toeboard/contracts';
import { SHEET_HEADERS } from '@toeboard/shared';
import { iteratePages } from '../../common/iterate-pages';
import type { Executor } from '../../database/database';
import type { CellValue, Sheet, SheetColumn } from '../../output/sheet/sheet';
import { querySubcontractors } from '../../subcontractor/subcontractor-queries';
import type { ReportScope } from '../report-scope';
import { buildPortalColumns, buildStatusColumns, NAME_WIDTH } from './columns';

const CONTACT_COLUMNS: SheetColumn<Subcontractor>[] = [
  { header: SHEET_HEADERS.contactEmail, width: NAME_WIDTH, getValue: (row) => row.contactEmail },
  { header: SHEET_HEADERS.phone, getValue: (row) => row.phone },
];

function getCustomValue({ customValues }: Subcontractor, field: CustomField): CellValue {
  const value = customValues[field.key];
  return field.kind === 'date' && typeof value === 'string' ? { date: value } : value;
}

/** The fields of different portals share a column when they have the same label. */
function buildCustomColumns({ portalsById }: ReportScope): SheetColumn<Subcontractor>[] {
  const fields = [...portalsById.values()].flatMap(({ customFields }) => customFields);
  return [...new Set(fields.map(({ label }) => label))].map((header) => ({
    header,
    getValue(row) {
      const portalFields = portalsById.get(row.portalId)?.customFields;
      const field = portalFields?.find(({ label }) => label === header);
      return field && getCustomValue(row, field);
    },
  }));
}

export function buildSubcontractorSheet(
  executor: Executor,
  scope: ReportScope,
): Sheet<Subcontractor> {
  const { grant } = scope;
  // A client's rows are redacted, so these columns would be blank.
  const isClient = grant.portals.some(({ role }) => role === 'client');
  return {
    name: 'Subcontractors',
    columns: [
      { header: SHEET_HEADERS.companyName, width: NAME_WIDTH, getValue: (row) => row.companyName },
      { header: SHEET_HEADERS.trade, getValue: (row) => row.trade },
      ...(isClient ? [] : [...CONTACT_COLUMNS, ...buildCustomColumns(scope)]),
      ...buildPortalColumns(scope),
      ...buildStatusColumns(({ complianceStatus, cleared, suspension }: Subcontractor) => ({
        status: complianceStatus,
        cleared,
        suspended: suspension !== null,
      })),
    ],
    batches: iteratePages((cursor) =>
      querySubcontractors(executor, grant, { limit: LIMITS.pageRows, cursor }),
    ),
  };
}
