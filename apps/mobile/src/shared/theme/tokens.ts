import type { TextStyle } from 'react-native';

const dark = {
  page: '#0B0B0C',
  card: '#141416',
  raised: '#1D1D20',
  hairline: '#2A2A2E',
  outline: '#6B6B73',
  text: '#F2F2F0',
  muted: '#A0A0A6',
  accentFill: '#FFC800',
  onAccent: '#0B0B0C',
  neutral: '#A0A0A6',
  neutralFill: '#A0A0A6',
  neutralTint: '#1D1D20',
  accent: '#FFC800',
  accentTint: '#2B2200',
  success: '#35C76A',
  successFill: '#35C76A',
  successTint: '#0C2416',
  warning: '#FF9F43',
  warningFill: '#FF9F43',
  warningTint: '#2E1B06',
  danger: '#FF6B61',
  dangerFill: '#FF6B61',
  dangerTint: '#2F0F0D',
  info: '#66B0FF',
  infoFill: '#66B0FF',
  infoTint: '#0B1C30',
  scrim: '#000000A6',
  // Ink on paper is the same in both schemes: document pages, QR codes, labels over a photo.
  paper: '#FFFFFF',
  ink: '#0B0B0C',
};

const light: typeof dark = {
  ...dark,
  page: '#F7F7F5',
  card: '#FFFFFF',
  raised: '#EEEEEB',
  hairline: '#E0E0DC',
  outline: '#85858B',
  text: '#111113',
  muted: '#5C5C63',
  neutral: '#5C5C63',
  neutralFill: '#85858B',
  neutralTint: '#EEEEEB',
  accent: '#755800',
  accentTint: '#FFF4CC',
  success: '#11703A',
  successFill: '#1FA055',
  successTint: '#E3F5EA',
  warning: '#9A4A00',
  warningFill: '#DD7A0A',
  warningTint: '#FFEEDC',
  danger: '#B3261E',
  dangerFill: '#D9342B',
  dangerTint: '#FDE9E7',
  info: '#0B5CC2',
  infoFill: '#2F80E4',
  infoTint: '#E6F0FE',
  scrim: '#00000066',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;
export type ColorName = keyof typeof dark;

/** Each tone has a colour for text, a `Fill` for bars and a `Tint` for backgrounds. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

export const PORTAL_COLORS = {
  Blue: '#66B0FF',
  Violet: '#C39BFF',
  Teal: '#5EDBC8',
  Lime: '#B5DC5A',
  Yellow: '#FFD75E',
  Orange: '#FFAB70',
  Pink: '#FF9BC2',
  Grey: '#B9BDC7',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;
export const size = {
  tap: 44,
  input: 48,
  button: 52,
  addButton: 56,
  cardPadding: 14,
  smallPhone: 350,
  dialog: 480,
  readable: 720,
  wide: 900,
} as const;
export const shadow = { floating: '0 4px 14px #00000059' } as const;

export const fonts = {
  title: 'Sora_700Bold',
  heading: 'Sora_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  mono: 'JetBrainsMono_500Medium',
} as const;

export const type = {
  display: { fontFamily: fonts.title, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fonts.title, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  // A line height would push the text of a one-line input off centre on iOS.
  input: { fontFamily: fonts.regular, fontSize: 16 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  action: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: fonts.mono, fontSize: 26, lineHeight: 32 },
  hero: { fontFamily: fonts.mono, fontSize: 42, lineHeight: 50 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof type;
