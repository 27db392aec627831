import { MAX_TASK_PHOTOS, type Portal } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import type { TaskRoutes } from '../../../navigation/routes/task';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { PhotosField, useEnqueueAttachments } from '../../../shared/files';
import { useQueue } from '../../../shared/offline';
import { useMe } from '../../../shared/session';
import { ChoiceBox, FormScreen, Labelled, useToast, useZodForm } from '../../../shared/ui';
import { useAssignees } from '../hooks/useAssignees';
import { useDerivedFields } from '../hooks/useDerivedFields';
import { createTaskFormSchema, toTaskFields, type TaskFormValues } from '../services/task-form';
import { createTaskWrite } from '../services/task-writes';
import { TaskFormFields } from './TaskFormFields';

/** A route carries only a photo's key. The server returns its real metadata with the saved task. */
const PROVISIONAL_PHOTO = { fileName: 'Photo.jpg', mimeType: 'image/jpeg', sizeBytes: 0 };

function getInitialValues(params: TaskRoutes['TaskForm'] = {}): TaskFormValues {
  return {
    title: params.title ?? '',
    description: params.description ?? '',
    assigneeId: '',
    dueOn: null,
    priority: 'normal',
    repeat: null,
    subcontractorId: params.subcontractorId ?? null,
    documentId: params.documentId ?? null,
    photos: params.photoKey ? [{ ...PROVISIONAL_PHOTO, fileKey: params.photoKey }] : [],
  };
}

interface NewTaskFormProps {
  params: TaskRoutes['TaskForm'];
  portal: Portal;
  /** The portals to choose from, including `portal`. */
  portals: readonly Portal[];
  onPortalChange(portalId: string): void;
}

export function NewTaskForm({
  params,
  portal,
  portals,
  onPortalChange,
}: NewTaskFormProps): ReactNode {
  const navigation = useAppNavigation();
  const me = useMe();
  const queue = useQueue();
  const toast = useToast();
  const assignees = useAssignees(portal.id);
  const deriveFields = useDerivedFields(portal.id);
  const enqueueAttachments = useEnqueueAttachments();
  const form = useZodForm(createTaskFormSchema(assignees), getInitialValues(params));

  function changePortal(portalId: string | null): void {
    if (!portalId || portalId === portal.id) return;
    form.setValue('assigneeId', '');
    form.setValue('subcontractorId', null);
    form.setValue('documentId', null);
    onPortalChange(portalId);
  }

  async function createTask(values: TaskFormValues): Promise<void> {
    const taskId = queue.newId();
    const fields = toTaskFields(values, assignees);
    const derived = await deriveFields(fields);
    const photos = await enqueueAttachments(values.photos);
    queue.enqueue(createTaskWrite, {
      ...fields,
      id: taskId,
      portalId: portal.id,
      status: 'open',
      assigneeName: derived.assigneeName ?? null,
      isAssignedToMyTeam: derived.isAssignedToMyTeam ?? false,
      companyName: derived.companyName ?? null,
      documentTitle: derived.documentTitle ?? null,
      photos: photos.map((photo) => ({ ...photo, addedBy: me.id })),
      createdBy: me.id,
      creatorName: me.displayName,
      createdAt: new Date().toISOString(),
      completedAt: null,
      closedAt: null,
    });
    navigation.goBack();
    toast.show('Task created', {
      action: { label: 'View', onPress: () => navigation.navigate('TaskDetail', { taskId }) },
    });
  }

  return (
    <FormScreen
      title="New task"
      subtitle={portal.name}
      form={form}
      submitLabel="Create task"
      onSubmit={createTask}
    >
      {portals.length > 1 && (
        <Labelled label="Portal">
          <ChoiceBox
            label="Portal"
            options={portals.map(({ id, name }) => ({ value: id, label: name }))}
            value={portal.id}
            onChange={changePortal}
          />
        </Labelled>
      )}
      <TaskFormFields key={portal.id} form={form} portal={portal} />
      <PhotosField control={form.control} name="photos" label="Photos" maxCount={MAX_TASK_PHOTOS} />
    </FormScreen>
  );
}
