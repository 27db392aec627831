import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type FieldProps } from '../../../shared/ui';

/** Returns the options that a `ChoicesField` holds. Only the `choice` kind has any. */
export function parseChoices({ kind, options }: { kind: string; options: string }): string[] {
  return kind === 'choice' ? options.split('\n').filter((line) => line.trim()) : [];
}

export function ChoicesField<Values extends FieldValues, Output>(
  binding: Pick<FieldProps<Values, Output>, 'control' | 'name'>,
): ReactNode {
  return <TextField multiline {...binding} label="Choices" hint="One on each line" />;
}
