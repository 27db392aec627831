import {
  FILE_TYPES,
  type FileReport,
  type InspectionDetail,
  type Portal,
} from '@toeboard/contracts';
import { can, formatInspectionFileName } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useWrite } from '../../../../shared/api';
import { useShareFile } from '../../../../shared/files';
import { Button, Stack, useActionSheet, useToast, type SheetAction } from '../../../../shared/ui';
import { useOrganization } from '../../../../shared/session';
import { fileInspectionReport } from '../../services/inspection-writes';

interface ReportButtonsProps {
  inspection: InspectionDetail;
  portal: Portal;
}

export function ReportButtons({ inspection, portal }: ReportButtonsProps): ReactNode {
  const { documentId } = inspection;
  const navigation = useAppNavigation();
  const { timeZone } = useOrganization();
  const toast = useToast();
  const showActions = useActionSheet();
  const { shareFile, isSharing } = useShareFile();
  const filing = useWrite(fileInspectionReport, ['document']);
  const canFile = portal.modules.includes('documents') && can(portal, 'inspection.run');

  function shareReport(): void {
    const fileName = formatInspectionFileName(inspection, timeZone);
    shareFile({
      route: `/inspections/${inspection.id}/report`,
      fileName,
      mimeType: FILE_TYPES.pdf,
    });
  }

  async function fileReport(body: Partial<FileReport>): Promise<void> {
    await filing.mutateAsync({ inspectionId: inspection.id, ...body });
    toast.show('Report filed in Documents');
  }

  const filingActions: SheetAction[] = documentId
    ? [
        {
          label: 'Open in Documents',
          icon: 'file-text',
          onPress: () => navigation.navigate('DocumentViewer', { documentId }),
        },
        {
          label: 'File a new version',
          detail: 'With the corrective actions as they stand now',
          icon: 'refresh-cw',
          onPress: () => fileReport({}),
        },
      ]
    : [
        {
          label: 'Staff and clients',
          detail: "Shares it with this portal's clients",
          icon: 'users',
          onPress: () => fileReport({ audience: 'portal' }),
        },
        { label: 'Staff only', icon: 'lock', onPress: () => fileReport({ audience: 'internal' }) },
      ];
  const filingTitle = documentId ? 'Filed report' : 'Who can read it in Documents?';

  return (
    <Stack row wrap gap="sm">
      <Button grow compact icon="share" label="PDF report" busy={isSharing} onPress={shareReport} />
      {canFile && (
        <Button
          grow
          compact
          variant="secondary"
          icon={documentId ? 'check' : 'folder-plus'}
          label={documentId ? 'Filed' : 'File report'}
          busy={filing.isPending}
          onPress={() => showActions({ title: filingTitle, actions: filingActions })}
        />
      )}
    </Stack>
  );
}
