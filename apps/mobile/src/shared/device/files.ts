import type { HttpResponse } from './transport';

/** A picker result. Its `uri` is invalid after a restart: call `files.save` to persist it. */
export interface PickedFile {
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  /** From 0 to 1, or always 0 when the size is unknown. */
  onProgress(fraction: number): void;
}

export interface FileEntry {
  path: string;
  sizeBytes: number;
  savedAt: number;
}

/** The app's persistent files. A path is relative, with `/` as the separator. */
export interface DeviceFiles {
  /** Copies the content at `source.uri` to `path`, replacing any existing file. */
  save(source: Pick<PickedFile, 'uri'>, path: string): Promise<void>;
  /** A URI that an image or the PDF view can load, or null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  /** Lists the files under `directory`, recursively. */
  list(directory: string): Promise<FileEntry[]>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** Posts the file at `path` as the multipart field `file`. Resolves on any status. */
  upload(
    transfer: Transfer & { mimeType: string; fields: Record<string, string> },
  ): Promise<HttpResponse>;
  /** Resolves on any status. Creates the file at `path` only after a complete 200 response. */
  download(transfer: Transfer): Promise<HttpResponse>;
}

export type PickSource = 'camera' | 'photos' | 'files';

export interface PickOptions {
  multiple?: boolean;
  /** For `files`: the extensions to offer. Defaults to all of `FILE_TYPES`. */
  extensions?: readonly string[];
  /** For `files`: offers only images, and converts them like library photos. */
  asPhoto?: boolean;
}

export interface Pickers {
  /** Returns camera and library photos downscaled, upright and as JPEG. Returns `[]` on cancel. */
  pick(source: PickSource, options?: PickOptions): Promise<PickedFile[] | 'denied'>;
  /** Opens the system settings for this app, where the platform has such a page. */
  openSettings?: () => Promise<void>;
}

interface ShareRequest {
  path: string;
  fileName: string;
  mimeType: string;
  /** Where the adapter may write a copy named `fileName`. The caller deletes it eventually. */
  temporaryDirectory: string;
}

export interface Sharing {
  /** "Open in…" on a phone, and saving to disk in a browser. */
  share(request: ShareRequest): Promise<void>;
}
