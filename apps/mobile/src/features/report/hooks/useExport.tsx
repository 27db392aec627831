import { REPORT_MIME_TYPES } from '@toeboard/contracts';
import { formatReportFileName } from '@toeboard/shared';
import { useShareFile } from '../../../shared/files';
import { useOrganization, useToday } from '../../../shared/session';
import { useDialog, useToast } from '../../../shared/ui';
import { ExportSheet, type ExportChoice } from '../components/ExportSheet';
import { EXPORTS, getExportRoute, listExportKinds, type ExportScope } from '../services/exports';

interface Exporter {
  /** Opens the export sheet on `defaults`, then downloads and shares the chosen file. */
  startExport(defaults?: Partial<ExportChoice>): Promise<void>;
  isExporting: boolean;
}

export function useExport(scope: ExportScope): Exporter {
  const openDialog = useDialog();
  const toast = useToast();
  const today = useToday();
  const organization = useOrganization();
  const { shareFile, isSharing } = useShareFile();
  const subject = scope.company?.name ?? scope.portal?.name ?? organization.name;
  const kinds = listExportKinds(scope);

  function shareExport({ kind, format, asOf }: ExportChoice): void {
    const { title, holder, supportsAsOf } = EXPORTS[kind];
    const date = supportsAsOf ? asOf : today;
    const extension = kind === 'auditPack' ? 'zip' : format;
    toast.show(`Preparing the ${title.toLowerCase()}…`);
    shareFile({
      route: getExportRoute(kind, scope),
      params: { portalId: scope.portal?.id, holder, format, asOf: date < today ? date : undefined },
      fileName: formatReportFileName({ subject, title, date, extension }),
      mimeType: REPORT_MIME_TYPES[extension],
    });
  }

  async function startExport({
    kind = kinds[0],
    asOf = today,
  }: Partial<ExportChoice> = {}): Promise<void> {
    if (!kind) return;
    const choice = await openDialog<ExportChoice>((sheet, answer) => (
      <ExportSheet
        {...sheet}
        subtitle={scope.portal ? subject : 'All active portals'}
        kinds={kinds}
        defaults={{ kind, asOf, format: 'xlsx' }}
        onSubmit={answer}
      />
    ));
    if (choice) shareExport(choice);
  }

  return { startExport, isExporting: isSharing };
}
