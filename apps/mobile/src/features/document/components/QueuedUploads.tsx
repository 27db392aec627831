import type { ReactNode } from 'react';
import { FileIcon, formatFileSize } from '../../../shared/files';
import { useQueue, useQueuedEntries, type QueueEntry } from '../../../shared/offline';
import { SyncStatus } from '../../../shared/sync';
import { IconButton, Row, RowGroup, useConfirm } from '../../../shared/ui';
import {
  uploadFirstVersionWrite,
  uploadVersionWrite,
  type NewDocument,
} from '../services/document-writes';
import { THUMBNAIL_SIZE } from './DocumentThumbnail';

interface QueuedUploadsProps {
  isShown(upload: NewDocument): boolean;
  /** The read that will contain the uploaded files. A finished upload stays until it is refetched. */
  readResult: { fetchedAt: number };
}

function UploadRow({ entry }: { entry: QueueEntry<NewDocument> }): ReactNode {
  const queue = useQueue();
  const confirm = useConfirm();
  const { file, input } = entry;

  async function cancelUpload(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancel this upload?',
      message: `"${input.title}" will not be sent, nor will any change that is waiting for it.`,
      confirmLabel: 'Cancel upload',
      cancelLabel: 'Keep',
      destructive: true,
    });
    if (!isConfirmed) return;
    queue.discard(entry.id);
    // A first version depends only on the creation of its document.
    if (entry.kind === uploadFirstVersionWrite.kind) entry.dependsOn.forEach(queue.discard);
  }

  if (!file) return null;
  return (
    <Row
      title={input.title}
      subtitle={`${file.fileName} · ${formatFileSize(file.sizeBytes)}`}
      leading={<FileIcon mimeType={file.mimeType} size={THUMBNAIL_SIZE} />}
      endControl={
        entry.state === 'pending' && (
          <IconButton
            variant="plain"
            icon="x"
            label={`Cancel upload of ${input.title}`}
            onPress={() => void cancelUpload()}
          />
        )
      }
    >
      <SyncStatus entry={entry} />
    </Row>
  );
}

/** The uploads that are still on the device, with progress, Retry and Cancel. */
export function QueuedUploads({ isShown, readResult }: QueuedUploadsProps): ReactNode {
  const entries = [
    ...useQueuedEntries(uploadFirstVersionWrite, readResult),
    ...useQueuedEntries(uploadVersionWrite, readResult),
  ].filter(({ input }) => isShown(input));

  if (entries.length === 0) return null;
  return (
    <RowGroup>
      {entries.map((entry) => (
        <UploadRow key={entry.id} entry={entry} />
      ))}
    </RowGroup>
  );
}
