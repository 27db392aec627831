interface Size {
  width: number;
  height: number;
}

/** Keeps a certificate's small print readable, at about half a megabyte. */
const MAX_SIDE_PX = 2048;
export const JPEG_QUALITY = 0.8;

export function getDownscaledSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(width, height));
  const scaleSide = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}

export function toJpegFileName(fileName: string): string {
  return `${fileName.replace(/\.[^.]*$/, '')}.jpg`;
}
