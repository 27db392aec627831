import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSheet } from '../overlays/useDialog';
import { useField, type FieldProps } from './form';
import { Labelled } from './Labelled';
import { OpenerBox } from './OpenerBox';
import type { Option } from './option';
import { PickerSheet, type PickerSource } from './PickerSheet';

interface PickerFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, PickerSource {
  /** The value is a list instead of one choice. */
  multiple?: boolean;
  clearable?: boolean;
  placeholder?: string;
  /** Names for the starting value, which may lie beyond the first page of options. */
  initialOptions?: readonly Option[];
}

export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  multiple,
  clearable,
  placeholder = 'Choose…',
  initialOptions = [],
  ...source
}: PickerFieldProps<Values, Output>): ReactNode {
  const { value, error, onChange } = useField<string | string[], Values, Output>(control, name);
  const sheet = useSheet();
  // A choice made in one search is not among the options of the next.
  const [picked, setPicked] = useState<Option[]>([]);
  const selected = value ? [value].flat() : [];
  const named = [...source.options, ...picked, ...initialOptions];
  const labels = selected.map((id) => named.find((option) => option.value === id)?.label);

  const pick = (option: Option): void => {
    setPicked([...picked, option]);
    const others = selected.filter((id) => id !== option.value);
    const toggled = others.length < selected.length ? others : [...selected, option.value];
    onChange(multiple ? toggled : option.value);
  };

  return (
    <Labelled label={label} hint={hint} error={error}>
      <OpenerBox
        label={label}
        chosen={labels.every(Boolean) ? labels.join(', ') : `${selected.length} chosen`}
        placeholder={placeholder}
        invalid={Boolean(error)}
        onPress={sheet.open}
      />
      <PickerSheet
        {...sheet.control}
        {...source}
        title={label}
        selected={selected}
        multiple={multiple}
        onPick={pick}
        onClear={clearable ? () => onChange(multiple ? [] : null) : undefined}
      />
    </Labelled>
  );
}
