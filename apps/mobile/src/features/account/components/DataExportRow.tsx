import { REPORT_MIME_TYPES } from '@toeboard/contracts';
import { formatReportFileName } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useShareFile } from '../../../shared/files';
import { useOrganization, useToday } from '../../../shared/session';
import { Row, useConfirm } from '../../../shared/ui';

export function DataExportRow(): ReactNode {
  const { name } = useOrganization();
  const today = useToday();
  const confirm = useConfirm();
  const { shareFile, isSharing } = useShareFile();

  async function exportData(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Export all data?',
      message: `One ZIP holds every record, message and file of ${name}. It can be large, so use Wi-Fi and keep the app open.`,
      confirmLabel: 'Export',
      needsConnection: true,
    });
    if (!isConfirmed) return;
    shareFile({
      route: '/exports/organization',
      fileName: formatReportFileName({
        subject: name,
        title: 'All data',
        date: today,
        extension: 'zip',
      }),
      mimeType: REPORT_MIME_TYPES.zip,
    });
  }

  return (
    <Row
      icon="download-cloud"
      title="Export all data"
      chevron={!isSharing}
      disabled={isSharing}
      subtitle={isSharing && 'Downloading. Keep the app open.'}
      onPress={() => void exportData()}
    />
  );
}
