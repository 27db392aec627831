export { getForegroundColor } from './foreground-color';
export {
  makeStyles,
  useHasLargeText,
  useIsSmallPhone,
  useIsWide,
  useTheme,
  type Theme,
} from './theme';
export { ThemeProvider, useAppearance, type Appearance } from './ThemeProvider';
export { PORTAL_COLORS, type ColorName, type TextVariant, type Tone } from './tokens';
export { useAppFonts } from './useAppFonts';
