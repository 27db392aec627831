import { formatInstant, formatScore, getScoreTone } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useOrganization } from '../../../shared/session';
import { SyncBadge } from '../../../shared/sync';
import { Badge, Row, Text } from '../../../shared/ui';
import type { LocalInspection } from '../hooks/useInspections';
import { describeSubject } from '../services/inspection-draft';

export function InspectionRow({ inspection }: { inspection: LocalInspection }): ReactNode {
  const navigation = useAppNavigation();
  const { timeZone } = useOrganization();
  return (
    <Row
      title={inspection.templateName}
      subtitle={describeSubject(inspection)}
      trailing={
        <>
          <Badge mono label={formatScore(inspection)} tone={getScoreTone(inspection)} />
          {inspection.entry ? (
            <SyncBadge entry={inspection.entry} />
          ) : (
            <Text variant="mono" color="muted">
              {formatInstant(timeZone, inspection.finishedAt, 'dd MMM yyyy')}
            </Text>
          )}
        </>
      }
      onPress={() => navigation.navigate('Inspection', { inspectionId: inspection.id })}
    />
  );
}
