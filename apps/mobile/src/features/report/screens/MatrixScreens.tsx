import type { ReactNode } from 'react';
import { usePortal } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { QueryScreen, Screen } from '../../../shared/ui';
import { MatrixView } from '../components/MatrixView';

const TITLE = 'Matrix';

export function PortalMatrixScreen({ route }: ScreenProps<'PortalMatrix'>): ReactNode {
  return (
    <QueryScreen query={usePortal(route.params.portalId)} title={TITLE}>
      {(portal) => (
        <Screen title={TITLE} subtitle={portal.name}>
          <MatrixView portal={portal} />
        </Screen>
      )}
    </QueryScreen>
  );
}

export function OrganizationMatrixScreen(): ReactNode {
  return (
    <Screen title={TITLE} subtitle="All active portals">
      <MatrixView />
    </Screen>
  );
}
