import type { Matrix } from '@toeboard/contracts';
import {
  counted,
  countExpiriesByWeek,
  FORECAST_WEEK_COUNT,
  formatDate,
  formatNumber,
  sumBy,
} from '@toeboard/shared';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useIsSmallPhone, useIsWide } from '../../../shared/theme';
import { Card, Stack, Text } from '../../../shared/ui';

const MAX_BAR_HEIGHT = 28;
const MIN_BAR_HEIGHT = 2;
const BAR_MARGIN = 2;
const PHONE_WEEKS_PER_LABEL = 3;
/** On a small phone, adjacent counts above this touch at the default font size. */
const MAX_TWO_DIGIT_COUNT = 99;
/** Twelve figures must fit side by side. Screen readers get the same values from the label. */
const MAX_FONT_SCALE = 1.2;

/** A week's column on a phone fits three characters. */
function abbreviateCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.round(count / 1000)}k`;
}

interface ExpiryChartProps {
  matrix: Matrix;
  /** Whether the table is filtered to the rows that the chart counts. */
  isSelected: boolean;
  onPress(): void;
}

export function ExpiryChart({ matrix, isSelected, onPress }: ExpiryChartProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const isSmallPhone = useIsSmallPhone();
  const weeks = useMemo(
    () =>
      countExpiriesByWeek(matrix).map(({ startsOn, expiryCount }) => ({
        label: formatDate(startsOn, 'd MMM'),
        expiryCount,
      })),
    [matrix],
  );
  const totalCount = sumBy(weeks, ({ expiryCount }) => expiryCount);
  const maxCount = Math.max(...weeks.map(({ expiryCount }) => expiryCount));
  const period = `within ${FORECAST_WEEK_COUNT} weeks`;
  if (totalCount === 0) {
    return (
      <Text variant="caption" color="muted">
        Nothing expires {period}.
      </Text>
    );
  }

  const description = weeks
    .filter(({ expiryCount }) => expiryCount > 0)
    .map(({ label, expiryCount }) => `${expiryCount} in the week from ${label}`)
    .join(', ');
  const isDense = isSmallPhone && maxCount > MAX_TWO_DIGIT_COUNT;
  const labelledWeeks = weeks.filter((_, index) => isWide || index % PHONE_WEEKS_PER_LABEL === 0);

  return (
    <Card
      onPress={onPress}
      style={[styles.card, isWide && styles.wideCard, isSelected && styles.selected]}
    >
      <Stack row={!isWide} wrap={!isWide} gap={isWide ? 'none' : 'xs'}>
        <Text variant={isWide ? 'heading' : 'label'}>
          {counted(totalCount, 'expiry', 'expiries')}
        </Text>
        <Text variant="detail" color="muted">
          {period}
        </Text>
        <Text variant="small" color="accent" style={!isWide && styles.action}>
          {isSelected ? 'Show all' : 'Show these'}
        </Text>
      </Stack>
      <Stack accessible role="img" aria-label={description} fill={isWide} gap="xs">
        <Stack row gap="none" align="flex-end">
          {weeks.map(({ label, expiryCount }) => (
            <View key={label} style={styles.week}>
              {expiryCount > 0 && (
                <Text
                  variant="tab"
                  align="center"
                  numberOfLines={1}
                  maxFontSizeMultiplier={isDense ? 1 : MAX_FONT_SCALE}
                  style={[styles.count, isDense && styles.denseCount]}
                >
                  {isWide ? formatNumber(expiryCount) : abbreviateCount(expiryCount)}
                </Text>
              )}
              <View
                style={[
                  expiryCount > 0 ? styles.bar : styles.emptyBar,
                  { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * expiryCount) / maxCount) },
                ]}
              />
            </View>
          ))}
        </Stack>
        <Stack row gap="none">
          {labelledWeeks.map(({ label }) => (
            <Text
              key={label}
              variant="tab"
              color="muted"
              align={isWide ? 'center' : undefined}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.week}
            >
              {label}
            </Text>
          ))}
        </Stack>
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, fonts, space }) => ({
  card: { gap: space.xs, paddingVertical: 10 },
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: space.xxxl },
  selected: { borderColor: colors.accent },
  action: { marginLeft: 'auto' },
  week: { flex: 1 },
  count: { fontFamily: fonts.mono },
  denseCount: { fontSize: 9 },
  bar: {
    marginHorizontal: BAR_MARGIN,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.warningFill,
  },
  emptyBar: { marginHorizontal: BAR_MARGIN, backgroundColor: colors.hairline },
}));
