import { createChannelSchema, type Channel } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '../../../shared/api';
import {
  FormSheet,
  Notice,
  SwitchField,
  TextField,
  useZodForm,
  type SheetControl,
} from '../../../shared/ui';
import { saveChannel } from '../services/chat-writes';

interface ChannelSheetProps extends SheetControl {
  portalId: string;
  /** Omitted for a new channel. */
  channel?: Channel;
}

export function ChannelSheet({ portalId, channel, ...sheet }: ChannelSheetProps): ReactNode {
  const save = useWrite(saveChannel, ['channel']);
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

  return (
    <FormSheet
      {...sheet}
      form={form}
      title={channel ? 'Edit channel' : 'New channel'}
      subtitle="Staff of this portal can read every channel."
      submitLabel={channel ? editLabel : 'Create channel'}
      onSubmit={(fields) => save.mutateAsync({ portalId, channelId: channel?.id, fields })}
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
