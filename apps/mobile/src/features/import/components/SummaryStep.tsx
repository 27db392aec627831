import type { Import } from '@toeboard/contracts';
import { counted, joinDetails } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Button, Notice, Screen, StatRow } from '../../../shared/ui';
import { listProblemItems, listSummaryStats } from '../services/preview-items';
import { PreviewList } from './PreviewList';

function formatResult({
  recordsCreated,
  recordsRevoked,
  workersCreated,
  newTypes,
}: Import): string {
  return joinDetails([
    counted(recordsCreated, 'new record'),
    recordsRevoked > 0 && counted(recordsRevoked, 'revoked record'),
    workersCreated > 0 && counted(workersCreated, 'new worker'),
    newTypes.length > 0 && counted(newTypes.length, 'new type'),
  ]);
}

export function SummaryStep({ result }: { result: Import }): ReactNode {
  const { portalId, fileName, created, updated, problemCount } = result;
  const navigation = useAppNavigation();
  const openSubcontractors = (): void =>
    navigation.popTo('PortalHome', { portalId, tab: 'subcontractors' });

  return (
    <Screen
      narrow
      title="Import finished"
      subtitle={fileName}
      footer={<Button label="See who is cleared" onPress={openSubcontractors} />}
    >
      <PreviewList
        header={
          <>
            <Notice
              tone="success"
              title={`${counted(created + updated, 'company', 'companies')} imported`}
              message={formatResult(result)}
            />
            <StatRow stats={listSummaryStats(result)} />
            {problemCount > 0 && (
              <Notice message="Correct the problems in your file and import it again. Only the corrections will be added." />
            )}
          </>
        }
        items={listProblemItems(result)}
        totalCount={problemCount}
        empty={{
          icon: 'check-circle',
          tone: 'success',
          title: 'Every row was read',
          message: 'From now on you are warned before anything expires.',
        }}
      />
    </Screen>
  );
}
