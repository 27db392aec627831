import { createChannelSchema, type Channel, type CreateChannel } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '../../../shared/api';
import {
  FormSheet,
  Notice,
  omitUnchangedFields,
  SwitchField,
  TextField,
  useZodForm,
  type SheetControl,
} from '../../../shared/ui';
import { createChannel, updateChannel } from '../services/chat-writes';

interface ChannelSheetProps extends SheetControl {
  portalId: string;
  /** Omitted for a new channel. */
  channel?: Channel;
}

export function ChannelSheet({ portalId, channel, ...sheet }: ChannelSheetProps): ReactNode {
  const creation = useWrite(createChannel, ['channel']);
  const update = useWrite(updateChannel, ['channel']);
  const form = useZodForm(createChannelSchema, {
    name: channel?.name ?? '',
    isClientVisible: channel?.isClientVisible ?? false,
    isSubcontractorVisible: channel?.isSubcontractorVisible ?? false,
  });
  const { control } = form;
  const values = useWatch({ control });
  const addedReaders = [
    values.isClientVisible && channel?.isClientVisible === false && 'clients',
    values.isSubcontractorVisible && channel?.isSubcontractorVisible === false && 'subcontractors',
  ].filter(Boolean);
  const isWidening = addedReaders.length > 0;
  const editLabel = isWidening ? 'Save and share history' : 'Save changes';

  function saveChannel(fields: CreateChannel): Promise<Channel> {
    if (!channel) return creation.mutateAsync({ ...fields, portalId });
    const patch = omitUnchangedFields(fields, form.formState.defaultValues);
    return update.mutateAsync({ ...patch, channelId: channel.id });
  }

  return (
    <FormSheet
      {...sheet}
      form={form}
      title={channel ? 'Edit channel' : 'New channel'}
      subtitle="Staff of this portal can read every channel."
      submitLabel={channel ? editLabel : 'Create channel'}
      onSubmit={saveChannel}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="lifting-ops"
        autoCapitalize="none"
      />
      <SwitchField
        control={control}
        name="isClientVisible"
        label="Visible to clients"
        hint="Client guests can read and write"
      />
      <SwitchField
        control={control}
        name="isSubcontractorVisible"
        label="Visible to subcontractors"
        hint="All companies can read and write"
      />
      {isWidening && (
        <Notice
          tone="warning"
          icon="eye"
          title="Earlier messages will show"
          message={`All ${addedReaders.join(' and ')} in this portal will see every message and file already in this channel.`}
        />
      )}
    </FormSheet>
  );
}
