import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../basics/Button';
import { ErrorNotice } from '../basics/ErrorNotice';
import type { Submission } from './useSubmit';

type SubmitButtonProps = ComponentProps<typeof Button> & { submission: Submission };

/** The form's submit button, below any form-level error. */
export function SubmitButton({ submission, ...button }: SubmitButtonProps): ReactNode {
  const { error, isBusy, submit } = submission;
  return (
    <>
      {error ? <ErrorNotice message={error} onRetry={submit} /> : null}
      <Button {...button} busy={isBusy} onPress={submit} />
    </>
  );
}
