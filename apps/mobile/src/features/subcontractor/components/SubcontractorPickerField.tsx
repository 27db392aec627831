import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { usePagedList } from '../../../shared/api';
import { useToday } from '../../../shared/session';
import { PickerField, type FieldProps, type Option } from '../../../shared/ui';
import { defineSubcontractorList } from '../services/subcontractor-reads';

interface SubcontractorPickerFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  portalId: string;
  /** Labels the initial value. */
  initialOptions?: readonly Option[];
  clearable?: boolean;
}

export function SubcontractorPickerField<Values extends FieldValues, Output>({
  portalId,
  clearable = true,
  ...field
}: SubcontractorPickerFieldProps<Values, Output>): ReactNode {
  const [q, setQ] = useState('');
  const today = useToday();
  const list = usePagedList(defineSubcontractorList(portalId, { q }, today), {
    keepPrevious: true,
  });
  return (
    <PickerField
      {...field}
      clearable={clearable}
      avatars="companies"
      emptyMessage="Add the company under Subcontractors first."
      options={list.items.map(({ id, companyName, trade }) => ({
        value: id,
        label: companyName,
        detail: trade ?? undefined,
      }))}
      query={list}
      onSearch={setQ}
    />
  );
}
