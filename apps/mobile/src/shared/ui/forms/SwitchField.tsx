import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import type { IconName } from '../basics/Icon';
import { Row, RowGroup } from '../layout/Row';
import { useField, type FieldProps } from './form';
import { Labelled } from './Labelled';

interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, since the platform's own is too small for a gloved thumb. */
export function SwitchRow({ label, hint, value, onChange, ...row }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      {...row}
      haptic
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      indicator={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: FieldProps<Values, Output>): ReactNode {
  const { value, error, onChange } = useField<boolean, Values, Output>(control, name);
  return (
    <Labelled error={error}>
      <RowGroup>
        <SwitchRow {...row} value={Boolean(value)} onChange={onChange} />
      </RowGroup>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
  },
  thumb: { width: 20, height: 20, borderRadius: radius.full, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onAccent },
}));
