import { counted, daysBetween, formatInstant, isTaskOverdue } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useEntryStatus, type QueueEntry } from '../../../shared/offline';
import { useOrganization, useToday } from '../../../shared/session';
import { SyncBadge, SyncStatus } from '../../../shared/sync';
import { Badge, Card, Notice, Stack, Text } from '../../../shared/ui';
import { getStatusBadge } from '../services/task-labels';
import type { LocalTask } from '../services/task-overlay';

/** Sits among the badges, so that a write in flight does not move the status buttons. */
function PendingBadge({ entry }: { entry: QueueEntry }): ReactNode {
  return useEntryStatus(entry).rejection ? null : <SyncBadge entry={entry} />;
}

function RejectionCard({ entry }: { entry: QueueEntry }): ReactNode {
  if (!useEntryStatus(entry).rejection) return null;
  return (
    <Card>
      <Stack gap="none">
        <Text variant="label">{entry.label}</Text>
        <SyncStatus entry={entry} />
      </Stack>
    </Card>
  );
}

export function TaskSummary({ task }: { task: LocalTask }): ReactNode {
  const today = useToday();
  const { timeZone } = useOrganization();
  const { unsentEntries = [] } = task;
  const latestEntry = unsentEntries.at(-1);
  return (
    <Stack>
      <Text selectable role="heading" aria-level={2} variant="title">
        {task.title}
      </Text>
      <Stack row wrap gap="sm" aria-live="polite">
        <Badge {...getStatusBadge(task)} />
        {task.correctiveAction && <Badge icon="tool" label="Corrective action" />}
        {task.dueOn && isTaskOverdue(task, today) && (
          <Badge
            tone="danger"
            icon="alert-circle"
            label={`${counted(daysBetween(task.dueOn, today), 'day')} overdue`}
          />
        )}
        {latestEntry && <PendingBadge entry={latestEntry} />}
      </Stack>
      {unsentEntries.map((entry) => (
        <RejectionCard key={entry.id} entry={entry} />
      ))}
      {task.description ? <Text selectable>{task.description}</Text> : null}
      {task.completedAt && (
        <Notice
          tone="success"
          icon="check"
          message={`Completed ${formatInstant(timeZone, task.completedAt)}`}
        />
      )}
    </Stack>
  );
}
