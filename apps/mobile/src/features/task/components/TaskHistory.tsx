import type { Task } from '@toeboard/contracts';
import { formatInstant } from '@toeboard/shared';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRead } from '../../../shared/api';
import { useOrganization } from '../../../shared/session';
import { makeStyles } from '../../../shared/theme';
import { QueryFallback, Section, Stack, Text } from '../../../shared/ui';
import { describeEvent } from '../services/task-events';
import { HIDDEN_NAME } from '../services/task-labels';
import { defineTaskEventList } from '../services/task-reads';

const COLLAPSED_ENTRY_COUNT = 4;
const BULLET_SIZE = 8;

interface HistoryEntryProps {
  actorName: string | null;
  description: string;
  at: string;
}

const HistoryEntry = memo(function HistoryEntry({
  actorName,
  description,
  at,
}: HistoryEntryProps): ReactNode {
  const styles = useStyles();
  const { timeZone } = useOrganization();
  return (
    <Stack row align="flex-start">
      <View style={styles.bullet} />
      <Stack fill gap="none">
        <Text variant="detail">{`${actorName ?? HIDDEN_NAME} ${description}`}</Text>
        <Text variant="mono" color="muted">
          {formatInstant(timeZone, at)}
        </Text>
      </Stack>
    </Stack>
  );
});

/** The task's changes, newest first. */
export function TaskHistory({ task, isUnsent }: { task: Task; isUnsent: boolean }): ReactNode {
  const events = useRead(isUnsent ? null : defineTaskEventList(task.id));
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = [
    {
      id: 'creation',
      actorName: task.creatorName,
      description: 'created this task',
      at: task.createdAt,
    },
    ...(events.data ?? []).map((event) => ({ ...event, description: describeEvent(event) })),
  ].reverse();
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);

  return (
    <Section
      title="History"
      action={
        visibleEntries.length < entries.length && {
          label: `Show all ${entries.length}`,
          onPress: () => setIsExpanded(true),
        }
      }
    >
      {events.error && <QueryFallback inline query={events} />}
      {visibleEntries.map(({ id, actorName, description, at }) => (
        <HistoryEntry key={id} actorName={actorName} description={description} at={at} />
      ))}
    </Section>
  );
}

const useStyles = makeStyles(({ colors, radius, type }) => ({
  bullet: {
    width: BULLET_SIZE,
    height: BULLET_SIZE,
    marginTop: (type.detail.lineHeight - BULLET_SIZE) / 2,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
}));
