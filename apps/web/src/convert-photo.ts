import { getDownscaledSize, JPEG_QUALITY, toJpegFileName } from '@toeboard/mobile';

/** Downscales and re-encodes as JPEG, which applies the EXIF orientation and drops GPS tags. */
export async function convertPhoto(file: File): Promise<File> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = getDownscaledSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas returned no 2d context');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new File([jpeg], toJpegFileName(file.name), { type: jpeg.type });
}
