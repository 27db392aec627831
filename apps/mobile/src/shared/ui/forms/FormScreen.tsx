import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Screen, type ScreenFrameProps } from '../layout/Screen';
import { DeleteButton, type Deletion } from './DeleteButton';
import { SubmitContext, SubmitCountContext, type Form } from './form';
import { SubmitButton } from './SubmitButton';
import { useDiscardGuard } from './useDiscardGuard';
import { useSubmit } from './useSubmit';

interface FormScreenProps<Values extends FieldValues, Output> extends Omit<
  ScreenFrameProps,
  'scroll' | 'needsConnection'
> {
  form: Form<Values, Output>;
  submitLabel: string;
  /** Saves, then leaves the screen. Whatever it throws is shown on the form. */
  onSubmit(values: Output): unknown;
  /** `onSubmit` needs no connection. Any other form warns while offline, before it is filled in. */
  worksOffline?: boolean;
  /** Adds a header button that deletes the edited record and leaves the screen. */
  deletion?: Deletion;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  worksOffline,
  deletion,
  actions,
  footer,
  children,
  ...screen
}: FormScreenProps<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const submission = useSubmit(form, onSubmit);
  const { isDirty, submitCount } = useFormState({ control: form.control });
  const isDeleted = useRef(false);
  useDiscardGuard(isDirty, () => submission.isRunning() || isDeleted.current);

  function leaveDeletedRecord(): void {
    isDeleted.current = true;
    navigation.goBack();
  }

  return (
    <SubmitContext value={submission.submit}>
      <Screen
        {...screen}
        scroll
        needsConnection={!worksOffline}
        actions={
          <>
            {actions}
            {deletion && <DeleteButton {...deletion} onDeleted={leaveDeletedRecord} />}
          </>
        }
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
