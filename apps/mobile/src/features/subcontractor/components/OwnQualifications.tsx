import { useState, type ReactNode } from 'react';
import { useEvaluation } from '../../compliance/hooks/useEvaluation';
import { QualificationSection } from '../../qualification/components/QualificationSection';
import type { SubcontractorProps } from './SubcontractorLoader';

/** A contact's list has only their own company, so its records are shown below that row. */
export function OwnQualifications({ subcontractor, portal }: SubcontractorProps): ReactNode {
  const evaluation = useEvaluation(subcontractor);
  const [openRecordId, setOpenRecordId] = useState<string>();
  return (
    <QualificationSection
      portal={portal}
      holder={{ subcontractorId: subcontractor.id }}
      evaluation={evaluation}
      openRecordId={openRecordId}
      onOpenRecord={setOpenRecordId}
    />
  );
}
