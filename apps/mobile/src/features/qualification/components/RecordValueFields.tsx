import type { RecordValues } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { DateField, TextField } from '../../../shared/ui';

interface RecordValueFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Returns the path of one of the values within the form. */
  getFieldName(key: keyof RecordValues): FieldPath<Values>;
  /** Whether the record's type needs an expiry date. */
  expires: boolean;
  /** Shown under the issue date. */
  issueNotice?: ReactNode;
}

/** The fields that are typed from a certificate. */
export function RecordValueFields<Values extends FieldValues, Output>({
  control,
  getFieldName,
  expires,
  issueNotice,
}: RecordValueFieldsProps<Values, Output>): ReactNode {
  return (
    <>
      <DateField control={control} name={getFieldName('issuedOn')} label="Issue date" />
      {issueNotice}
      <DateField
        clearable={!expires}
        control={control}
        name={getFieldName('expiresOn')}
        label="Expiry date"
        hint={expires ? undefined : 'Leave blank if it does not expire.'}
      />
      <TextField
        control={control}
        name={getFieldName('number')}
        label="Number"
        placeholder="Certificate or policy number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
