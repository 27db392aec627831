import type { ReactNode } from 'react';
import { makeStyles } from '../../theme';
import { Icon } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { useInputFrame } from './Labelled';

interface OpenerBoxProps {
  label: string;
  chosen: string | undefined;
  placeholder: string;
  invalid?: boolean;
  onPress(): void;
}

/** Looks like an input, and opens a sheet to choose in. */
export function OpenerBox({
  label,
  chosen,
  placeholder,
  invalid,
  onPress,
}: OpenerBoxProps): ReactNode {
  const styles = useStyles();
  const shown = chosen || placeholder;
  return (
    <Tappable
      aria-label={`${label}: ${shown}`}
      onPress={onPress}
      style={useInputFrame({ invalid })}
    >
      <Text variant="input" color={chosen ? 'text' : 'muted'} numberOfLines={3} style={styles.text}>
        {shown}
      </Text>
      <Icon name="chevron-down" size={18} color="muted" />
    </Tappable>
  );
}

const useStyles = makeStyles(({ space }) => ({ text: { flex: 1, marginVertical: space.md } }));
