import { zodResolver } from '@hookform/resolvers/zod';
import { createContext, useEffect } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { problemsIn } from './problems';

export type Form<Values extends FieldValues, Output = Values> = UseFormReturn<
  Values,
  unknown,
  Output
>;

/** A form that is checked by the same schema as the server's route. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): Form<Values, Output> {
  return useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
}

/** Lets the Enter key in a field submit the form around it. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/** The enclosing form's number of submit attempts. */
export const SubmitCountContext = createContext(0);

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface BoundField<Value> {
  value: Value | null | undefined;
  error: string | undefined;
  onChange(value: Value | null | undefined): void;
  onBlur(): void;
  ref: RefCallBack;
}

const fieldsOnScreen = new WeakMap<object, Set<string>>();

/** Whether an error at this path has a field to appear on. */
export function hasFieldFor(control: object, path: string): boolean {
  const names = [...(fieldsOnScreen.get(control) ?? [])];
  return names.some((name) => `${path}.`.startsWith(`${name}.`));
}

/** Binds a control to the form. Errors on a part of its value, such as one tag, are its own. */
export function useField<Value, Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): BoundField<Value> {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    const names = fieldsOnScreen.get(control) ?? new Set();
    fieldsOnScreen.set(control, names.add(name));
    return () => void names.delete(name);
  }, [control, name]);

  const { value, onChange, onBlur, ref } = field;
  return { value, onChange, onBlur, ref, error: problemsIn(fieldState.error)[0]?.message };
}
