import { formatDate } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { DateInputProps } from '../views';

type Props = Pick<DateInputProps, 'value' | 'textStyle' | 'placeholderColor'>;

export function formatDateValue(value: Props['value']): string {
  return value ? formatDate(value) : 'Choose a date';
}

/** The text of an unfocused date input, in the same format in every locale. */
export function DateText({ value, textStyle, placeholderColor }: Props): ReactElement {
  return (
    <Text numberOfLines={1} style={[textStyle, !value && { color: placeholderColor }]}>
      {formatDateValue(value)}
    </Text>
  );
}
