import { formatInstant } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useQueue, type QueueEntry } from '../../../shared/offline';
import { useSession } from '../../../shared/session';
import { SyncStatus, useUnsentChanges } from '../../../shared/sync';
import { Card, QueryList, Stack, Text } from '../../../shared/ui';

/** When the entry was queued and, for a user in several organizations, in which. */
function useEntryCaption({ orgId, queuedAt }: QueueEntry): string {
  const organizations = useSession().me?.organizations ?? [];
  const organization = organizations.find(({ id }) => id === orgId);
  if (!organization) return 'For an organization you are no longer in';
  const time = formatInstant(organization.timeZone, new Date(queuedAt));
  return organizations.length > 1 ? `${time} · ${organization.name}` : time;
}

function UnsentCard({ entry }: { entry: QueueEntry }): ReactNode {
  const caption = useEntryCaption(entry);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">{entry.label}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
        {entry.preview ? <Text selectable>{entry.preview}</Text> : null}
        <SyncStatus isDiscardable entry={entry} />
      </Stack>
    </Card>
  );
}

/** Renders from the queue alone, so an entry is listed even when its portal is inaccessible. */
export function UnsentList(): ReactNode {
  const { failed, pending } = useUnsentChanges();
  const { flush } = useQueue();
  const entries = [...failed, ...pending];
  return (
    <QueryList
      layout="cards"
      query={{ data: entries, error: null, isFetching: false, refetch: flush }}
      items={entries}
      keyExtractor={(entry) => entry.id}
      getSectionTitle={(entry) => (failed.includes(entry) ? 'Needs attention' : 'Waiting to send')}
      renderItem={(entry) => <UnsentCard entry={entry} />}
      empty={{
        icon: 'check-circle',
        title: 'Everything is sent',
        message: 'Changes you make with no signal wait here until they reach the server.',
      }}
    />
  );
}
