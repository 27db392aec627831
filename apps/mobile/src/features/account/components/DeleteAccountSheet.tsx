import type { DeletionEffect } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSession } from '../../../shared/session';
import {
  FormSheet,
  Notice,
  Text,
  TextField,
  useToast,
  useZodForm,
  type SheetControl,
} from '../../../shared/ui';

interface DeleteAccountSheetProps extends SheetControl {
  email: string;
  effects: readonly DeletionEffect[];
}

function EffectNotice({
  effect: { organizationName, outcome },
}: {
  effect: DeletionEffect;
}): ReactNode {
  return outcome === 'close' ? (
    <Notice
      tone="warning"
      title={`${organizationName} closes`}
      message="You are its only person, so nobody can open it again. To keep a copy, use Export all data in Profile first."
    />
  ) : (
    <Notice
      icon="log-out"
      title={`You leave ${organizationName}`}
      message="An admin there takes your open tasks."
    />
  );
}

export function DeleteAccountSheet({
  email,
  effects,
  ...sheet
}: DeleteAccountSheetProps): ReactNode {
  const { deleteAccount } = useSession();
  const toast = useToast();
  const schema = z.object({
    email: z
      .string()
      .refine((text) => text.trim().toLowerCase() === email, `Type ${email} to confirm`),
  });
  const form = useZodForm(schema, { email: '' });

  async function submitDeletion(): Promise<void> {
    await deleteAccount();
    toast.show('Your account was deleted');
  }

  return (
    <FormSheet
      {...sheet}
      destructive
      title="Delete your account?"
      form={form}
      submitLabel="Delete my account"
      onSubmit={submitDeletion}
    >
      <Text color="muted">
        This cannot be undone. Your e-mail address is erased, every device is signed out, and unsent
        work is lost. What you recorded stays in the safety record, under your name.
      </Text>
      {effects.map((effect) => (
        <EffectNotice key={effect.orgId} effect={effect} />
      ))}
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label="Type your e-mail address to confirm"
        hint={email}
      />
    </FormSheet>
  );
}
