import type { CustomField } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import type { FieldProps } from './form';
import { YesNoField } from './SegmentedField';
import { NumberField, TextField } from './TextField';

interface CustomValueFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'label'
> {
  field: Omit<CustomField, 'key'>;
}

/** The input for one of a portal's custom fields. */
export function CustomValueField<Values extends FieldValues, Output>({
  field,
  ...binding
}: CustomValueFieldProps<Values, Output>): ReactNode {
  const props = { label: field.label, hint: field.required ? 'Required' : undefined, ...binding };
  const clearable = !field.required;
  switch (field.kind) {
    case 'text':
      return <TextField {...props} />;
    case 'number':
      return <NumberField {...props} />;
    case 'date':
      return <DateField {...props} clearable={clearable} />;
    case 'yes-no':
      return <YesNoField {...props} clearable={clearable} />;
    case 'choice': {
      const options = field.options.map((option) => ({ value: option, label: option }));
      return <ChoiceField {...props} options={options} clearable={clearable} />;
    }
  }
}
