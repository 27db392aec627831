import { use, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { SubmitContext, useField, type FieldProps } from './form';
import { Labelled } from './Labelled';
import { TextBox, type TextBoxProps } from './TextBox';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<TextBoxProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...input
}: TextFieldProps<Values, Output>): ReactNode {
  const { value, error, onChange, ...field } = useField<string, Values, Output>(control, name);
  const submit = use(SubmitContext);
  // A phone's return key only puts the keyboard away, unless it is labelled as an action.
  const submitsOnEnter = !input.multiline && (Platform.OS === 'web' || input.enterKeyHint);
  return (
    <Labelled label={input.label} hint={hint} error={error}>
      <TextBox
        onSubmitEditing={submitsOnEnter ? submit : undefined}
        {...input}
        {...field}
        value={value ?? ''}
        onChangeText={onChange}
        invalid={Boolean(error)}
      />
    </Labelled>
  );
}

/** Null for a blank. Text that is no number stays text, so that the schema refuses it. */
function readNumber(text: string): number | string | null {
  if (!text.trim()) return null;
  // "1,5" is a decimal comma, but "1,500" could be meant either way.
  const number = Number(text.replace(/,(?=\d{1,2}\s*$)/, '.'));
  return Number.isFinite(number) ? number : text;
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...input
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    value = null,
    error,
    onChange,
    ...field
  } = useField<number | string, Values, Output>(control, name);
  // "1." is on its way to "1.5", so what was typed stands for as long as it means the value.
  const [typed, setTyped] = useState('');
  return (
    <Labelled label={input.label} hint={hint} error={error}>
      <TextBox
        kind="number"
        {...input}
        {...field}
        value={readNumber(typed) === value ? typed : String(value ?? '')}
        onChangeText={(text) => {
          setTyped(text);
          onChange(readNumber(text));
        }}
        invalid={Boolean(error)}
      />
    </Labelled>
  );
}
