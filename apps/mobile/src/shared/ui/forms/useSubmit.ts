import { useRef, useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { ApiError } from '../../api';
import { getErrorMessage } from '../error-message';
import { hasFieldFor, type Form } from './form';
import { problemsIn } from './problems';

export interface Submission {
  submit(): Promise<void>;
  isBusy: boolean;
  /** True from the tap on, before any render. */
  isRunning(): boolean;
  /** What went wrong, when no field can say it. */
  error: string | undefined;
}

/** Checks the form, saves it, and puts each problem where the person will see it. */
export function useSubmit<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  save: (values: Output) => unknown,
): Submission {
  const [error, setError] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);
  const running = useRef(false);
  const hasField = ({ path }: { path: string }): boolean => hasFieldFor(form.control, path);

  const showFailure = (failure: unknown): void => {
    const problems = failure instanceof ApiError ? failure.details : [];
    problems.filter(hasField).forEach(({ path, message }, index) => {
      form.setError(path as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
    });
    const homeless = problems.find((problem) => !hasField(problem));
    setError(problems.length > 0 ? homeless?.message : getErrorMessage(failure));
  };

  const submit = async (): Promise<void> => {
    if (running.current) return;
    running.current = true;
    setIsBusy(true);
    setError(undefined);
    await form
      .handleSubmit(
        (values) => save(values),
        (errors) => setError(problemsIn(errors).find((problem) => !hasField(problem))?.message),
      )()
      .catch(showFailure);
    running.current = false;
    setIsBusy(false);
  };

  return { submit, isBusy, isRunning: () => running.current, error };
}
