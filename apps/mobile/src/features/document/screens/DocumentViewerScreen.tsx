import { can, joinDetails } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { ScreenProps } from '../../../shared/feature';
import { usePortal, useRead, type ReadResult } from '../../../shared/api';
import { FilePreview, formatFileSize, useShareFile } from '../../../shared/files';
import { useSession } from '../../../shared/session';
import { useIsWide } from '../../../shared/theme';
import {
  Button,
  Column,
  Columns,
  EmptyState,
  IconButton,
  Notice,
  QueryScreen,
  Screen,
  ScrollBody,
  Stack,
  useDialog,
} from '../../../shared/ui';
import { CommentComposer, CommentThread, type CommentTarget } from '../../comment';
import { DownloadButton } from '../components/DownloadButton';
import { QueuedUploads } from '../components/QueuedUploads';
import { ReadConfirmation } from '../components/ReadConfirmation';
import { ReadProgressCard } from '../components/ReadProgressCard';
import { VersionsSheet } from '../components/VersionsSheet';
import { useDocument } from '../hooks/useDocument';
import { useDocumentMenu } from '../hooks/useDocumentMenu';
import { useDownloads } from '../hooks/useDownloads';
import { describeAudience, isInAudience } from '../services/audience';
import { defineReadRequest, hasFile, type DocumentWithFile } from '../services/document-reads';

const PREVIEW_HEIGHT = 330;
const WIDE_PREVIEW_HEIGHT = 460;

interface DocumentViewerProps {
  document: DocumentWithFile;
  query: ReadResult<unknown>;
  focusedCommentId?: string;
}

function ReplacedNotice({ currentVersion }: { currentVersion: number }): ReactNode {
  const timing = useSession().isOnline ? 'is being updated' : 'will update when there is signal';
  return (
    <Notice
      tone="warning"
      title={`Replaced by version ${currentVersion}`}
      message={`This is your older download. It ${timing}.`}
    />
  );
}

function DocumentViewer({ document, query, focusedCommentId }: DocumentViewerProps): ReactNode {
  const { id, portalId, title, folder, currentVersion } = document;
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const portal = usePortal(portalId).data;
  const openDialog = useDialog();
  const showMenu = useDocumentMenu(document, portal);
  const { shareFile, isSharing } = useShareFile();
  const [download] = useDownloads(id);
  const canSeeReaders = portal && can(portal, 'documentControl.read');
  const readRequest = useRead(canSeeReaders ? defineReadRequest(id) : null);

  const shownVersion = download?.savedVersion ?? document.latestVersion;
  const isReplaced = shownVersion.version < currentVersion;
  const facts = [folder, `Version ${shownVersion.version}`, formatFileSize(shownVersion.sizeBytes)];
  const target: CommentTarget = { type: 'document', id, portalId, title };

  return (
    <Screen
      title={title}
      subtitle={joinDetails(facts)}
      actions={
        <>
          <IconButton
            icon="share"
            label="Share"
            disabled={isSharing}
            onPress={() => shareFile(shownVersion)}
          />
          <IconButton icon="more-horizontal" label="Document menu" onPress={showMenu} />
        </>
      }
      footer={
        !portal?.archived && (
          <CommentComposer
            target={target}
            audience={describeAudience(document)}
            canOpen={(member) => isInAudience(member, document)}
          />
        )
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <Columns>
          <Column weight={1.5}>
            {isReplaced && <ReplacedNotice currentVersion={currentVersion} />}
            <QueuedUploads readResult={query} isShown={(upload) => upload.id === id} />
            <Stack>
              <FilePreview
                file={shownVersion}
                title={isReplaced ? `Replaced: ${title}` : title}
                height={isWide ? WIDE_PREVIEW_HEIGHT : PREVIEW_HEIGHT}
              />
              <Stack row wrap gap="sm">
                <DownloadButton document={document} />
                <Button
                  compact
                  grow
                  variant="secondary"
                  icon="layers"
                  label="Versions"
                  onPress={() =>
                    void openDialog((sheet) => <VersionsSheet {...sheet} document={document} />)
                  }
                />
              </Stack>
              {!isReplaced && !portal?.archived && (
                <ReadConfirmation document={document} readResult={query} />
              )}
              <ReadProgressCard
                request={readRequest.data}
                onPress={() => navigation.navigate('DocumentReaders', { documentId: id })}
              />
            </Stack>
          </Column>
          <Column>
            <CommentThread target={target} focusedCommentId={focusedCommentId} />
          </Column>
        </Columns>
      </ScrollBody>
    </Screen>
  );
}

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>): ReactNode {
  const { documentId, commentId } = route.params;
  const query = useDocument(documentId);
  return (
    <QueryScreen query={query} title="Document">
      {(document) =>
        hasFile(document) ? (
          <DocumentViewer
            key={document.id}
            document={document}
            query={query}
            focusedCommentId={commentId}
          />
        ) : (
          <Screen scroll title={document.title}>
            <EmptyState
              icon="upload"
              title="No file yet"
              message="Only you can see this document until its upload finishes."
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
