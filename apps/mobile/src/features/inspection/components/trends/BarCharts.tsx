import type { InspectionTrends } from '@toeboard/contracts';
import { sumBy } from '@toeboard/shared';
import type { ReactNode } from 'react';
import type { Tone } from '../../../../shared/theme';
import { Card, ProgressBar, Section, Stack, Text } from '../../../../shared/ui';
import { EmptyChart } from './EmptyChart';

/** From the newest age range to the oldest. */
const AGE_TONES: Tone[] = ['info', 'warning', 'danger', 'danger'];

interface Bar {
  label: string;
  detail?: string;
  count: number;
  tone?: Tone;
}

function BarChart({ bars, emptyMessage }: { bars: Bar[]; emptyMessage: string }): ReactNode {
  const totalCount = sumBy(bars, ({ count }) => count);
  if (totalCount === 0) return <EmptyChart message={emptyMessage} />;
  return (
    <Card>
      {bars.map(({ label, detail, count, tone }, index) => (
        <Stack key={index} accessible gap="xs">
          <Stack row align="flex-end">
            <Stack fill gap="none">
              <Text variant="label">{label}</Text>
              {detail && (
                <Text variant="caption" color="muted">
                  {detail}
                </Text>
              )}
            </Stack>
            <Text variant="mono">{count}</Text>
          </Stack>
          <Stack aria-hidden>
            <ProgressBar label={label} value={count / totalCount} tone={tone} />
          </Stack>
        </Stack>
      ))}
    </Card>
  );
}

export function FailureChart({ trends }: { trends: InspectionTrends }): ReactNode {
  const bars = trends.frequentFailures.map(({ label, templateName, failureCount }): Bar => ({
    label,
    detail: templateName,
    count: failureCount,
    tone: 'danger',
  }));
  return (
    <Section title="Items that fail most">
      <BarChart bars={bars} emptyMessage={`No item has failed in ${trends.weeks.length} weeks.`} />
    </Section>
  );
}

export function ActionAgeChart({ trends }: { trends: InspectionTrends }): ReactNode {
  const bars = trends.openActionsByAge.map(({ minAgeDays, count }, index, ranges): Bar => {
    const next = ranges[index + 1];
    const label = next
      ? `${minAgeDays}–${next.minAgeDays - 1} days`
      : `Over ${minAgeDays - 1} days`;
    return { label, count, tone: AGE_TONES[index] };
  });
  return (
    <Section title="Open actions by age">
      <BarChart bars={bars} emptyMessage="No corrective action is open." />
    </Section>
  );
}
