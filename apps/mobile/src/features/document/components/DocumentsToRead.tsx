import { joinDetails } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePortals, useRead } from '../../../shared/api';
import { useQueuedEntries } from '../../../shared/offline';
import { Row, RowGroup, Section } from '../../../shared/ui';
import { documentsToReadList } from '../services/document-reads';
import { confirmReadWrite, findConfirmation } from '../services/document-writes';
import { DocumentThumbnail } from './DocumentThumbnail';

const COLLAPSED_COUNT = 2;

/** The home tab's list of documents that the user still has to confirm. */
export function DocumentsToRead(): ReactNode {
  const navigation = useAppNavigation();
  const portals = usePortals().data;
  const [isExpanded, setIsExpanded] = useState(false);
  const read = useRead(documentsToReadList);
  const confirmations = useQueuedEntries(confirmReadWrite, read);
  const documents = read.data?.filter((document) => !findConfirmation(confirmations, document));
  if (!documents?.length) return null;

  const shownDocuments = isExpanded ? documents : documents.slice(0, COLLAPSED_COUNT);
  const showAllAction = { label: `All ${documents.length}`, onPress: () => setIsExpanded(true) };
  return (
    <Section
      title="Read and confirm"
      action={shownDocuments.length < documents.length && showAllAction}
    >
      <RowGroup>
        {shownDocuments.map(({ id, portalId, title, latestVersion }) => {
          const portalName = portals?.find((portal) => portal.id === portalId)?.name;
          return (
            <Row
              key={id}
              chevron
              title={title}
              subtitle={joinDetails([portalName, `Version\u00a0${latestVersion.version}`])}
              leading={<DocumentThumbnail version={latestVersion} />}
              onPress={() => navigation.navigate('DocumentViewer', { documentId: id })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
