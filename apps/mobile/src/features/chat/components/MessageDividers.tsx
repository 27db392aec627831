import { dateIn, formatDayHeading } from '@toeboard/shared';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOrganization, useToday } from '../../../shared/session';
import { makeStyles } from '../../../shared/theme';
import { Text } from '../../../shared/ui';

interface DayDividerProps {
  instant: string;
  previousInstant: string | undefined;
}

/** Renders nothing unless the date differs from that of the previous message. */
export const DayDivider = memo(function DayDivider({
  instant,
  previousInstant,
}: DayDividerProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { timeZone } = useOrganization();
  const date = dateIn(timeZone, instant);
  if (previousInstant && dateIn(timeZone, previousInstant) === date) return null;
  return (
    <Text variant="overline" color="muted" align="center" style={styles.day}>
      {formatDayHeading(date, today)}
    </Text>
  );
});

export function LabelDivider({
  label,
  isAccent,
}: {
  label: string;
  isAccent?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <Text variant="overline" color={isAccent ? 'accent' : 'muted'}>
        {label}
      </Text>
      <View style={[styles.line, isAccent && styles.accentLine]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  day: { paddingTop: space.lg, paddingBottom: space.sm },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.hairline },
  accentLine: { backgroundColor: colors.accent },
}));
