import type { FollowUp, Portal } from '@toeboard/contracts';
import { counted } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Row, RowGroup } from '../../../shared/ui';

interface FollowUpRowsProps {
  portal: Portal;
  followUp: FollowUp;
}

export function FollowUpRows({ portal, followUp }: FollowUpRowsProps): ReactNode {
  const { portalId, newHazardCount, verifiableActionCount } = followUp;
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      {newHazardCount > 0 && (
        <Row
          chevron
          icon="alert-triangle"
          color="warning"
          title={counted(newHazardCount, 'new hazard report')}
          subtitle={portal.name}
          onPress={() => navigation.navigate('Hazards', { portalId, filter: 'new' })}
        />
      )}
      {verifiableActionCount > 0 && (
        <Row
          chevron
          icon="tool"
          title={`${counted(verifiableActionCount, 'corrective action')} to verify`}
          subtitle={portal.name}
          onPress={() => navigation.navigate('CorrectiveActions', { portalId })}
        />
      )}
    </RowGroup>
  );
}
