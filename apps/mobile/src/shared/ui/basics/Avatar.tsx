import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '../../theme';
import { useBackgroundColors } from '../../theme/variants';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Shown as initials, unless there is an icon. */
  name?: string;
  icon?: IconName;
  tone?: Tone;
  /** People are round; companies and things are square. */
  round?: boolean;
  size?: number;
}

function initialsOf(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
}

export const Avatar = memo(function Avatar({
  name = '',
  icon,
  tone,
  round,
  size = 40,
}: AvatarProps): ReactNode {
  const styles = useStyles();
  const fill = useBackgroundColors()[`${tone ?? 'neutral'}Tint`];
  return (
    <View
      aria-hidden
      style={[styles.tile, round && styles.round, fill, { width: size, height: size }]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.45)} color={tone} />
      ) : (
        <Text variant={size > 48 ? 'heading' : 'small'} color={tone} allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ radius }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  round: { borderRadius: radius.full },
}));
