import { useMemo } from 'react';
import { useApi } from '../../api';
import { useDevice } from '../../device';
import { useDataDirectory } from '../../offline';
import { useOfflineScope } from '../../offline/context';
import { createFileStore, type FileStore } from './file-store';

export function useFileStore(): FileStore {
  const device = useDevice();
  const api = useApi();
  const directory = useDataDirectory();
  const { queue } = useOfflineScope();

  return useMemo(() => {
    const getQueuedPath = (fileKey: string): string | undefined =>
      queue.state.getState().entries.find(({ file }) => file?.fileKey === fileKey)?.file?.path;
    return createFileStore({ device, api, directory, getQueuedPath });
  }, [device, api, directory, queue]);
}
