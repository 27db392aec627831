import {
  createInviteSchema,
  type CreateInvite,
  type Portal,
  type Subcontractor,
} from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useWrite } from '../../../shared/api';
import { FormSheet, TextField, useToast, useZodForm, type SheetControl } from '../../../shared/ui';
import { createInvite } from '../services/portal-writes';
import { InviteSuggestions } from './InviteSuggestions';
import { normalizeRole, RoleFields } from './RoleFields';

const BLANK_INVITE: CreateInvite = { email: '', role: 'member', subcontractorId: null };

interface InviteSheetProps extends SheetControl {
  portal: Portal;
  /** Prefills the form with an invite for this company's contact. */
  subcontractor?: Subcontractor;
}

function buildContactInvite({ id, contactEmail }: Subcontractor): CreateInvite {
  return { email: contactEmail ?? '', role: 'subcontractor', subcontractorId: id };
}

export function InviteSheet({ portal, subcontractor, ...sheet }: InviteSheetProps): ReactNode {
  const toast = useToast();
  const creation = useWrite(createInvite, ['invite', 'member']);
  const form = useZodForm(
    createInviteSchema,
    subcontractor ? buildContactInvite(subcontractor) : BLANK_INVITE,
  );
  const typedText = useWatch({ control: form.control, name: 'email' });
  const initialCompanies = subcontractor && [
    { value: subcontractor.id, label: subcontractor.companyName },
  ];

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
      <InviteSuggestions
        portalId={portal.id}
        typedText={typedText}
        onSelect={(email) =>
          form.setValue('email', email, { shouldDirty: true, shouldValidate: true })
        }
      />
      <FormProvider {...form}>
        <RoleFields portal={portal} initialCompanies={initialCompanies} />
      </FormProvider>
    </FormSheet>
  );
}
