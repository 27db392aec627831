import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { CalendarDate } from '@toeboard/contracts';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import type { DateInputProps } from '../../shared/device';
import { DateText, formatDateValue } from '../../shared/device/common/DateText';
import { makeStyles, useTheme } from '../../shared/theme';
import { Button, Sheet, Tappable, useSheet } from '../../shared/ui';

/** The pickers work in the device's time zone. Noon exists on every day; midnight does not. */
function toLocalNoon(value: CalendarDate): Date {
  return parseISO(`${value}T12:00:00`);
}

export function DateInput({ label, scheme, onChange, ...textProps }: DateInputProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const sheet = useSheet();
  const [selectedDate, setSelectedDate] = useState(() => new Date());
  const { value } = textProps;

  function commitDate(date: Date): void {
    onChange(lightFormat(date, 'yyyy-MM-dd'));
    sheet.close();
  }

  function openPicker(): void {
    const initialDate = value ? toLocalNoon(value) : new Date();
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        value: initialDate,
        onValueChange: (_event, date) => commitDate(date),
      });
    } else {
      setSelectedDate(initialDate);
      sheet.open();
    }
  }

  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={formatDateValue(value)}
        onPress={openPicker}
        style={styles.input}
      >
        <DateText {...textProps} />
      </Tappable>
      {/* iOS emits no event for a tap on the preselected day, so the sheet needs a button. */}
      <Sheet
        {...sheet.control}
        title={label}
        footer={<Button label="Done" onPress={() => commitDate(selectedDate)} />}
      >
        <DateTimePicker
          display="inline"
          value={selectedDate}
          themeVariant={scheme}
          accentColor={colors.accent}
          onValueChange={(_event, date) => setSelectedDate(date)}
          style={styles.calendar}
        />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ size }) => ({
  input: { minHeight: size.tap, justifyContent: 'center' },
  calendar: { alignSelf: 'center' },
}));
