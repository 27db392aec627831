import type { ReactNode } from 'react';
import { usePortal } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { QueryScreen } from '../../../shared/ui';
import { InspectionResult } from '../components/result/InspectionResult';
import { InspectionRunner } from '../components/run/InspectionRunner';
import { useInspection } from '../hooks/useInspections';

export function InspectionScreen({ route }: ScreenProps<'Inspection'>): ReactNode {
  const { draft, finished } = useInspection(route.params.inspectionId);
  const portalQuery = usePortal((draft ?? finished.data)?.portalId);
  return draft ? (
    <QueryScreen query={portalQuery} title="Inspection">
      {(portal) => <InspectionRunner key={draft.id} draft={draft} portal={portal} />}
    </QueryScreen>
  ) : (
    <QueryScreen query={finished} title="Inspection">
      {(inspection) => (
        <InspectionResult key={inspection.id} inspection={inspection} portal={portalQuery.data} />
      )}
    </QueryScreen>
  );
}
