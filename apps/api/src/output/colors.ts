/** The app's light theme, which is the one that suits paper. */
export const PRINT_COLORS = {
  text: '#111113',
  muted: '#5C5C63',
  hairline: '#E0E0DC',
  surface: '#F7F7F5',
  accent: '#FFC800',
} as const;

export const TONE_COLORS = {
  neutral: { text: '#5C5C63', tint: '#EEEEEB' },
  success: { text: '#11703A', tint: '#E3F5EA' },
  warning: { text: '#9A4A00', tint: '#FFEEDC' },
  danger: { text: '#B3261E', tint: '#FDE9E7' },
  info: { text: '#0B5CC2', tint: '#E6F0FE' },
} as const;

export type Tone = keyof typeof TONE_COLORS;
