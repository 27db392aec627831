import { itemInputSchema, itemKindSchema, type ItemInput } from '@toeboard/contracts';
import { ITEM_KIND_LABELS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  createOptions,
  FormSheet,
  SegmentedField,
  SwitchField,
  TextField,
  useZodForm,
  type SheetControl,
} from '../../../../shared/ui';
import { ChoicesField, parseChoices } from '../../../portal/components/ChoicesField';

const KIND_OPTIONS = createOptions(ITEM_KIND_LABELS);
const NEW_ITEM: ItemInput = { label: '', kind: 'check', required: true, options: [] };

const itemFormSchema = z
  .object({ label: z.string(), kind: itemKindSchema, required: z.boolean(), options: z.string() })
  .transform((item): z.input<typeof itemInputSchema> => ({
    ...item,
    options: parseChoices(item),
  }))
  .pipe(itemInputSchema);

interface ItemSheetProps extends SheetControl {
  item?: ItemInput;
  onSave(item: ItemInput): void;
}

export function ItemSheet({ item = NEW_ITEM, onSave, ...sheet }: ItemSheetProps): ReactNode {
  const { key, options, ...fields } = item;
  const form = useZodForm(itemFormSchema, { ...fields, options: options.join('\n') });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  return (
    <FormSheet
      {...sheet}
      worksOffline
      title={item === NEW_ITEM ? 'New item' : 'Edit item'}
      form={form}
      submitLabel="Done"
      onSubmit={(values) => onSave({ ...values, key })}
    >
      <TextField
        control={control}
        name="label"
        label="What to check"
        placeholder="Walkways are clear"
      />
      <SegmentedField
        control={control}
        name="kind"
        label="Answer"
        hint="Only Pass/Fail items count towards the score."
        options={KIND_OPTIONS}
      />
      {kind === 'choice' && <ChoicesField control={control} name="options" />}
      <SwitchField control={control} name="required" label="Must be answered" />
    </FormSheet>
  );
}
