import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { fonts, palettes, radius, shadow, size, space, type, type Scheme } from './tokens';

const LARGE_FONT_SCALE = 1.4;

const scales = { fonts, radius, shadow, size, space, type };

export type Theme = typeof scales & { scheme: Scheme; colors: (typeof palettes)[Scheme] };

export const themes: Record<Scheme, Theme> = {
  dark: { ...scales, scheme: 'dark', colors: palettes.dark },
  light: { ...scales, scheme: 'light', colors: palettes.light },
};

export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook that hands out a style sheet, built once for each scheme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}

/** True below `size.smallPhone`, where headers, tabs and rows use their compact layouts. */
export function useIsSmallPhone(): boolean {
  return useWindowDimensions().width < size.smallPhone;
}

/** True when the system's text is too large to share a line with a badge or a button. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
