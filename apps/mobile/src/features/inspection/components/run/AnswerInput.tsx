import { checkResultSchema, type ChecklistItem, type CustomValue } from '@toeboard/contracts';
import { getValueSchema } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { z } from 'zod';
import {
  ChoiceBox,
  DateBox,
  FormSheet,
  NumberField,
  OpenerBox,
  TextField,
  useDialog,
  useZodForm,
  type SheetControl,
} from '../../../../shared/ui';
import { getResultStyle } from '../../services/result-style';
import { AnswerButtons, type AnswerOption } from './AnswerButtons';

const MAX_CHOICE_BUTTONS = 6;

const CHECK_OPTIONS = checkResultSchema.options.map((value) => ({
  value,
  ...getResultStyle(value),
}));

const YES_NO_OPTIONS: AnswerOption[] = [
  { value: true, label: 'Yes', tone: 'info' },
  { value: false, label: 'No', tone: 'info' },
];

interface AnswerInputProps {
  item: ChecklistItem;
  value: CustomValue;
  onChange(value: CustomValue): void;
}

function getButtonOptions({ kind, options }: ChecklistItem): AnswerOption[] | undefined {
  if (kind === 'check') return CHECK_OPTIONS;
  if (kind === 'yes-no') return YES_NO_OPTIONS;
  if (kind !== 'choice' || options.length > MAX_CHOICE_BUTTONS) return undefined;
  return options.map((option) => ({ value: option, label: option, tone: 'info' }));
}

/** Typing happens in a sheet: an input in a recycled list row loses focus and hides under the keyboard. */
function TypedAnswerSheet({
  item,
  value,
  onChange,
  ...sheet
}: AnswerInputProps & SheetControl): ReactNode {
  const form = useZodForm(z.object({ value: getValueSchema(item) }), { value });
  const field = {
    control: form.control,
    name: 'value',
    label: item.label,
    autoFocus: true,
  } as const;
  return (
    <FormSheet
      {...sheet}
      worksOffline
      title="Answer"
      form={form}
      submitLabel="Save answer"
      onSubmit={(values) => onChange(values.value)}
    >
      {item.kind === 'number' ? <NumberField {...field} /> : <TextField multiline {...field} />}
    </FormSheet>
  );
}

export function AnswerInput(props: AnswerInputProps): ReactNode {
  const { item, value, onChange } = props;
  const { label, kind, required } = item;
  const openDialog = useDialog();

  const buttonOptions = getButtonOptions(item);
  if (buttonOptions) {
    // A gloved double tap must not clear a required answer.
    const selectValue = (next: CustomValue): void =>
      onChange(next === value && !required ? null : next);
    return (
      <AnswerButtons label={label} options={buttonOptions} value={value} onSelect={selectValue} />
    );
  }

  const text = value === null ? null : String(value);
  const box = { label, value: text, onChange, clearable: !required };
  if (kind === 'date') return <DateBox key={item.key} {...box} />;
  if (kind === 'choice') {
    const options = item.options.map((option) => ({ value: option, label: option }));
    return <ChoiceBox key={item.key} {...box} options={options} />;
  }
  return (
    <OpenerBox
      label={label}
      chosen={text ?? undefined}
      placeholder={kind === 'number' ? 'Enter a number' : 'Write an answer'}
      onPress={() => void openDialog((sheet) => <TypedAnswerSheet {...props} {...sheet} />)}
    />
  );
}
