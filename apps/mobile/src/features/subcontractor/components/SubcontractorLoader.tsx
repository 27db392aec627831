import type { Portal, Subcontractor } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { usePortal, useRead } from '../../../shared/api';
import { QueryScreen } from '../../../shared/ui';
import { defineSubcontractorRead } from '../services/subcontractor-reads';

export interface SubcontractorProps {
  subcontractor: Subcontractor;
  portal: Portal;
}

interface SubcontractorLoaderProps {
  subcontractorId: string;
  /** The screen's title while it loads. */
  title: string;
  children(props: SubcontractorProps): ReactNode;
}

/** Renders a screen once the subcontractor and its portal have loaded. */
export function SubcontractorLoader({
  subcontractorId,
  title,
  children,
}: SubcontractorLoaderProps): ReactNode {
  const subcontractorQuery = useRead(defineSubcontractorRead(subcontractorId));
  const portalQuery = usePortal(subcontractorQuery.data?.portalId);
  return (
    <QueryScreen query={subcontractorQuery} title={title}>
      {(subcontractor) => (
        <QueryScreen key={subcontractor.id} query={portalQuery} title={title}>
          {(portal) => children({ subcontractor, portal })}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
