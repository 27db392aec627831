import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PickerField, type FieldProps, type Option } from '../../../shared/ui';
import { useSubcontractorPickerSource } from '../hooks/useSubcontractorPickerSource';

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
  const source = useSubcontractorPickerSource(portalId);
  return (
    <PickerField
      {...field}
      {...source}
      clearable={clearable}

      emptyMessage="Add the company under Subcontractors first."
    />
  );
}
