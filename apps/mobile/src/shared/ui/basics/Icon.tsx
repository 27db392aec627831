import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { ColorName } from '../../theme';
import { useTextColors } from '../../theme/variants';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the adjacent text or the button's label is the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const style = [styles.glyph, useTextColors()[color], { fontSize: size }];
  // `<Feather>` adds two components and a font lookup to each icon. `useAppFonts` has loaded the font.
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({ glyph: { fontFamily: Feather.getFontFamily() } });
