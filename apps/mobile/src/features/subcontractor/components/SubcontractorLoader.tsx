import type { Portal, Subcontractor } from '@toeboard/contracts';
import { can, type PortalAction } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { usePortal, useRead } from '../../../shared/api';
import { NotAllowedScreen, QueryScreen } from '../../../shared/ui';
import { defineSubcontractorRead } from '../services/subcontractor-reads';

export interface SubcontractorProps {
  subcontractor: Subcontractor;
  portal: Portal;
}

interface SubcontractorLoaderProps {
  subcontractorId: string;
  /** The screen's title while it loads. */
  title: string;
  /** The screen is refused to a user who may not take this action on the portal. */
  requiredAction?: PortalAction;
  children(props: SubcontractorProps): ReactNode;
}

/** Renders a screen once the subcontractor and its portal have loaded. */
export function SubcontractorLoader({
  subcontractorId,
  title,
  requiredAction,
  children,
}: SubcontractorLoaderProps): ReactNode {
  const subcontractorQuery = useRead(defineSubcontractorRead(subcontractorId));
  const portalQuery = usePortal(subcontractorQuery.data?.portalId);
  return (
    <QueryScreen query={subcontractorQuery} title={title}>
      {(subcontractor) => (
        <QueryScreen key={subcontractor.id} query={portalQuery} title={title}>
          {(portal) =>
            requiredAction && !can(portal, requiredAction) ? (
              <NotAllowedScreen title={title} />
            ) : (
              children({ subcontractor, portal })
            )
          }
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
