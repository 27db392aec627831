import type { ReactNode } from 'react';
import { useEntryStatus, useQueue, type QueueEntry } from '../offline';
import { isUnsent } from '../offline/queue/entry';
import { useSession } from '../session';
import { Badge, Button, Icon, ProgressBar, Stack, Text } from '../ui';
import { useConfirmDiscard } from './useConfirmDiscard';

interface SyncStatusProps {
  entry: QueueEntry | undefined;
  /** Offers Discard on a pending entry too. */
  isDiscardable?: boolean;
}

function UnsentBadge({ entry }: { entry: QueueEntry }): ReactNode {
  const { rejection, progress } = useEntryStatus(entry);
  if (rejection) return <Badge tone="danger" icon="alert-circle" label="Not sent" />;
  const isUploading = progress !== undefined;
  return (
    <Stack row gap="xs">
      <Icon name={isUploading ? 'upload' : 'clock'} size={13} color="muted" />
      <Text variant="caption" color="muted">
        {isUploading ? `Uploading ${Math.round(progress * 100)}%` : 'Pending'}
      </Text>
    </Stack>
  );
}

function UnsentStatus({
  entry,
  isDiscardable,
}: SyncStatusProps & { entry: QueueEntry }): ReactNode {
  const { rejection, progress, isRetrying } = useEntryStatus(entry);
  const { isOnline } = useSession();
  const { retry } = useQueue();
  const confirmDiscard = useConfirmDiscard();
  const canRetry = rejection !== undefined || (isOnline && isRetrying && progress === undefined);

  return (
    <Stack gap="xs">
      <Stack row wrap gap="lg" style={{ rowGap: 0 }}>
        <UnsentBadge entry={entry} />
        {(canRetry || isDiscardable) && (
          <Stack row wrap gap="lg">
            {canRetry && <Button variant="link" label="Retry" onPress={() => retry(entry.id)} />}
            <Button variant="plain" label="Discard" onPress={() => void confirmDiscard(entry)} />
          </Stack>
        )}
      </Stack>
      {rejection && (
        <Text role="alert" variant="caption" color="danger">
          {rejection.id === entry.id ? rejection.reason : `${rejection.label}: ${rejection.reason}`}
        </Text>
      )}
      {!rejection && progress !== undefined && <ProgressBar label={entry.label} value={progress} />}
    </Stack>
  );
}

/** The state of an unsent entry with no buttons, for use inside a pressable row. */
export function SyncBadge({ entry }: Pick<SyncStatusProps, 'entry'>): ReactNode {
  return entry && isUnsent(entry) ? <UnsentBadge entry={entry} /> : null;
}

/** "Pending", upload progress, or "Not sent" with the reason, Retry and Discard. */
export function SyncStatus({ entry, isDiscardable }: SyncStatusProps): ReactNode {
  return entry && isUnsent(entry) ? (
    <UnsentStatus entry={entry} isDiscardable={isDiscardable} />
  ) : null;
}
