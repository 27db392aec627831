import type { UseMutationResult } from '@tanstack/react-query';
import type { Import } from '@toeboard/contracts';
import { useState } from 'react';
import { useWrite, type ApiError } from '../../../shared/api';
import { useDevice, type PickedFile } from '../../../shared/device';
import { useDataDirectory } from '../../../shared/offline';

/** Uploads at once and not through the queue, because the next step needs the server's response. */
export function useUploadSpreadsheet(portalId: string): {
  upload: UseMutationResult<Import, ApiError, PickedFile>;
  progress: number;
} {
  const { files } = useDevice();
  const dataDirectory = useDataDirectory();
  const [progress, setProgress] = useState(0);

  const upload = useWrite(async (api, file: PickedFile) => {
    const path = `${dataDirectory}/imports/${portalId}`;
    setProgress(0);
    try {
      await files.save(file, path);
      return await api.upload<Import>(`/portals/${portalId}/imports`, {
        path,
        mimeType: file.mimeType,
        fields: { fileName: file.fileName },
        onProgress: setProgress,
      });
    } finally {
      await files.remove(path);
    }
  }, []);
  return { upload, progress };
}
