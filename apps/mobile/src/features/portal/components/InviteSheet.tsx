import { createInviteSchema, type CreateInvite, type Portal } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useWrite } from '../../../shared/api';
import { FormSheet, TextField, useToast, useZodForm, type SheetControl } from '../../../shared/ui';
import { createInvite } from '../services/portal-writes';
import { normalizeRole, RoleFields } from './RoleFields';

export function InviteSheet({ portal, ...sheet }: SheetControl & { portal: Portal }): ReactNode {
  const toast = useToast();
  const creation = useWrite(createInvite, ['invite', 'member']);
  const form = useZodForm(createInviteSchema, { email: '', role: 'member', subcontractorId: null });

  const sendInvite = async ({ email, ...role }: CreateInvite): Promise<void> => {
    const invite = await creation.mutateAsync({
      portalId: portal.id,
      email,
      ...normalizeRole(role),
    });
    toast.show(invite.state === 'accepted' ? `${email} added` : `Invite sent to ${email}`);
  };

  return (
    <FormSheet
      {...sheet}
      title="Invite someone"
      subtitle={portal.name}
      form={form}
      submitLabel="Send invite"
      onSubmit={sendInvite}
    >
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        icon="mail"
        placeholder="name@company.com"
      />
      <FormProvider {...form}>
        <RoleFields portal={portal} />
      </FormProvider>
    </FormSheet>
  );
}
