import type { VersionHistoryEntry } from '@toeboard/contracts';
import { formatInstant, joinDetails } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { usePagedList } from '../../../shared/api';
import { formatFileSize, useOpenFile } from '../../../shared/files';
import { useOrganization } from '../../../shared/session';
import { QueryList, Row, Sheet, Text, type SheetControl } from '../../../shared/ui';
import { defineVersionPages, type DocumentWithFile } from '../services/document-reads';
import { DocumentThumbnail } from './DocumentThumbnail';

function VersionRow({
  entry,
  isCurrent,
}: {
  entry: VersionHistoryEntry;
  isCurrent: boolean;
}): ReactNode {
  const openFile = useOpenFile();
  const uploadTime = formatInstant(useOrganization().timeZone, entry.uploadedAt);
  const title = `Version ${entry.version}`;
  return (
    <Row
      title={title}
      subtitle={joinDetails([entry.uploaderName, uploadTime])}
      leading={<DocumentThumbnail version={entry} />}
      chevron
      onPress={() => void openFile(entry, isCurrent ? title : `${title} (replaced)`)}
    >
      <Text variant="caption" color="muted" numberOfLines={1}>
        {formatFileSize(entry.sizeBytes)} · {entry.fileName}
      </Text>
    </Row>
  );
}

export function VersionsSheet({
  document,
  ...sheet
}: SheetControl & { document: DocumentWithFile }): ReactNode {
  const versions = usePagedList(defineVersionPages(document.id));
  // Either read can be the older one when both come from the cache.
  const currentVersion = Math.max(document.currentVersion, versions.items[0]?.version ?? 0);
  return (
    <Sheet {...sheet} tall title="Versions" subtitle={document.title}>
      <QueryList
        query={versions}
        items={versions.items}
        keyExtractor={({ fileKey }) => fileKey}
        getSectionTitle={({ version }) => (version === currentVersion ? 'Current' : 'Earlier')}
        empty={{ icon: 'layers', title: 'No versions yet' }}
        renderItem={(entry) => (
          <VersionRow entry={entry} isCurrent={entry.version === currentVersion} />
        )}
      />
    </Sheet>
  );
}
