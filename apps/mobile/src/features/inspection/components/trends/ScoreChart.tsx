import type { InspectionTrends } from '@toeboard/contracts';
import { formatDate, formatScore, getScoreTone } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../../../shared/theme';
import { Card, Stack, Text } from '../../../../shared/ui';
import { EmptyChart } from './EmptyChart';

const MAX_BAR_HEIGHT = 80;

export function ScoreChart({ weeks }: Pick<InspectionTrends, 'weeks'>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  if (weeks.every(({ score }) => score === null)) {
    return <EmptyChart message={`No inspection has been scored in ${weeks.length} weeks.`} />;
  }
  return (
    <Card>
      <Stack row gap="none" align="flex-end">
        {weeks.map((week) => (
          <View
            key={week.endsOn}
            accessible
            role="img"
            aria-label={`Week to ${formatDate(week.endsOn)}: ${formatScore(week)}`}
            style={styles.column}
          >
            <Text variant="mono" color="muted" allowFontScaling={false} style={styles.value}>
              {week.score}
            </Text>
            <View
              style={[
                styles.bar,
                {
                  height: ((week.score ?? 0) / 100) * MAX_BAR_HEIGHT,
                  backgroundColor:
                    colors[
                      week.score === null ? 'hairline' : (`${getScoreTone(week)}Fill` as const)
                    ],
                },
              ]}
            />
          </View>
        ))}
      </Stack>
      <Stack row justify="space-between">
        <Text variant="caption" color="muted">
          {weeks.length} weeks ago
        </Text>
        <Text variant="caption" color="muted">
          Last 7 days
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ space, type }) => ({
  column: { flex: 1, alignItems: 'center' },
  value: { fontSize: type.tab.fontSize },
  bar: { width: '60%', maxWidth: space.xxl, minHeight: space.xs, borderRadius: space.xs },
}));
