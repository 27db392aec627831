import type { Archiver } from 'archiver';
import { once } from 'node:events';
import path from 'node:path';
import { addAbortSignal, Readable } from 'node:stream';
import sanitizeFileName from 'sanitize-filename';

/** Keeps a path of a few segments within the 260 characters that Windows Explorer can extract. */
const MAX_SEGMENT_LENGTH = 50;
const EXTENSION_PATTERN = /\.\w{1,8}$/;

export interface ZipEntry {
  path: string;
  content: Readable | Buffer | string;
}

type ZipEntries = AsyncIterable<ZipEntry> | Iterable<ZipEntry>;

async function appendEntries(archive: Archiver, entries: ZipEntries): Promise<void> {
  const controller = new AbortController();
  archive.once('close', () => controller.abort());
  for await (const entry of entries) {
    const source = entry.content instanceof Readable ? entry.content : Readable.from(entry.content);
    // archiver neither reports a source's error nor closes the source when it is destroyed itself.
    source.on('error', (error) => archive.destroy(error));
    archive.append(addAbortSignal(controller.signal, source), { name: entry.path });
    await once(archive, 'entry', { signal: controller.signal });
  }
  await archive.finalize();
}

async function* generateZip(entries: ZipEntries): AsyncGenerator<Buffer> {
  const { ZipArchive } = await import('archiver');
  const archive = new ZipArchive();
  appendEntries(archive, entries).catch((error: Error) => archive.destroy(error));
  yield* archive;
}

/**
 * Streams a ZIP archive. It takes the next of `entries` only after the previous one is written, so
 * one source is open at a time. An error in a source fails the stream, and destroying it ends `entries`.
 */
export function createZipStream(entries: ZipEntries): Readable {
  return Readable.from(generateZip(entries), { objectMode: false });
}

function sanitizeSegment(text: string): string {
  const truncated = [...text].slice(0, MAX_SEGMENT_LENGTH).join('');
  return sanitizeFileName(truncated.replace(/[. ]+$/, ''), { replacement: '_' }) || '_';
}

/** Builds entry paths from users' text that are valid on every system, and unique ignoring case. */
export class ZipPathAllocator {
  private readonly usedPaths = new Set<string>();

  allocatePath(directoryNames: readonly string[], fileName: string): string {
    const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
    const segments = [...directoryNames, fileName.replace(EXTENSION_PATTERN, '')];
    const stem = path.posix.join(...segments.map(sanitizeSegment));
    let candidate = stem + extension;
    for (let copyNumber = 2; this.usedPaths.has(candidate.toLowerCase()); copyNumber += 1) {
      candidate = `${stem} (${copyNumber})${extension}`;
    }
    this.usedPaths.add(candidate.toLowerCase());
    return candidate;
  }
}
