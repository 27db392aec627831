import { counted } from '@toeboard/shared';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/feature';
import { usePortals } from '../../../shared/api';
import { formatFileSize } from '../../../shared/files';
import { Badge, Button, IconButton, QueryList, Row, Screen, useToast } from '../../../shared/ui';
import { REPLACED_BADGE } from '../components/DocumentRow';
import { DocumentThumbnail } from '../components/DocumentThumbnail';
import { useDownloads, useDownloadStore } from '../hooks/useDownloads';
import { useRemoveDownloads } from '../hooks/useRemoveDownloads';
import { isReplaced, sumBytes, type Download } from '../services/download-store';

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>): ReactNode {
  const store = useDownloadStore();
  const portals = usePortals().data;
  const removeDownloads = useRemoveDownloads();
  const toast = useToast();

  const getPortalName = ({ document }: Download): string =>
    portals?.find(({ id }) => id === document.portalId)?.name ?? '';
  const downloads = [...useDownloads()].sort(
    (a, b) =>
      getPortalName(a).localeCompare(getPortalName(b)) ||
      a.document.title.localeCompare(b.document.title),
  );
  const totalSize = formatFileSize(sumBytes(downloads));
  const refetch = (): Promise<void> => store.refreshDownloads().catch(toast.error);

  function renderDownload(download: Download): ReactNode {
    const { document, savedVersion } = download;
    return (
      <Row
        title={document.title}
        subtitle={`Version ${savedVersion.version} · ${formatFileSize(savedVersion.sizeBytes)}`}
        leading={<DocumentThumbnail version={savedVersion} />}
        trailing={isReplaced(download) && <Badge {...REPLACED_BADGE} />}
        onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
        endControl={
          <IconButton
            variant="plain"
            icon="x-circle"
            color="muted"
            label={`Remove download of ${document.title}`}
            onPress={() => void removeDownloads([download])}
          />
        }
      />
    );
  }

  return (
    <Screen
      title="Downloads"
      subtitle={
        downloads.length > 0
          ? `${counted(downloads.length, 'document')} · ${totalSize} on this device`
          : undefined
      }
    >
      <QueryList
        query={{ data: downloads, error: null, isFetching: false, refetch }}
        items={downloads}
        keyExtractor={({ document }) => document.id}
        getSectionTitle={getPortalName}
        renderItem={renderDownload}
        empty={{
          icon: 'download',
          title: 'Nothing downloaded',
          message: 'Open a document and tap Download to read it without signal.',
        }}
        footer={
          downloads.length > 1 && (
            <Button
              variant="secondary"
              label="Remove all"
              onPress={() => void removeDownloads(downloads)}
            />
          )
        }
      />
    </Screen>
  );
}
