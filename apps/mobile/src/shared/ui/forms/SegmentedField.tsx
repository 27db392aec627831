import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { makeStyles } from '../../theme';
import { Chip } from '../basics/Chip';
import { Stack } from '../layout/Stack';
import { useField, type FieldProps } from './form';
import { Labelled } from './Labelled';
import type { Option } from './option';

interface SegmentedProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** A few choices, all in view. They wrap when there is no room. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Stack row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </Stack>
  );
}

interface ClearableFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** A second tap on the choice takes it back. */
  clearable?: boolean;
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  clearable,
}: ClearableFieldProps<Values, Output> & { options: readonly Option<unknown>[] }): ReactNode {
  const { value, error, onChange } = useField<unknown, Values, Output>(control, name);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Segmented
        label={label}
        options={options}
        value={value}
        onChange={(next) => onChange(clearable && next === value ? null : next)}
      />
    </Labelled>
  );
}

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** Unlike a switch, it can be left unanswered. */
export function YesNoField<Values extends FieldValues, Output>(
  props: ClearableFieldProps<Values, Output>,
): ReactNode {
  return <SegmentedField {...props} options={YES_OR_NO} />;
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: size.input,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
}));
