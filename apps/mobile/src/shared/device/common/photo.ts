interface Size {
  width: number;
  height: number;
}

/** Keeps a certificate's small print readable, at about half a megabyte. */
const LONGEST_SIDE = 2048;
export const PHOTO_QUALITY = 0.8;

export function shrunkSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

export function jpegName(fileName: string): string {
  return `${fileName.replace(/\.[^.]*$/, '')}.jpg`;
}
