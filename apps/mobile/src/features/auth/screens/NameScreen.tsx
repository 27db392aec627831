import { updateMeSchema } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useWrite } from '../../../shared/api';
import { BrandPage, SubmitButton, TextField, useSubmit, useZodForm } from '../../../shared/ui';
import { updateMe } from '../../profile/services/profile-api';
import { AccountFooter } from '../components/AccountFooter';

export function NameScreen(): ReactNode {
  const update = useWrite(updateMe, ['user']);
  const form = useZodForm(updateMeSchema, { displayName: '' });
  const submission = useSubmit(form, update.mutateAsync);
  return (
    <BrandPage
      title="What is your name?"
      message="People see it on your tasks, comments and messages."
      footer={<AccountFooter />}
    >
      <TextField
        autoFocus
        control={form.control}
        name="displayName"
        label="Your name"
        icon="user"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton submission={submission} label="Continue" endIcon="arrow-right" />
    </BrandPage>
  );
}
