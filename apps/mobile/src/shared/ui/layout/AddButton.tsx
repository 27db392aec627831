import type { ReactNode } from 'react';
import { makeStyles, useIsWide } from '../../theme';
import { Button } from '../basics/Button';
import { Icon, type IconName } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';
import { InHeader } from './InHeader';

interface AddButtonProps {
  label: string;
  icon?: IconName;
  onPress(): void;
}

/** Floats over the list on a phone, and joins the header with its label in a wide window. */
export function AddButton({ label, icon = 'plus', onPress }: AddButtonProps): ReactNode {
  const styles = useStyles();
  return useIsWide() ? (
    <InHeader order={1}>
      <Button compact icon={icon} label={label} onPress={onPress} />
    </InHeader>
  ) : (
    <Tappable haptic aria-label={label} onPress={onPress} style={styles.round}>
      <Icon name={icon} size={26} color="onAccent" />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => ({
  round: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: size.addButton,
    height: size.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentFill,
    boxShadow: shadow.floating,
  },
}));
