import {
  dateIn,
  daysBetween,
  formatDate,
  formatInstant,
  getRosterProblem,
  type GateContext,
} from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useCache } from '../../../shared/api';
import { useSession } from '../../../shared/session';
import { makeStyles } from '../../../shared/theme';
import { Icon, Notice, Stack, Text } from '../../../shared/ui';
import { useGateContext } from '../hooks/useGateContext';
import type { RosterCopy } from '../services/gate-api';

/** `06:52 today`, `06:52 yesterday` or `06:52 on 02 Jan 2027`. */
function formatRosterTime({ generatedAt, timeZone, now }: GateContext): string {
  const generatedOn = dateIn(timeZone, generatedAt);
  const ageInDays = daysBetween(generatedOn, dateIn(timeZone, new Date(now)));
  const day = ['today', 'yesterday'][ageInDays] ?? `on ${formatDate(generatedOn)}`;
  return `${formatInstant(timeZone, generatedAt, 'HH:mm')} ${day}`;
}

interface RosterStatusProps {
  copy: RosterCopy;
  /** Omits the warning, to leave room for a result. */
  compact: boolean;
}

/** The copy's age, with a warning while it cannot clear anyone. */
export function RosterStatus({ copy, compact }: RosterStatusProps): ReactNode {
  const styles = useStyles();
  const { isOnline } = useSession();
  const cache = useCache();
  const context = useGateContext(copy);
  const age = `${isOnline ? 'Data' : 'Offline · data'} from ${formatRosterTime(context)}`;
  const problem = getRosterProblem(context);

  if (problem && !compact) {
    return (
      <Notice
        tone="warning"
        title={age}
        message={problem}
        action={{ label: 'Update', onPress: () => void cache.invalidate(['worker']) }}
      />
    );
  }
  return (
    <Stack row gap="sm" justify="center">
      <Icon name={isOnline ? 'refresh-cw' : 'wifi-off'} size={14} color="muted" />
      <Text variant="caption" color="muted" style={styles.text}>
        {age}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(() => ({ text: { flexShrink: 1 } }));
