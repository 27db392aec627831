import { exportQuerySchema, type CalendarDate, type SheetFormat } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useToday } from '../../../shared/session';
import {
  createOptions,
  DateField,
  FormSheet,
  RadioField,
  SegmentedField,
  Text,
  useZodForm,
  type SheetControl,
} from '../../../shared/ui';
import { buildAsOfSchema, exportKindSchema, EXPORTS, type ExportKind } from '../services/exports';

const FORMAT_OPTIONS = createOptions<SheetFormat>({ xlsx: 'Excel', csv: 'CSV' });

export interface ExportChoice {
  kind: ExportKind;
  format: SheetFormat;
  asOf: CalendarDate;
}

interface ExportSheetProps extends SheetControl {
  subtitle: string;
  kinds: readonly ExportKind[];
  defaults: ExportChoice;
  onSubmit(choice: ExportChoice): void;
}

export function ExportSheet({ kinds, defaults, ...sheet }: ExportSheetProps): ReactNode {
  const schema = exportQuerySchema
    .pick({ format: true })
    .extend({ kind: exportKindSchema, asOf: buildAsOfSchema(useToday()) });
  const form = useZodForm(schema, defaults);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { title, description, supportsAsOf } = EXPORTS[kind];
  // An invalid date blocks the form, so its field stays in view whichever kind is chosen.
  const showsDate = supportsAsOf || Boolean(form.formState.errors.asOf);
  const hasChoice = kinds.length > 1;

  return (
    <FormSheet
      {...sheet}
      title={hasChoice ? 'Export' : title}
      form={form}
      submitLabel="Export file"
    >
      {hasChoice ? (
        <RadioField
          control={control}
          name="kind"
          label="What to export"
          hint={description}
          options={kinds.map((value) => ({ value, label: EXPORTS[value].title }))}
        />
      ) : (
        <Text color="muted">{description}</Text>
      )}
      {kind !== 'auditPack' && (
        <SegmentedField control={control} name="format" label="Format" options={FORMAT_OPTIONS} />
      )}
      {showsDate && <DateField control={control} name="asOf" label="As of" />}
    </FormSheet>
  );
}
