import { BIN_RETENTION_DAYS, type Portal } from '@toeboard/contracts';
import { can, canAddVersion, canDeleteDocument, canEditDocument } from '@toeboard/shared';
import { use } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useWrite } from '../../../shared/api';
import { usePickFiles } from '../../../shared/files';
import { useQueue } from '../../../shared/offline';
import { useMe } from '../../../shared/session';
import {
  FrameContext,
  useActionSheet,
  useConfirm,
  useDialog,
  useToast,
  type SheetAction,
} from '../../../shared/ui';
import { canCreateTasks } from '../../task/services/task-form';
import { DetailsSheet } from '../components/DetailsSheet';
import { EditDocumentSheet } from '../components/EditDocumentSheet';
import type { DocumentWithFile } from '../services/document-reads';
import { deleteDocument, uploadVersionWrite } from '../services/document-writes';

/** Returns a function that shows the actions that the user may take on `document`. */
export function useDocumentMenu(document: DocumentWithFile, portal?: Portal): () => void {
  const { id, portalId, title } = document;
  const me = useMe();
  const navigation = useAppNavigation();
  const { goBack } = use(FrameContext);
  const queue = useQueue();
  const pickFiles = usePickFiles();
  const showActions = useActionSheet();
  const openDialog = useDialog();
  const confirm = useConfirm();
  const toast = useToast();
  const deletion = useWrite(deleteDocument, ['document']);

  async function uploadVersion(): Promise<void> {
    const [file] = await pickFiles({ title: 'New version' });
    if (!file) return;
    const isConfirmed = await confirm({
      title: `Replace version ${document.currentVersion}?`,
      message: `${file.fileName} becomes the current version. Earlier versions are kept, and anyone who must confirm reading is asked again.`,
      confirmLabel: 'Upload new version',
    });
    if (isConfirmed) await queue.enqueueUpload(uploadVersionWrite, { id, portalId, title }, file);
  }

  async function moveToBin(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Move to the bin?',
      message: `A manager can restore "${title}" for ${BIN_RETENTION_DAYS} days.`,
      confirmLabel: 'Move to bin',
      destructive: true,
      needsConnection: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync(id);
    goBack?.();
    toast.show('Moved to the bin');
  }

  function buildRoleActions(currentPortal: Portal): (SheetAction | false)[] {
    return [
      canAddVersion(currentPortal, document, me.id) && {
        label: 'New version',
        icon: 'upload',
        onPress: uploadVersion,
      },
      canEditDocument(currentPortal, document, me.id) && {
        label: 'Edit',
        detail: 'Rename, move, tag, or change who sees it',
        icon: 'edit-2',
        onPress: () =>
          openDialog((sheet) => (
            <EditDocumentSheet {...sheet} portal={currentPortal} document={document} />
          )),
      },
      can(currentPortal, 'documentControl.read') && {
        label: 'Read confirmations',
        detail: 'Ask people to confirm, and see who has',
        icon: 'user-check',
        onPress: () => navigation.navigate('DocumentReaders', { documentId: id }),
      },
      canCreateTasks(currentPortal) && {
        label: 'Create task',
        detail: 'Linked to this document',
        icon: 'check-square',
        onPress: () => navigation.navigate('TaskForm', { portalId, documentId: id }),
      },
      canDeleteDocument(currentPortal, document, me.id) && {
        label: 'Delete',
        icon: 'trash-2',
        destructive: true,
        onPress: moveToBin,
      },
    ];
  }

  const detailsAction: SheetAction = {
    label: 'Details',
    icon: 'info',
    onPress: () => openDialog((sheet) => <DetailsSheet {...sheet} document={document} />),
  };
  return () =>
    void showActions({
      title,
      actions: [detailsAction, ...(portal ? buildRoleActions(portal) : [])],
    });
}
