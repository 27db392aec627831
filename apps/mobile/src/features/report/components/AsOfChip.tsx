import type { CalendarDate } from '@toeboard/contracts';
import { formatDate } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useToday } from '../../../shared/session';
import {
  Chip,
  DateField,
  FormSheet,
  useDialog,
  useZodForm,
  type SheetControl,
} from '../../../shared/ui';
import { buildAsOfSchema } from '../services/exports';

interface AsOfProps {
  /** Undefined means today. */
  asOf: CalendarDate | undefined;
  onChange(asOf: CalendarDate | undefined): void;
}

function AsOfSheet({ asOf, onChange, ...sheet }: AsOfProps & SheetControl): ReactNode {
  const today = useToday();
  const form = useZodForm(z.object({ date: buildAsOfSchema(today) }), { date: asOf ?? today });
  return (
    <FormSheet
      {...sheet}
      worksOffline
      title="Who was cleared?"
      form={form}
      submitLabel="Show that day"
      onSubmit={({ date }) => onChange(date === today ? undefined : date)}
    >
      <DateField
        control={form.control}
        name="date"
        label="Date"
        hint="Uses the requirements, approvals, waivers and suspensions at the end of that day."
      />
    </FormSheet>
  );
}

export function AsOfChip(props: AsOfProps): ReactNode {
  const openDialog = useDialog();
  return (
    <Chip
      icon="calendar"
      label={`As of ${props.asOf ? formatDate(props.asOf) : 'today'}`}
      selected={props.asOf !== undefined}
      onPress={() => openDialog((sheet) => <AsOfSheet {...sheet} {...props} />)}
    />
  );
}
