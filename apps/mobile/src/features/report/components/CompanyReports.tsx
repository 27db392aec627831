import type { Portal, Subcontractor } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useRead } from '../../../shared/api';
import { Row, RowGroup, Spinner } from '../../../shared/ui';
import { defineSubcontractorRead } from '../../subcontractor/services/subcontractor-reads';
import { useExport } from '../hooks/useExport';
import { CoverTimeline } from './CoverTimeline';

function AuditPackRow({
  portal,
  subcontractor,
}: {
  portal: Portal;
  subcontractor: Subcontractor;
}): ReactNode {
  const company = { subcontractorId: subcontractor.id, name: subcontractor.companyName };
  const { startExport, isExporting } = useExport({ portal, company });
  return (
    <RowGroup>
      <Row
        icon="download"
        title="Audit pack"
        subtitle="Its proof, for today or a past date"
        chevron={!isExporting}
        indicator={isExporting && <Spinner label="Preparing the audit pack" />}
        disabled={isExporting}
        onPress={() => startExport()}
      />
    </RowGroup>
  );
}

export function CompanyReports({
  portal,
  subcontractorId,
}: {
  portal: Portal;
  subcontractorId: string;
}): ReactNode {
  const subcontractor = useRead(defineSubcontractorRead(subcontractorId)).data;
  if (!subcontractor) return null;
  return (
    <>
      <CoverTimeline requirements={subcontractor.requirements} />
      <AuditPackRow portal={portal} subcontractor={subcontractor} />
    </>
  );
}
