import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Icon } from '../basics/Icon';
import { Row } from '../layout/Row';

interface CheckRowProps extends Omit<ComponentProps<typeof Row>, 'role' | 'indicator'> {
  role?: 'checkbox' | 'radio';
  checked: boolean;
}

export function CheckRow({ role = 'checkbox', checked, ...row }: CheckRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      {...row}
      haptic
      role={role}
      aria-checked={checked}
      indicator={
        <View style={[styles.mark, role === 'radio' && styles.round, checked && styles.checked]}>
          {checked && <Icon name="check" size={15} color="onAccent" />}
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  round: { borderRadius: radius.full },
  checked: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
