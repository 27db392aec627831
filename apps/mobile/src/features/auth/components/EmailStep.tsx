import { requestCodeSchema } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useSession } from '../../../shared/session';
import {
  BrandPage,
  Notice,
  SubmitButton,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../shared/ui';
import { ServerFooter } from './ServerFooter';

interface EmailStepProps {
  initialEmail: string;
  onSubmit(email: string): Promise<void>;
}

export function EmailStep({ initialEmail, onSubmit }: EmailStepProps): ReactNode {
  const { hasExpired } = useSession();
  const form = useZodForm(requestCodeSchema, { email: initialEmail });
  const submission = useSubmit(form, ({ email }) => onSubmit(email));
  return (
    <BrandPage
      title={'Know who is\ncleared to work.'}
      message="Enter your work e-mail and we will send you a sign-in code."
      footer={<ServerFooter />}
    >
      {hasExpired && (
        <Notice message="You were signed out. Sign in again, and any unsent changes will be sent." />
      )}
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        icon="mail"
        placeholder="you@company.com"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton submission={submission} label="Send code" endIcon="arrow-right" />
    </BrandPage>
  );
}
