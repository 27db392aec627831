import type { Document } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useQueue, useQueuedEntries } from '../../../shared/offline';
import { SyncStatus } from '../../../shared/sync';
import { Button, Card, Notice, Stack, Text, triggerHaptic, useToast } from '../../../shared/ui';
import { confirmReadWrite, findConfirmation } from '../services/document-writes';

interface ReadConfirmationProps {
  document: Document;
  /** The read that `document` came from. */
  readResult: { fetchedAt: number };
}

/** Asks a requested reader to confirm the current version, or shows that they have. */
export function ReadConfirmation({ document, readResult }: ReadConfirmationProps): ReactNode {
  const { id, title, currentVersion: version, readState } = document;
  const queue = useQueue();
  const toast = useToast();
  const entry = findConfirmation(useQueuedEntries(confirmReadWrite, readResult), document);

  function confirmRead(): void {
    try {
      queue.enqueue(confirmReadWrite, { id, title, version });
      triggerHaptic();
    } catch (error) {
      toast.error(error);
    }
  }

  if (entry || readState === 'confirmed') {
    const tone = entry?.state === 'rejected' ? 'warning' : 'success';
    return (
      <Stack gap="xs">
        <Notice tone={tone} message={`You confirmed that you read version ${version}.`} />
        <SyncStatus entry={entry} />
      </Stack>
    );
  }
  if (readState === null) return null;
  return (
    <Card tone="accent">
      <Text variant="detail">You are asked to read this document and confirm that you have.</Text>
      <Button compact icon="check" label={`I have read version ${version}`} onPress={confirmRead} />
    </Card>
  );
}
