import type { Channel } from '@toeboard/contracts';
import { useState, type ReactNode } from 'react';
import {
  FileCard,
  useEnqueueAttachments,
  usePickFiles,
  type Attachment,
} from '../../../shared/files';
import { useDraft, useQueue } from '../../../shared/offline';
import { IconButton, useDiscardGuard } from '../../../shared/ui';
import { EMPTY_MENTION_DRAFT, MentionComposer, type MentionDraft } from '../../mention';
import { canReadChannel } from '../services/channel-audience';
import { sendMessageWrite } from '../services/chat-writes';

interface MessageComposerProps {
  channel: Channel;
  /** The thread to reply in, or null for the channel. */
  parentId: string | null;
  onSent(): void;
}

export function MessageComposer({ channel, parentId, onSent }: MessageComposerProps): ReactNode {
  const { id: channelId, name: channelName, portalId } = channel;
  const queue = useQueue();
  const pickFiles = usePickFiles();
  const enqueueAttachments = useEnqueueAttachments();
  const [draft, setDraft] = useDraft(`message/${parentId ?? channelId}`, EMPTY_MENTION_DRAFT);
  const [file, setFile] = useState<Attachment>();
  // The text is stored as a draft, but the file is not.
  useDiscardGuard(file !== undefined);

  async function pickAttachment(): Promise<void> {
    const [pickedFile] = await pickFiles({ title: 'Attach to message' });
    if (pickedFile) setFile(pickedFile);
  }

  async function sendMessage(content: MentionDraft): Promise<void> {
    const [attachment = null] = file ? await enqueueAttachments([file]) : [];
    const id = queue.newId();
    queue.enqueue(sendMessageWrite, {
      ...content,
      id,
      channelId,
      channelName,
      parentId,
      attachment,
    });
    setFile(undefined);
    onSent();
  }

  return (
    <>
      {file && <FileCard file={file} onRemove={() => setFile(undefined)} />}
      <MentionComposer
        label={parentId ? 'Reply' : 'Message'}
        sendLabel={parentId ? 'Send reply' : 'Send message'}
        draft={draft}
        onChange={setDraft}
        onSend={sendMessage}
        hasAttachment={file !== undefined}
        source={{
          resource: 'channel',
          route: `/channels/${channelId}/mentionable`,
          portalId,
          canOpen: ({ role }) => canReadChannel(channel, role),
        }}
        leading={
          <IconButton
            icon="paperclip"
            label="Attach a photo or file"
            onPress={() => void pickAttachment()}
          />
        }
      />
    </>
  );
}
