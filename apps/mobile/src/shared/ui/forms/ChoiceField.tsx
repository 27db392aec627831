import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import { Button } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { Sheet } from '../overlays/Sheet';
import { useSheet } from '../overlays/useDialog';
import { useField, type FieldProps } from './form';
import { Labelled, useInputFrame } from './Labelled';
import { OpenerBox } from './OpenerBox';
import type { Option } from './option';

interface Choices {
  options: readonly Option[];
  /** The words for no choice. */
  placeholder?: string;
  /** Lets the person go back to no choice. */
  clearable?: boolean;
}

interface ChoiceBoxProps extends Choices {
  label: string;
  value: string | null;
  onChange(value: string | null): void;
  invalid?: boolean;
}

export function ChoiceBox({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose…',
  clearable,
  invalid,
}: ChoiceBoxProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const wheel = useSheet();
  const [focused, setFocused] = useState(false);
  const frame = useInputFrame({ invalid, focused });
  const chosen = options.find((option) => option.value === value);
  const offered = clearable || !chosen ? [{ value: '', label: placeholder }, ...options] : options;

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={chosen?.value ?? ''}
      onValueChange={(next) => onChange(next || null)}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      dropdownIconColor={colors.muted}
      itemStyle={styles.wheelItem}
      style={Platform.OS !== 'ios' && [styles.menu, !chosen && styles.blank]}
    >
      {offered.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
  if (Platform.OS !== 'ios') {
    return (
      <View style={frame}>
        {picker}
        {Platform.OS === 'web' && (
          <View style={styles.chevron}>
            <Icon name="chevron-down" size={18} color="muted" />
          </View>
        )}
      </View>
    );
  }

  // On iOS the picker is a tall wheel, which belongs in a sheet.
  return (
    <>
      <OpenerBox
        label={label}
        chosen={chosen?.label}
        placeholder={placeholder}
        invalid={invalid}
        onPress={wheel.open}
      />
      <Sheet
        {...wheel.control}
        title={label}
        footer={<Button label="Done" onPress={wheel.close} />}
      >
        {picker}
      </Sheet>
    </>
  );
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...box
}: FieldProps<Values, Output> & Choices): ReactNode {
  const { value = null, error, onChange } = useField<string, Values, Output>(control, name);
  return (
    <Labelled label={box.label} hint={hint} error={error}>
      <ChoiceBox {...box} value={value} onChange={onChange} invalid={Boolean(error)} />
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors, fonts, size, space, type }) => ({
  menu: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.input - 2,
    marginHorizontal: -space.xs,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.card,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  chevron: { position: 'absolute', right: size.cardPadding, pointerEvents: 'none' },
  blank: { color: colors.muted },
  wheelItem: { color: colors.text, fontFamily: fonts.regular },
}));
