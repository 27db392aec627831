import type { Portal } from '@toeboard/contracts';
import { can } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { usePagedList, useRead } from '../../../shared/api';
import { Button, QueryView, Row, RowGroup, Section } from '../../../shared/ui';
import { defineSubcontractorRead } from '../../subcontractor/services/subcontractor-reads';
import { useUploadDocuments } from '../hooks/useUploadDocuments';
import { defineDocumentPages, hasFile } from '../services/document-reads';
import { DocumentRow } from './DocumentRow';
import { QueuedUploads } from './QueuedUploads';

interface SubcontractorDocumentsProps {
  portal: Portal;
  subcontractorId: string;
}

function DocumentSection({ portal, subcontractorId }: SubcontractorDocumentsProps): ReactNode {
  const list = usePagedList(defineDocumentPages(portal.id, { subcontractorId }));
  const companyName = useRead(defineSubcontractorRead(subcontractorId)).data?.companyName ?? '';
  const uploadDocuments = useUploadDocuments(portal);
  const documents = list.items.filter(hasFile);
  const uploadAction = {
    label: 'Upload',
    onPress: () =>
      void uploadDocuments({ company: { value: subcontractorId, label: companyName } }),
  };

  return (
    <Section title="Documents" action={can(portal, 'document.upload') && uploadAction}>
      <QueuedUploads
        readResult={list}
        isShown={(upload) => upload.subcontractorId === subcontractorId}
      />
      <QueryView inline query={list}>
        {() => (
          <RowGroup>
            {documents.map((document) => (
              <DocumentRow key={document.id} document={{ ...document, companyName: null }} />
            ))}
            {documents.length === 0 && <Row icon="file-text" title="No documents yet" />}
          </RowGroup>
        )}
      </QueryView>
      {list.hasNextPage && (
        <Button
          variant="link"
          label="Show more documents"
          busy={list.isFetchingNextPage}
          onPress={() => void list.fetchNextPage()}
        />
      )}
    </Section>
  );
}

export function SubcontractorDocuments(props: SubcontractorDocumentsProps): ReactNode {
  return props.portal.modules.includes('documents') ? <DocumentSection {...props} /> : null;
}
