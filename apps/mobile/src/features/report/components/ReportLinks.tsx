import type { Portal } from '@toeboard/contracts';
import { MATRIX_TITLES } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useIsWide } from '../../../shared/theme';
import { Row } from '../../../shared/ui';
import { useExport } from '../hooks/useExport';
import { listExportKinds } from '../services/exports';
import { ExportButton } from './ExportButton';

/** A phone's header has no room for it, so there the portal's menu offers the export. */
export function PortalExportTool({ portal }: { portal: Portal }): ReactNode {
  return useIsWide() ? <ExportButton portal={portal} /> : null;
}

export function PortalReportRows({ portal, close }: { portal: Portal; close(): void }): ReactNode {
  const navigation = useAppNavigation();
  const { startExport } = useExport({ portal });
  const hasSubcontractors = portal.modules.includes('subcontractors');
  return (
    <>
      {hasSubcontractors && (
        <Row
          icon="grid"
          title={MATRIX_TITLES.company}
          onPress={() => {
            close();
            navigation.navigate('PortalMatrix', { portalId: portal.id });
          }}
        />
      )}
      {listExportKinds({ portal }).length > 0 && (
        <Row
          icon="download"
          title={hasSubcontractors ? 'Export or audit pack' : 'Export tasks'}
          onPress={() => {
            close();
            void startExport();
          }}
        />
      )}
    </>
  );
}

export function AdminReportRows(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Row
      chevron
      icon="grid"
      title="Matrix of all portals"
      onPress={() => navigation.navigate('OrganizationMatrix')}
    />
  );
}
