import { verifyCodeSchema } from '@toeboard/contracts';
import { useState, type ReactNode } from 'react';
import {
  BrandPage,
  Button,
  Stack,
  SubmitButton,
  TextField,
  useSubmit,
  useToast,
  useZodForm,
} from '../../../shared/ui';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useSignIn } from '../hooks/useSignIn';

interface CodeStepProps {
  email: string;
  onResend(): Promise<void>;
  onBack(): void;
}

export function CodeStep({ email, onResend, onBack }: CodeStepProps): ReactNode {
  const toast = useToast();
  const form = useZodForm(verifyCodeSchema, { email, code: '' });
  const submission = useSubmit(form, useSignIn());
  const [isResending, setIsResending] = useState(false);
  useHardwareBack(onBack);

  const resendCode = async (): Promise<void> => {
    setIsResending(true);
    try {
      await onResend();
      form.reset();
      toast.show('New code sent');
    } catch (error) {
      toast.error(error);
    }
    setIsResending(false);
  };

  return (
    <BrandPage
      title="Check your inbox"
      message={`We sent a six-digit code and a sign-in link to ${email}. They work for 10 minutes.`}
    >
      <TextField
        autoFocus
        control={form.control}
        name="code"
        label="Code"
        kind="code"
        placeholder="000000"
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton submission={submission} label="Sign in" />
      <Stack row wrap justify="space-between">
        <Button variant="link" label="Send a new code" busy={isResending} onPress={resendCode} />
        <Button variant="plain" label="Use another e-mail" onPress={onBack} />
      </Stack>
    </BrandPage>
  );
}
