import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../basics/Button';
import { Notice } from '../basics/Notice';
import { UNREACHABLE } from '../error-message';
import type { Submission } from './useSubmit';

type SubmitButtonProps = ComponentProps<typeof Button> & { submission: Submission };

/** The form's button, under any error that belongs to no field. */
export function SubmitButton({ submission, ...button }: SubmitButtonProps): ReactNode {
  const { error, isBusy, submit } = submission;
  const retry = error === UNREACHABLE ? { label: 'Retry', onPress: submit } : undefined;
  return (
    <>
      {error ? <Notice tone="danger" message={error} action={retry} /> : null}
      <Button {...button} busy={isBusy} onPress={submit} />
    </>
  );
}
