import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { SubmitContext, SubmitCountContext, type Form } from './form';
import { SubmitButton } from './SubmitButton';
import { useGuardedClose } from './useDiscardGuard';
import { useSubmit } from './useSubmit';

interface FormSheetProps<Values extends FieldValues, Output> extends Omit<
  SheetProps,
  'tall' | 'fullScreen' | 'needsConnection'
> {
  form: Form<Values, Output>;
  submitLabel: string;
  destructive?: boolean;
  /** The sheet closes when this resolves. Whatever it throws is shown on the form. */
  onSubmit(values: Output): unknown;
  /** `onSubmit` needs no connection. Any other form warns while offline. */
  worksOffline?: boolean;
}

export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  destructive,
  onSubmit,
  worksOffline,
  onClose,
  footer,
  children,
  ...sheet
}: FormSheetProps<Values, Output>): ReactNode {
  const { isDirty, submitCount } = useFormState({ control: form.control });
  const requestClose = useGuardedClose({ visible: sheet.visible, onClose }, isDirty);
  const submission = useSubmit(form, async (values) => {
    // Ignores a second press during the closing animation.
    if (!sheet.visible) return;
    await onSubmit(values);
    onClose();
  });

  return (
    <Sheet
      {...sheet}
      needsConnection={!worksOffline}
      onClose={requestClose}
      footer={
        <>
          <SubmitButton
            submission={submission}
            label={submitLabel}
            variant={destructive ? 'danger' : 'primary'}
          />
          {footer}
        </>
      }
    >
      <SubmitContext value={submission.submit}>
        <SubmitCountContext value={submitCount}>{children}</SubmitCountContext>
      </SubmitContext>
    </Sheet>
  );
}
