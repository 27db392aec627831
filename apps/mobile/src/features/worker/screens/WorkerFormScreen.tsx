import { createWorkerSchema, type Subcontractor, type Worker } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useWrite } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { attachmentSchema, PhotosField, useEnqueueAttachments } from '../../../shared/files';
import { useQueue } from '../../../shared/offline';
import { FormScreen, omitUnchangedFields, TextField, useZodForm } from '../../../shared/ui';
import { TradeField } from '../../qualification-type/components/TradeField';
import { SubcontractorLoader } from '../../subcontractor/components/SubcontractorLoader';
import { WorkerLoader } from '../components/WorkerLoader';
import type { LocalWorker } from '../services/roster-workers';
import { WORKER_RESOURCES } from '../services/worker-reads';
import { createWorker, setPhotoWrite, updateWorker } from '../services/worker-writes';

const formSchema = createWorkerSchema
  .pick({ name: true, trade: true })
  .extend({ photos: attachmentSchema.array() });
type FormValues = z.infer<typeof formSchema>;

interface WorkerFormProps {
  subcontractor: Subcontractor;
  worker?: LocalWorker;
}

function WorkerForm({ subcontractor, worker }: WorkerFormProps): ReactNode {
  const subcontractorId = subcontractor.id;
  const navigation = useAppNavigation();
  const queue = useQueue();
  const enqueueAttachments = useEnqueueAttachments();
  const creation = useWrite(createWorker, WORKER_RESOURCES);
  const update = useWrite(updateWorker, ['worker']);
  const form = useZodForm(formSchema, {
    name: worker?.name ?? '',
    trade: (worker ?? subcontractor).trade ?? '',
    photos: worker?.photo ? [worker.photo] : [],
  });

  function saveFields(values: FormValues): Promise<Worker> {
    const { name, trade } = values;
    if (!worker) return creation.mutateAsync({ subcontractorId, name, trade });
    const { photos, ...patch } = omitUnchangedFields(values, form.formState.defaultValues);
    const photoKey = photos?.length === 0 ? null : undefined;
    return update.mutateAsync({ ...patch, id: worker.id, subcontractorId, photoKey });
  }

  async function saveWorker(values: FormValues): Promise<void> {
    const { id, name } = await saveFields(values);
    const [photo] = await enqueueAttachments(values.photos.filter((file) => 'uri' in file));
    if (photo) queue.enqueue(setPhotoWrite, { id, subcontractorId, name, photoKey: photo.fileKey });
    if (worker) navigation.goBack();
    else navigation.replace('WorkerDetail', { subcontractorId, workerId: id });
  }

  return (
    <FormScreen
      title={worker ? 'Edit worker' : 'New worker'}
      subtitle={subcontractor.companyName}
      form={form}
      submitLabel={worker ? 'Save changes' : 'Save worker'}
      onSubmit={saveWorker}
    >
      <TextField control={form.control} name="name" label="Full name" autoCapitalize="words" />
      <TradeField control={form.control} name="trade" label="Trade" />
      <PhotosField
        control={form.control}
        name="photos"
        label="Photo"
        hint="Head and shoulders, in the middle. It shows on the card and at the gate."
        maxCount={1}
      />
    </FormScreen>
  );
}

export function WorkerFormScreen({ route }: ScreenProps<'WorkerForm'>): ReactNode {
  const { subcontractorId, workerId } = route.params;
  return workerId ? (
    <WorkerLoader subcontractorId={subcontractorId} workerId={workerId}>
      {(props) => <WorkerForm {...props} />}
    </WorkerLoader>
  ) : (
    <SubcontractorLoader
      subcontractorId={subcontractorId}
      title="New worker"
      requiredAction="worker.manage"
    >
      {(props) => <WorkerForm {...props} />}
    </SubcontractorLoader>
  );
}
