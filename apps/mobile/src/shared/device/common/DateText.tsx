import { formatDate } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { DateInputProps } from '../views';

type Props = Pick<DateInputProps, 'value' | 'textStyle' | 'placeholderColor'>;

/** What a date input shows at rest, so that a date reads the same in every locale. */
export function DateText({ value, textStyle, placeholderColor }: Props): ReactElement {
  return (
    <Text numberOfLines={1} style={[textStyle, !value && { color: placeholderColor }]}>
      {value ? formatDate(value) : 'Choose a date'}
    </Text>
  );
}
