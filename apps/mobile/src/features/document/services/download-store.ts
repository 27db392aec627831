import type { DocumentVersion } from '@toeboard/contracts';
import { sumBy } from '@toeboard/shared';
import { ApiError, type Api } from '../../../shared/api';
import type { Device } from '../../../shared/device';
import { listKeySuffixes } from '../../../shared/device/store-helpers';
import type { DownloadOptions, FileStore } from '../../../shared/files';
import type { DocumentWithFile } from './document-reads';

export interface Download {
  /** The document as last seen on the server. */
  document: DocumentWithFile;
  /** The version whose file is on the device. */
  savedVersion: DocumentVersion;
}

interface DownloadStoreOptions {
  device: Pick<Device, 'store' | 'runExclusive'>;
  api: Api;
  files: FileStore;
  /** The data directory of the current user and organization. */
  directory: string;
}

/** The documents kept for offline use. It has no state of its own: `device.store` is the record. */
export interface DownloadStore {
  /** The JSON array of all downloads, or of the one of `documentId`. Equal text means equal data. */
  readJson(documentId?: string): string;
  subscribe(listener: () => void): () => void;
  saveDownload(document: DocumentWithFile, options?: DownloadOptions): Promise<void>;
  removeDownload(documentId: string): Promise<void>;
  /** Deletes the copies that the user may no longer see, then updates the replaced ones. */
  refreshDownloads(documentId?: string): Promise<void>;
}

const listeners = new Set<() => void>();

export function isReplaced({ document, savedVersion }: Download): boolean {
  return savedVersion.version < document.currentVersion;
}

export function sumBytes(downloads: readonly Download[]): number {
  return sumBy(downloads, ({ savedVersion }) => savedVersion.sizeBytes);
}

export function createDownloadStore(options: DownloadStoreOptions): DownloadStore {
  const { device, api, files, directory } = options;
  const keyPrefix = `${directory}/downloads/`;

  function readJson(documentId?: string): string {
    const ids = documentId ? [documentId] : listKeySuffixes(device.store, keyPrefix);
    return `[${ids.flatMap((id) => device.store.get(keyPrefix + id) ?? []).join(',')}]`;
  }

  function readDownloads(documentId?: string): Download[] {
    return JSON.parse(readJson(documentId)) as Download[];
  }

  function writeDownload(documentId: string, download: Download | null): void {
    if (download) device.store.set(keyPrefix + documentId, JSON.stringify(download));
    else device.store.remove(keyPrefix + documentId);
    listeners.forEach((listener) => listener());
  }

  /** Stores the latest version's file. The previous copy stays usable until that is complete. */
  async function saveLatestVersion(
    document: DocumentWithFile,
    downloadOptions?: DownloadOptions,
  ): Promise<void> {
    const { id, latestVersion } = document;
    const wasDownloaded = readDownloads(id).length > 0;
    await files.pinFile(latestVersion.fileKey, downloadOptions);

    const [current] = readDownloads(id);
    const wasRemovedMeanwhile = wasDownloaded && !current;
    if (wasRemovedMeanwhile) return files.removeFile(latestVersion.fileKey);
    writeDownload(id, { document: current?.document ?? document, savedVersion: latestVersion });
    if (current && current.savedVersion.fileKey !== latestVersion.fileKey) {
      await files.removeFile(current.savedVersion.fileKey);
    }
  }

  async function removeDownload(documentId: string): Promise<void> {
    const [download] = readDownloads(documentId);
    writeDownload(documentId, null);
    if (download) await files.removeFile(download.savedVersion.fileKey);
  }

  async function revalidateDocument(documentId: string): Promise<void> {
    try {
      const document = await api.get<DocumentWithFile>(`/documents/${documentId}`);
      const [download] = readDownloads(documentId);
      if (download) writeDownload(documentId, { ...download, document });
    } catch (error) {
      if (!(error instanceof ApiError && error.isInaccessible)) throw error;
      await removeDownload(documentId);
    }
  }

  async function updateIfReplaced(documentId: string): Promise<void> {
    const [download] = readDownloads(documentId);
    if (download && isReplaced(download)) await saveLatestVersion(download.document);
  }

  return {
    readJson,
    removeDownload,
    saveDownload: saveLatestVersion,
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribeFromOtherTabs = device.store.onExternalChange(listener);
      return () => {
        listeners.delete(listener);
        unsubscribeFromOtherTabs();
      };
    },
    async refreshDownloads(documentId) {
      const ids = readDownloads(documentId).map(({ document }) => document.id);
      for (const id of ids) await revalidateDocument(id);
      for (const id of ids) await device.runExclusive(keyPrefix + id, () => updateIfReplaced(id));
    },
  };
}
