import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Executor } from '../../database/database';
import { files } from '../../database/schema';
import { matchIds } from '../../database/sql';
import type { FileStore } from '../../storage/file-store';

/** About 220 dpi in print. As a quarter of the app's photo size, it lets libjpeg do the scaling. */
const MAX_SIDE_PX = 512;
/** Leaves one of libuv's four threads to other requests, and bounds the originals in memory. */
const CONCURRENCY = 3;

/** JPEG data URLs by file key. A photo that cannot be decoded, such as HEIC, has no entry. */
export type ReportPhotos = ReadonlyMap<string, string>;

/** Loads and downscales `fileKeys`. It checks no access. */
export async function loadReportPhotos(
  executor: Executor,
  store: FileStore,
  fileKeys: readonly string[],
): Promise<ReportPhotos> {
  const photos = new Map<string, string>();
  const rows = await executor
    .select({ fileKey: files.fileKey, storageKey: files.storageKey })
    .from(files)
    .where(matchIds(files.fileKey, fileKeys));

  async function loadPhoto({ fileKey, storageKey }: (typeof rows)[number]): Promise<void> {
    // Loaded on first use, to keep libvips out of the server's start-up time and idle memory.
    const { default: sharp } = await import('sharp');
    const original = await buffer(await store.openStream(storageKey));
    const jpeg = await sharp(original, { autoOrient: true })
      .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer()
      .catch(() => null);
    if (jpeg) photos.set(fileKey, `data:image/jpeg;base64,${jpeg.toString('base64')}`);
  }

  await Readable.from(rows).forEach(loadPhoto, { concurrency: CONCURRENCY });
  return photos;
}
