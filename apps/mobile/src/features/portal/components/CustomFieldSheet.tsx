import {
  customFieldInputSchema,
  fieldKindSchema,
  type CustomFieldInput,
} from '@toeboard/contracts';
import { FIELD_KIND_LABELS, nameKey } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  createOptions,
  FormSheet,
  Notice,
  SegmentedField,
  SwitchField,
  TextField,
  useZodForm,
  type SheetControl,
} from '../../../shared/ui';
import { ChoicesField, parseChoices } from './ChoicesField';

const KIND_OPTIONS = createOptions(FIELD_KIND_LABELS);

/** The contract's schema, with `options` entered as one choice per line. */
const fieldFormSchema = z
  .object({
    key: z.string().optional(),
    label: z.string(),
    kind: fieldKindSchema,
    required: z.boolean(),
    options: z.string(),
  })
  .transform((field): z.input<typeof customFieldInputSchema> => ({
    ...field,
    options: parseChoices(field),
  }))
  .pipe(customFieldInputSchema);

const NEW_FIELD: CustomFieldInput = { label: '', kind: 'text', required: false, options: [] };

interface CustomFieldSheetProps extends SheetControl {
  field?: CustomFieldInput;
  otherFields: readonly CustomFieldInput[];
  onSave(field: CustomFieldInput): void;
}

export function CustomFieldSheet({
  field = NEW_FIELD,
  otherFields,
  onSave,
  ...sheet
}: CustomFieldSheetProps): ReactNode {
  const schema = fieldFormSchema.refine(
    ({ label }) => otherFields.every((other) => nameKey(other.label) !== nameKey(label)),
    { path: ['label'], message: 'Another field has this label' },
  );
  const form = useZodForm(schema, { ...field, options: field.options.join('\n') });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const isSaved = field.key !== undefined;

  return (
    <FormSheet
      {...sheet}
      worksOffline
      title={field === NEW_FIELD ? 'New field' : 'Edit field'}
      form={form}
      submitLabel="Done"
      onSubmit={onSave}
    >
      <TextField control={control} name="label" label="Label" />
      {isSaved ? (
        <Notice
          title={`Kind: ${FIELD_KIND_LABELS[kind]}`}
          message="A saved field keeps its kind, so that its values stay valid."
        />
      ) : (
        <SegmentedField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      )}
      {kind === 'choice' && <ChoicesField control={control} name="options" />}
      <SwitchField control={control} name="required" label="Required" />
    </FormSheet>
  );
}
