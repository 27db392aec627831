import type { Channel } from '@toeboard/contracts';
import { can, isWithinDeletionWindow } from '@toeboard/shared';
import { setStringAsync } from 'expo-clipboard';
import useLatestCallback from 'use-latest-callback';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePortal } from '../../../shared/api';
import { useQueue } from '../../../shared/offline';
import { useMe } from '../../../shared/session';
import { useConfirmDiscard } from '../../../shared/sync/useConfirmDiscard';
import { triggerHaptic, useActionSheet, useConfirm, useToast } from '../../../shared/ui';
import { deleteMessageWrite } from '../services/chat-writes';
import { formatTaskTitle, hasPhoto } from '../services/message-format';
import type { DisplayedMessage } from './useQueueOverlay';

/** Returns a stable function that opens a message's menu. Without `openThread` the menu has no reply. */
export function useMessageActions(
  channel: Channel,
  openThread: ((parentId: string) => void) | undefined,
): (message: DisplayedMessage) => void {
  const me = useMe();
  const portal = usePortal(channel.portalId).data;
  const navigation = useAppNavigation();
  const queue = useQueue();
  const toast = useToast();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const showActionSheet = useActionSheet();
  const isWritable = !portal?.archived;
  const canCreateTask = portal && portal.modules.includes('tasks') && can(portal, 'task.create');

  async function copyText({ body }: DisplayedMessage): Promise<void> {
    const isCopied = await setStringAsync(body);
    toast.show(isCopied ? 'Copied' : "Couldn't copy the text");
  }

  function openTaskForm(message: DisplayedMessage): void {
    navigation.navigate('TaskForm', {
      portalId: channel.portalId,
      title: formatTaskTitle(message),
      description: message.body,
      ...(hasPhoto(message) && { photoKey: message.attachment?.fileKey }),
    });
  }

  async function deleteMessage({ id }: DisplayedMessage): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      message: 'It is deleted for everyone, with its attachment. Replies stay.',
      confirmLabel: 'Delete message',
      destructive: true,
    });
    if (isConfirmed) queue.enqueue(deleteMessageWrite, { id, channelName: channel.name });
  }

  return useLatestCallback((message: DisplayedMessage) => {
    const { id, body, authorId, position, deletedAt, entry } = message;
    const isStored = position !== undefined;
    const hasContent = isStored && !deletedAt;
    const isDeletable = authorId === me.id && !entry && isWithinDeletionWindow(message, new Date());
    triggerHaptic();
    void showActionSheet({
      title: `Message from ${message.authorName}`,
      actions: [
        isStored &&
          isWritable &&
          openThread && {
            label: 'Reply in thread',
            icon: 'corner-down-right',
            onPress: () => openThread(id),
          },
        body !== '' && { label: 'Copy text', icon: 'copy', onPress: () => copyText(message) },
        hasContent &&
          canCreateTask && {
            label: 'Create task',
            icon: 'check-square',
            onPress: () => openTaskForm(message),
          },
        hasContent &&
          isWritable &&
          isDeletable && {
            label: 'Delete',
            icon: 'trash-2',
            destructive: true,
            onPress: () => deleteMessage(message),
          },
        entry &&
          entry.state !== 'sent' && {
            label: 'Discard',
            icon: 'x-circle',
            destructive: true,
            onPress: () => confirmDiscard(entry),
          },
      ],
    });
  });
}
