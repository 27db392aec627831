import { sumBy } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useRead } from '../../../../shared/api';
import { Section, StatRow } from '../../../../shared/ui';
import { useHazardList } from '../../../hazard/hooks/useHazards';
import { defineTrendsRead } from '../../services/inspection-reads';
import { ScoreChart } from './ScoreChart';

function formatHazardCount({
  data,
  items,
  hasNextPage,
}: ReturnType<typeof useHazardList>): number | string {
  if (!data) return '–';
  return hasNextPage ? `${items.length}+` : items.length;
}

export function TrendsOverview({ portalId }: { portalId: string }): ReactNode {
  const navigation = useAppNavigation();
  const trends = useRead(defineTrendsRead(portalId)).data;
  const newHazards = useHazardList(portalId, 'new');
  if (!trends) return null;

  const openActions = (): void => navigation.navigate('CorrectiveActions', { portalId });
  const openTrends = (): void => navigation.navigate('InspectionTrends', { portalId });
  return (
    <>
      <StatRow
        stats={[
          {
            label: 'Open actions',
            value: sumBy(trends.openActionsByAge, ({ count }) => count),
            tone: 'danger',
            onPress: openActions,
          },
          {
            label: 'To verify',
            value: trends.unverifiedActionCount,
            tone: 'info',
            onPress: openActions,
          },
          {
            label: 'New hazards',
            value: formatHazardCount(newHazards),
            tone: 'warning',
            onPress: () => navigation.navigate('Hazards', { portalId }),
          },
        ]}
      />
      {trends.weeks.some(({ score }) => score !== null) && (
        <Section title="Score by week" action={{ label: 'All trends', onPress: openTrends }}>
          <ScoreChart weeks={trends.weeks} />
        </Section>
      )}
    </>
  );
}
