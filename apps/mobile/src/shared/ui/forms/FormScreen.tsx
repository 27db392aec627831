import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Screen, type ScreenFrameProps } from '../layout/Screen';
import { SubmitContext, SubmitCountContext, type Form } from './form';
import { SubmitButton } from './SubmitButton';
import { useDiscardGuard } from './useDiscardGuard';
import { useSubmit } from './useSubmit';

interface FormScreenProps<Values extends FieldValues, Output> extends Omit<
  ScreenFrameProps,
  'scroll'
> {
  form: Form<Values, Output>;
  submitLabel: string;
  /** Saves, then leaves the screen. Whatever it throws is shown on the form. */
  onSubmit(values: Output): unknown;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  footer,
  children,
  ...screen
}: FormScreenProps<Values, Output>): ReactNode {
  const submission = useSubmit(form, onSubmit);
  const { isDirty, submitCount } = useFormState({ control: form.control });
  useDiscardGuard(isDirty, submission.isRunning);
  return (
    <SubmitContext value={submission.submit}>
      <Screen
        {...screen}
        scroll
        footer={
          <>
            <SubmitButton submission={submission} label={submitLabel} />
            {footer}
          </>
        }
      >
        <SubmitCountContext value={submitCount}>{children}</SubmitCountContext>
      </Screen>
    </SubmitContext>
  );
}
