import { createHazardSchema, hazardKindSchema } from '@toeboard/contracts';
import { HAZARD_KIND_LABELS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { usePortal } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { attachmentSchema, PhotosField, useEnqueueAttachments } from '../../../shared/files';
import { useQueue } from '../../../shared/offline';
import { useMe, useSession } from '../../../shared/session';
import {
  FormScreen,
  Notice,
  SegmentedField,
  TextField,
  useToast,
  useZodForm,
} from '../../../shared/ui';
import { reportHazardWrite } from '../services/hazard-api';
import { HAZARD_ICONS } from '../services/hazard-labels';

const hazardFormSchema = createHazardSchema
  .pick({ kind: true, description: true })
  .extend({ photos: z.array(attachmentSchema) });

const KIND_OPTIONS = hazardKindSchema.options.map((value) => ({
  value,
  label: HAZARD_KIND_LABELS[value],
  icon: HAZARD_ICONS[value],
}));

export function HazardFormScreen({ route, navigation }: ScreenProps<'HazardForm'>): ReactNode {
  const { portalId } = route.params;
  const portal = usePortal(portalId).data;
  const me = useMe();
  const { isOnline } = useSession();
  const queue = useQueue();
  const toast = useToast();
  const enqueueAttachments = useEnqueueAttachments();
  const form = useZodForm(hazardFormSchema, { kind: 'hazard', description: '', photos: [] });

  async function sendReport({
    photos,
    ...fields
  }: z.infer<typeof hazardFormSchema>): Promise<void> {
    const [photo = null] = await enqueueAttachments(photos);
    queue.enqueue(reportHazardWrite, {
      ...fields,
      id: queue.newId(),
      portalId,
      photo,
      state: 'new',
      closingNote: null,
      reportedBy: me.id,
      reporterName: me.displayName,
      reportedAt: new Date().toISOString(),
    });
    navigation.goBack();
    toast.show(isOnline ? 'Thank you for reporting it' : 'Saved. It sends when you have signal.', {
      action: { label: 'View', onPress: () => navigation.navigate('Hazards', { portalId }) },
    });
  }

  return (
    <FormScreen
      worksOffline
      title="Report a hazard"
      subtitle={portal?.name}
      form={form}
      submitLabel="Send report"
      onSubmit={sendReport}
    >
      <Notice
        tone="warning"
        message="If anyone is in danger now, stop the work and raise the alarm first."
      />
      <PhotosField control={form.control} name="photos" label="Photo" maxCount={1} />
      <SegmentedField control={form.control} name="kind" label="Kind" options={KIND_OPTIONS} />
      <TextField
        multiline
        control={form.control}
        name="description"
        label="What did you see, and where?"
        hint="Visible to you and this portal's staff"
      />
    </FormScreen>
  );
}
