import {
  answerNoteSchema,
  INSPECTION_LIMITS,
  type CustomValue,
  type StoredFile,
} from '@toeboard/contracts';
import { getCheckResult } from '@toeboard/shared';
import { memo, type ReactNode } from 'react';
import { PhotoStrip, useEnqueueAttachments, usePickFiles } from '../../../../shared/files';
import {
  Card,
  IconButton,
  Stack,
  Text,
  useConfirm,
  usePrompt,
  useToast,
} from '../../../../shared/ui';
import { useDiscardUploads } from '../../hooks/useDiscardUploads';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { listPhotoKeys } from '../../services/inspection-draft';
import { AnswerInput } from './AnswerInput';
import { DraftAction, type DraftItemProps } from './DraftAction';

const PHOTO_LIMIT_MESSAGE = `The limit is ${INSPECTION_LIMITS.photosPerItem} photos an item and ${INSPECTION_LIMITS.photos} in all.`;

function ItemPhotos({ draftId, item, answer }: DraftItemProps): ReactNode {
  const editor = useDraftEditor(draftId);
  const discardUploads = useDiscardUploads();
  const confirm = useConfirm();

  async function removePhoto(photo: StoredFile): Promise<void> {
    const question = { title: 'Remove this photo?', confirmLabel: 'Remove', destructive: true };
    if (!(await confirm(question))) return;
    editor.updateAnswer(item.key, { photos: answer.photos.filter((other) => other !== photo) });
    discardUploads([photo.fileKey]);
  }

  return <PhotoStrip photos={answer.photos} onRemove={removePhoto} />;
}

function AddPhotoButton({ draftId, item, answer }: DraftItemProps): ReactNode {
  const editor = useDraftEditor(draftId);
  const toast = useToast();
  const pickFiles = usePickFiles();
  const enqueueAttachments = useEnqueueAttachments();

  async function addPhotos(): Promise<void> {
    const remainingCount = Math.min(
      INSPECTION_LIMITS.photosPerItem - answer.photos.length,
      INSPECTION_LIMITS.photos - listPhotoKeys(editor.getDraft().answers).length,
    );
    if (remainingCount <= 0) return toast.show(PHOTO_LIMIT_MESSAGE);
    const picked = await pickFiles({ photosOnly: true, multiple: remainingCount > 1 });
    if (picked.length > remainingCount) toast.show(`${PHOTO_LIMIT_MESSAGE} Some were left out.`);
    const added = await enqueueAttachments(picked.slice(0, remainingCount));
    const currentPhotos = editor.getDraft().answers[item.key]?.photos ?? [];
    editor.updateAnswer(item.key, { photos: [...currentPhotos, ...added] });
  }

  return (
    <IconButton
      icon="camera"
      label={`Add photo: ${item.label}`}
      onPress={() => void addPhotos().catch(toast.error)}
    />
  );
}

export const ItemCard = memo(function ItemCard(props: DraftItemProps): ReactNode {
  const { draftId, item, answer } = props;
  const editor = useDraftEditor(draftId);
  const prompt = usePrompt();
  const toast = useToast();

  function saveValue(value: CustomValue): void {
    try {
      editor.updateAnswer(item.key, { value });
    } catch (error) {
      toast.error(error);
    }
  }

  function editNote(): void {
    void prompt({
      title: 'Note',
      label: item.label,
      placeholder: 'What did you see, and where?',
      confirmLabel: 'Save note',
      multiline: true,
      schema: answerNoteSchema,
      initialValue: answer.note,
      worksOffline: true,
      onSubmit: (note) => editor.updateAnswer(item.key, { note }),
    });
  }

  return (
    <Card>
      <Stack row gap="sm">
        <Stack fill gap="none">
          <Text variant="strong">{item.label}</Text>
          {!item.required && (
            <Text variant="caption" color="muted">
              Optional
            </Text>
          )}
        </Stack>
        <IconButton icon="edit-3" label={`Note: ${item.label}`} onPress={editNote} />
        <AddPhotoButton {...props} />
      </Stack>
      <AnswerInput item={item} value={answer.value} onChange={saveValue} />
      {answer.note ? <Text variant="detail">{answer.note}</Text> : null}
      {answer.photos.length > 0 && <ItemPhotos {...props} />}
      {getCheckResult(item, answer.value) === 'fail' && <DraftAction {...props} />}
    </Card>
  );
});
