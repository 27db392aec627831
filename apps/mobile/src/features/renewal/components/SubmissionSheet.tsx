import {
  MAX_RECORDS_PER_SUBMISSION,
  recordValuesSchema,
  validateExpiry,
  type RecordValues,
  type RenewalItem,
} from '@toeboard/contracts';
import { formatItemLabel, getItemKey } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { z } from 'zod';
import { useDevice } from '../../../shared/device';
import { FileField, pickedFileSchema } from '../../../shared/files';
import {
  FormSheet,
  ProgressBar,
  Row,
  RowGroup,
  Section,
  useZodForm,
  type SheetControl,
} from '../../../shared/ui';
import { RecordValueFields } from '../../qualification/components/RecordValueFields';
import type { LinkSubmission } from '../hooks/useRenewalLink';

const recordSchema = recordValuesSchema
  .extend({ item: z.custom<RenewalItem>() })
  .superRefine((record, context) =>
    validateExpiry({ ...record, expires: record.item.expires }, context),
  );

const formSchema = z.object({ file: pickedFileSchema, records: z.array(recordSchema) });

const EMPTY_VALUES: RecordValues = { issuedOn: '', expiresOn: null, number: '' };

interface SubmissionSheetProps extends SheetControl {
  firstItem: RenewalItem;
  /** All that the link still accepts, since one file can cover several. */
  openItems: readonly RenewalItem[];
  onSubmit(submission: LinkSubmission): Promise<void>;
}

export function SubmissionSheet({
  firstItem,
  openItems,
  onSubmit,
  ...sheet
}: SubmissionSheetProps): ReactNode {
  const device = useDevice();
  const [idempotencyKey] = useState(() => device.newId());
  const [progress, setProgress] = useState<number | null>(null);
  const form = useZodForm(formSchema, { records: [{ ...EMPTY_VALUES, item: firstItem }] });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'records' });

  const chosenKeys = new Set(fields.map(({ item }) => getItemKey(item)));
  const otherItems = openItems
    .filter((item) => !chosenKeys.has(getItemKey(item)))
    .sort((a, b) => Number(b.typeId === firstItem.typeId) - Number(a.typeId === firstItem.typeId))
    .slice(0, MAX_RECORDS_PER_SUBMISSION - fields.length);

  /** Copies the first record's dates, which the records on one certificate usually share. */
  function addRecord(item: RenewalItem): void {
    const { issuedOn, expiresOn } = form.getValues('records.0');
    append({ ...EMPTY_VALUES, issuedOn, expiresOn, item }, { shouldFocus: false });
  }

  async function submitForm(values: z.output<typeof formSchema>): Promise<void> {
    const records = values.records.map(({ item: { typeId, workerId }, ...record }) => ({
      ...record,
      typeId,
      workerId,
    }));
    try {
      await onSubmit({ idempotencyKey, file: values.file, records, onProgress: setProgress });
    } finally {
      setProgress(null);
    }
  }

  return (
    <FormSheet
      {...sheet}
      title="Upload a document"
      form={form}
      submitLabel="Send for review"
      onSubmit={submitForm}
      footer={progress !== null && <ProgressBar label="Upload progress" value={progress} />}
    >
      <FileField control={control} name="file" label="Photo or PDF" />
      {fields.map(({ id, item }, index) => (
        <Section
          key={id}
          title={formatItemLabel(item)}
          action={fields.length > 1 && { label: 'Remove', onPress: () => remove(index) }}
        >
          <RecordValueFields
            control={control}
            expires={item.expires}
            getFieldName={(key) => `records.${index}.${key}` as const}
          />
        </Section>
      ))}
      {otherItems.length > 0 && (
        <Section title="Also in this file?">
          <RowGroup>
            {otherItems.map((item) => (
              <Row
                key={getItemKey(item)}
                icon="plus"
                title={formatItemLabel(item)}
                aria-label={`Add ${formatItemLabel(item)}`}
                onPress={() => addRecord(item)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </FormSheet>
  );
}
