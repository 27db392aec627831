import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { RowGroup } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { CheckRow } from './CheckRow';
import { useField, type FieldProps } from './form';
import { Labelled } from './Labelled';
import type { Option } from './option';

/** One row per option, for options that need their `detail` text to be understood. */
export function RadioField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Output> & { options: readonly Option[] }): ReactNode {
  const { value, error, onChange } = useField<string, Values, Output>(control, name);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Stack role="radiogroup" aria-label={label}>
        <RowGroup>
          {options.map((option) => (
            <CheckRow
              key={option.value}
              role="radio"
              icon={option.icon}
              title={option.label}
              subtitle={option.detail}
              checked={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </RowGroup>
      </Stack>
    </Labelled>
  );
}
