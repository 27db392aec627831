import type { HttpResponse } from './transport';

/** What a picker returns. Its `uri` is short-lived: `save` the file to use it later. */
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
  /** From 0 to 1, or 0 throughout when the size is unknown. */
  onProgress(fraction: number): void;
}

/** The app's own lasting files. A path is relative, with `/` between folders. */
export interface DeviceFiles {
  save(file: PickedFile, path: string): Promise<void>;
  /** An address that an image or the PDF view can show, or null when there is no such file. */
  getUri(path: string): Promise<string | null>;
  /** Every file below a folder. */
  list(folder: string): Promise<{ path: string; sizeBytes: number; savedAt: number }[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** Posts a kept file as multipart `file`. Resolves on any status. */
  upload(
    transfer: Transfer & { mimeType: string; fields: Record<string, string> },
  ): Promise<HttpResponse>;
  /** Resolves on any status. The file appears at `path` only when it arrived whole, with a 200. */
  download(transfer: Transfer): Promise<HttpResponse>;
}

export type PickSource = 'camera' | 'photos' | 'files';

export interface PickOptions {
  multiple?: boolean;
  /** For `files`: which extensions to offer. Every allowed kind when left out. */
  extensions?: readonly string[];
  /** For `files`: treats a picture as one from the library, where it is otherwise left as it is. */
  asPhoto?: boolean;
}

export interface Pickers {
  /** Camera and library photos come back shrunk, upright and as JPEG. Cancelling gives none. */
  pick(source: PickSource, options?: PickOptions): Promise<PickedFile[] | 'denied'>;
  /** Opens the system's settings for this app, where the platform has such a page. */
  openSettings?: () => Promise<void>;
}

export interface Sharing {
  /** "Open in…" on a phone, and saving to disk in a browser. */
  share(file: { path: string; fileName: string; mimeType: string }): Promise<void>;
}
