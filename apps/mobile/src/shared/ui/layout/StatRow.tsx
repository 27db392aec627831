import { formatNumber } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '../../theme';
import { selectedState } from '../basics/selected-state';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { Card } from './Card';

export interface Stat {
  label: string;
  value: number | string;
  tone?: Tone;
  selected?: boolean;
  onPress?(): void;
}

function Figure({ label, value, tone, selected, onPress }: Stat): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const figure = typeof value === 'number' ? formatNumber(value) : value;
  const content = (
    <>
      <Text variant="figure" color={value === 0 ? 'muted' : tone}>
        {figure}
      </Text>
      <Text variant="caption" color={selected ? 'text' : 'muted'}>
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.stat}>{content}</View>;
  return (
    <Tappable
      haptic
      aria-label={`${figure} ${label}`}
      {...selectedState(selected)}
      onPress={onPress}
      style={[styles.stat, selected && { backgroundColor: colors[`${tone ?? 'neutral'}Tint`] }]}
    >
      {content}
    </Tappable>
  );
}

export function StatRow({ stats }: { stats: readonly Stat[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card flush style={styles.row}>
      {stats.map((stat) => (
        <Figure key={stat.label} {...stat} />
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', padding: space.sm },
  stat: { flexGrow: 1, padding: 6, borderRadius: radius.sm },
}));
