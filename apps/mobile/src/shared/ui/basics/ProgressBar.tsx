import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone = 'accent' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, styles.track]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors[`${tone}Fill`] }} />
    </View>
  );
}

/** Shares of a whole, side by side. It is decoration: say the figures in words beside it. */
export function ShareBar({
  parts,
}: {
  parts: readonly { value: number; tone: Tone }[];
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {parts
        .filter(({ value }) => value > 0)
        .map(({ value, tone }, index) => (
          <View
            key={index}
            style={[styles.part, { flex: value, backgroundColor: colors[`${tone}Fill`] }]}
          />
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  bar: { height: 6, flexDirection: 'row', gap: 2, borderRadius: radius.full, overflow: 'hidden' },
  track: { backgroundColor: colors.hairline },
  part: { minWidth: 6 },
}));
