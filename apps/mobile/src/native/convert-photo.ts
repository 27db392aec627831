import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { PickedFile } from '../shared/device';
import { getDownscaledSize, JPEG_QUALITY, toJpegFileName } from '../shared/device/common/photo';

/** Downscales and re-encodes as JPEG, which applies the EXIF orientation and drops GPS tags. */
export async function convertPhoto({ uri, fileName }: PickedFile): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let downscaled: ImageRef | undefined;
  try {
    // The size comes from the decoded image, because only that has the orientation applied.
    original = await context.renderAsync();
    downscaled = await context.resize(getDownscaledSize(original)).renderAsync();
    const jpeg = await downscaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return {
      uri: jpeg.uri,
      fileName: toJpegFileName(fileName),
      mimeType: 'image/jpeg',
      sizeBytes: new File(jpeg.uri).size,
    };
  } finally {
    // A decoded photo holds about 50 MB of native memory until it is released.
    context.release();
    original?.release();
    downscaled?.release();
  }
}
