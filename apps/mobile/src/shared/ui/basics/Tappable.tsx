import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from '../../theme';
import { triggerHaptic } from './haptics';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress?(): void;
  haptic?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** Browsers press real buttons on Space. Checkboxes, switches and tabs have to ask for it. */
function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}

export function Tappable({
  role = 'button',
  haptic,
  style,
  onPress,
  ...rest
}: TappableProps): ReactNode {
  const styles = useStyles();
  const press = (): void => {
    if (haptic) triggerHaptic();
    onPress?.();
  };
  const needsSpaceKey = Platform.OS === 'web' && role !== 'button' && !rest.disabled;

  return (
    <Pressable
      {...rest}
      {...(needsSpaceKey && pressOnSpace(press))}
      role={role}
      onPress={press}
      style={({ pressed }) => [
        styles.focusRing,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Only colours the ring that a browser draws for keyboard focus.
  focusRing: { outlineColor: colors.info, outlineOffset: -1 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
}));
