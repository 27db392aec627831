import { palettes } from '../../../apps/mobile/src/shared/theme/tokens';
import { LOGO } from '../../../packages/shared/src/logo';

const { accentFill, onAccent, paper } = palettes.dark;

export interface LogoStyle {
  /** `square` is for platforms that apply their own mask. */
  background: 'square' | 'rounded' | 'transparent';
  /** Scale factor of the glyph about the centre of the canvas. */
  glyphScale?: number;
  /** Android reads only the alpha channel of a notification icon, and requires white pixels. */
  isWhite?: boolean;
}

export function renderSvg(sizePx: number, style: LogoStyle): string {
  const { background, glyphScale = 1, isWhite = false } = style;
  const { side, cornerRadius, frame, frameWidth, board } = LOGO;
  const color = isWhite ? paper : onAccent;
  const offset = (side * (1 - glyphScale)) / 2;
  const fill = background === 'transparent' ? 'none' : accentFill;
  const radius = background === 'rounded' ? cornerRadius : 0;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" rx="${radius}" fill="${fill}" />
    <g transform="translate(${offset} ${offset}) scale(${glyphScale})">
      <path d="${frame}" stroke="${color}" stroke-width="${frameWidth}" stroke-linecap="round" />
      <path d="${board}" fill="${color}" />
    </g>
  </svg>`;
}
