import type { CalendarDate } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useDevice } from '../../device';
import { useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Stack } from '../layout/Stack';
import { ClearButton } from './ClearButton';
import { useField, type FieldProps } from './form';
import { Labelled, useInputFrame } from './Labelled';

interface DateBoxProps {
  label: string;
  value: CalendarDate | null;
  onChange(value: CalendarDate | null): void;
  clearable?: boolean;
  invalid?: boolean;
}

export function DateBox({ clearable, invalid, ...input }: DateBoxProps): ReactNode {
  const { DateInput } = useDevice().views;
  const { colors, fonts, scheme, type } = useTheme();
  const fontFamily = input.value ? fonts.mono : fonts.regular;
  return (
    <View style={useInputFrame({ invalid })}>
      <Icon name="calendar" size={18} color="muted" />
      <Stack fill>
        <DateInput
          {...input}
          textStyle={{ ...type.input, fontFamily, color: colors.text }}
          placeholderColor={colors.muted}
          scheme={scheme}
        />
      </Stack>
      {clearable && input.value ? <ClearButton onPress={() => input.onChange(null)} /> : null}
    </View>
  );
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...box
}: FieldProps<Values, Output> & { clearable?: boolean }): ReactNode {
  const { value, error, onChange } = useField<CalendarDate, Values, Output>(control, name);
  return (
    <Labelled label={box.label} hint={hint} error={error}>
      <DateBox {...box} value={value || null} onChange={onChange} invalid={Boolean(error)} />
    </Labelled>
  );
}
