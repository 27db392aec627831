import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { renderSvg, type LogoStyle } from './render-svg';

const REPOSITORY_ROOT = path.join(import.meta.dirname, '../../..');
const MOBILE = 'apps/mobile/assets';
const WEB = 'apps/web/public/icons';

const SQUARE: LogoStyle = { background: 'square' };
const ROUNDED: LogoStyle = { background: 'rounded' };
/** Android masks everything outside a centred circle of 66/108 of the canvas. */
const ADAPTIVE: LogoStyle = { background: 'transparent', glyphScale: 0.62 };
/** The safe zone of a maskable web icon is a centred circle of 80% of the canvas. */
const MASKABLE: LogoStyle = { background: 'square', glyphScale: 0.82 };
const NOTIFICATION: LogoStyle = { background: 'transparent', glyphScale: 1.35, isWhite: true };

const IMAGES = [
  { outputPath: `${MOBILE}/icon.png`, sizePx: 1024, style: SQUARE },
  { outputPath: `${MOBILE}/adaptive-icon.png`, sizePx: 1024, style: ADAPTIVE },
  { outputPath: `${MOBILE}/splash.png`, sizePx: 1024, style: ROUNDED },
  { outputPath: `${MOBILE}/notification-icon.png`, sizePx: 96, style: NOTIFICATION },
  { outputPath: `${WEB}/favicon.png`, sizePx: 64, style: ROUNDED },
  { outputPath: `${WEB}/apple-touch-icon.png`, sizePx: 180, style: SQUARE },
  { outputPath: `${WEB}/icon-192.png`, sizePx: 192, style: ROUNDED },
  { outputPath: `${WEB}/icon-512.png`, sizePx: 512, style: ROUNDED },
  { outputPath: `${WEB}/maskable-512.png`, sizePx: 512, style: MASKABLE },
];

for (const { outputPath, sizePx, style } of IMAGES) {
  const destination = path.join(REPOSITORY_ROOT, outputPath);
  const image = sharp(Buffer.from(renderSvg(sizePx, style)));
  // The App Store rejects an icon that has an alpha channel.
  if (style.background === 'square') image.removeAlpha();
  await mkdir(path.dirname(destination), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(destination);
  console.log(outputPath);
}
