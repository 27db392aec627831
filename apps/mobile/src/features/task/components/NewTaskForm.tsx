import { MAX_TASK_PHOTOS, type Portal, type Task } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import type { TaskRoutes } from '../../../navigation/routes/task';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRead } from '../../../shared/api';
import { PhotosField } from '../../../shared/files';
import { useQueue } from '../../../shared/offline';
import { ChoiceBox, FormScreen, Labelled, useToast, useZodForm } from '../../../shared/ui';
import { defineDocumentRead } from '../../document/services/document-reads';
import { defineSubcontractorRead } from '../../subcontractor/services/subcontractor-reads';
import { useAssignees } from '../hooks/useAssignees';
import { useBuildTask } from '../hooks/useBuildTask';
import { createTaskFormSchema, EMPTY_TASK_FORM, type TaskFormValues } from '../services/task-form';
import { createTaskWrite } from '../services/task-writes';
import { TaskFormFields } from './TaskFormFields';

/** A route carries only a photo's key. The server returns its real metadata with the saved task. */
const PROVISIONAL_PHOTO = { fileName: 'Photo.jpg', mimeType: 'image/jpeg', sizeBytes: 0 };

function getInitialValues(params: TaskRoutes['TaskForm'] = {}): TaskFormValues {
  return {
    ...EMPTY_TASK_FORM,
    title: params.title ?? '',
    description: params.description ?? '',
    subcontractorId: params.subcontractorId ?? null,
    documentId: params.documentId ?? null,
    photos: params.photoKey ? [{ ...PROVISIONAL_PHOTO, fileKey: params.photoKey }] : [],
  };
}

/** Names the records that `params` links, which can be beyond the first page of their pickers. */
function useLinkedNames({
  subcontractorId,
  documentId,
}: TaskRoutes['TaskForm'] = {}): Partial<Task> {
  const subcontractor = useRead(subcontractorId ? defineSubcontractorRead(subcontractorId) : null);
  const document = useRead(documentId ? defineDocumentRead(documentId) : null);
  return {
    subcontractorId,
    companyName: subcontractor.data?.companyName,
    documentId,
    documentTitle: document.data?.title,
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
  const queue = useQueue();
  const toast = useToast();
  const assignees = useAssignees(portal.id);
  const linkedNames = useLinkedNames(params);
  const buildTask = useBuildTask(portal.id);
  const form = useZodForm(createTaskFormSchema(assignees), getInitialValues(params));

  function changePortal(portalId: string | null): void {
    if (!portalId || portalId === portal.id) return;
    form.setValue('assigneeId', '');
    form.setValue('subcontractorId', null);
    form.setValue('documentId', null);
    onPortalChange(portalId);
  }

  async function createTask(values: TaskFormValues): Promise<void> {
    const task = await buildTask(values);
    queue.enqueue(createTaskWrite, task);
    navigation.goBack();
    toast.show('Task created', {
      action: {
        label: 'View',
        onPress: () => navigation.navigate('TaskDetail', { taskId: task.id }),
      },
    });
  }

  return (
    <FormScreen
      worksOffline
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
      <TaskFormFields key={portal.id} form={form} portal={portal} task={linkedNames} />
      <PhotosField control={form.control} name="photos" label="Photos" maxCount={MAX_TASK_PHOTOS} />
    </FormScreen>
  );
}
