import { nameKey } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useRead } from '../../../shared/api';
import { Chip, ChipRow, Stack, TextField, type FieldProps } from '../../../shared/ui';
import { tradeList } from '../services/qualification-type-reads';

const MAX_SUGGESTIONS = 20;

/** Free text, with the organization's trades as suggestions. */
export function TradeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { field } = useController({ control: props.control, name: props.name });
  const trades = useRead(tradeList).data ?? [];
  const typedKey = nameKey(field.value ?? '');
  const isUnlisted = trades.length > 0 && !trades.some(({ name }) => nameKey(name) === typedKey);
  const suggestions = trades
    .filter(({ name }) => nameKey(name).includes(typedKey))
    .slice(0, MAX_SUGGESTIONS);

  return (
    <Stack gap="sm">
      <TextField
        {...props}
        hint={
          isUnlisted ? "A blank or unlisted trade needs every trade's qualifications." : undefined
        }
      />
      {isUnlisted && suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(({ id, name }) => (
            <Chip key={id} label={name} onPress={() => field.onChange(name)} />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}
