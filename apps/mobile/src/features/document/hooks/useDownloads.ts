import { useMemo, useSyncExternalStore } from 'react';
import { useApi } from '../../../shared/api';
import { useDevice } from '../../../shared/device';
import { useFileStore } from '../../../shared/files';
import { useDataDirectory } from '../../../shared/offline';
import { createDownloadStore, type Download, type DownloadStore } from '../services/download-store';

export function useDownloadStore(): DownloadStore {
  const device = useDevice();
  const api = useApi();
  const files = useFileStore();
  const directory = useDataDirectory();
  return useMemo(
    () => createDownloadStore({ device, api, files, directory }),
    [device, api, files, directory],
  );
}

/** All downloads, or only the one of `documentId`. */
export function useDownloads(documentId?: string): Download[] {
  const store = useDownloadStore();
  const json = useSyncExternalStore(store.subscribe, () => store.readJson(documentId));
  return useMemo(() => JSON.parse(json) as Download[], [json]);
}
