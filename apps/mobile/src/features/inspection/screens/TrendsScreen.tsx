import { calculateScore, formatScore, getScoreTone, sumBy } from '@toeboard/shared';
import type { InspectionTrends } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { usePortal, useRead } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import {
  Column,
  Columns,
  NotAllowedScreen,
  QueryView,
  Screen,
  Section,
  StatRow,
} from '../../../shared/ui';
import { ActionAgeChart, FailureChart } from '../components/trends/BarCharts';
import { ScoreChart } from '../components/trends/ScoreChart';
import { defineTrendsRead } from '../services/inspection-reads';

function Totals({ weeks }: Pick<InspectionTrends, 'weeks'>): ReactNode {
  const total = calculateScore(
    sumBy(weeks, ({ passedCount }) => passedCount),
    sumBy(weeks, ({ failedCount }) => failedCount),
  );
  if (total.score === null) return null;
  return (
    <StatRow
      stats={[
        {
          label: `Last ${weeks.length} weeks`,
          value: formatScore(total),
          tone: getScoreTone(total),
        },
        { label: 'Passed', value: total.passedCount },
        { label: 'Failed', value: total.failedCount },
      ]}
    />
  );
}

export function TrendsScreen({ route }: ScreenProps<'InspectionTrends'>): ReactNode {
  const { portalId } = route.params;
  const portal = usePortal(portalId).data;
  const query = useRead(defineTrendsRead(portalId));
  // A client can read no inspection, so its trends would report that nothing has failed.
  if (portal?.role === 'client') return <NotAllowedScreen title="Trends" />;
  return (
    <Screen title="Trends" subtitle={portal?.name}>
      <QueryView query={query}>
        {(trends) => (
          <>
            <Totals weeks={trends.weeks} />
            <Section title="Score by week">
              <ScoreChart weeks={trends.weeks} />
            </Section>
            <Columns>
              <Column>
                <FailureChart trends={trends} />
              </Column>
              <Column>
                <ActionAgeChart trends={trends} />
              </Column>
            </Columns>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
