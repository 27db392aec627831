import type { Portal } from '@toeboard/contracts';
import { can } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { usePagedList } from '../../../shared/api';
import { AddButton, QueryList, type EmptyStateProps } from '../../../shared/ui';
import { DocumentFilters, type FilterValues } from '../components/DocumentFilters';
import { DocumentRow } from '../components/DocumentRow';
import { QueuedUploads } from '../components/QueuedUploads';
import { useUploadDocuments } from '../hooks/useUploadDocuments';
import { defineDocumentPages, hasFile } from '../services/document-reads';

function getEmptyState({ q, folder, company }: FilterValues, canUpload: boolean): EmptyStateProps {
  if (q || folder || company) {
    const message =
      folder || company ? 'Clear a filter to see more.' : 'Try fewer or shorter words.';
    return { icon: 'search', title: 'No documents match', message };
  }
  const message = canUpload
    ? 'Upload a PDF, a photo or an office file of up to 50 MB.'
    : 'Documents appear here when they are shared with you.';
  return { icon: 'file-text', title: 'No documents yet', message };
}

export function PortalDocuments({ portal }: { portal: Portal }): ReactNode {
  const [filters, setFilters] = useState<FilterValues>({});
  const { q, folder, company } = filters;
  const list = usePagedList(
    defineDocumentPages(portal.id, { q, folder, subcontractorId: company?.value }),
    { keepPrevious: true },
  );
  const uploadDocuments = useUploadDocuments(portal);
  const canUpload = can(portal, 'document.upload');
  const sectionTitle = q ? 'Best matches' : (folder ?? 'Recent');

  return (
    <>
      <QueryList
        query={list}
        items={list.items.filter(hasFile)}
        keyExtractor={({ id }) => id}
        renderItem={(document) => <DocumentRow document={document} />}
        getSectionTitle={({ contentMatch }) => (contentMatch ? 'Found inside' : sectionTitle)}
        empty={getEmptyState(filters, canUpload)}
        header={
          <>
            <DocumentFilters
              portal={portal}
              values={filters}
              onChange={(changed) => setFilters((current) => ({ ...current, ...changed }))}
            />
            <QueuedUploads readResult={list} isShown={({ portalId }) => portalId === portal.id} />
          </>
        }
      />
      {canUpload && (
        <AddButton label="Upload documents" onPress={() => void uploadDocuments(filters)} />
      )}
    </>
  );
}
