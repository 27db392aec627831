import { use, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useScrollTarget } from '../layout/useScrollTarget';
import { SubmitCountContext } from './form';

interface LabelledProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({ label, hint, error, children }: LabelledProps): ReactNode {
  const styles = useStyles();
  // Keyed by the submit count, so that each failed submit scrolls back to an unchanged error.
  const container = useScrollTarget(Boolean(error), use(SubmitCountContext));

  return (
    <View ref={container} collapsable={false} style={styles.field}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle" size={14} color="danger" />
          <Text
            role="alert"
            aria-live="polite"
            variant="caption"
            color="danger"
            style={styles.errorText}
          >
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The outline that every input shares. */
export function useInputFrame(state: {
  invalid?: boolean;
  focused?: boolean;
}): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.frame, state.focused && styles.focused, state.invalid && styles.invalid];
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  field: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
  frame: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: size.cardPadding,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
