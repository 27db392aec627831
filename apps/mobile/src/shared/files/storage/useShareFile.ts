import { useMutation } from '@tanstack/react-query';
import { useApi, type Params } from '../../api';
import { useDevice } from '../../device';
import { useDataDirectory } from '../../offline';
import { useSheetsHidden, useToast } from '../../ui';
import type { Attachment } from '../file-metadata';
import { useFileStore } from './useFileStore';

/** A file that the server generates in response to `GET route`. */
interface ServerExport {
  route: string;
  params?: Params;
  fileName: string;
  mimeType: string;
}

interface FileSharer {
  /** Opens the share sheet on a phone, or saves to disk in a browser. A failure shows a toast. */
  shareFile(file: Attachment | ServerExport): void;
  isSharing: boolean;
}

export function useShareFile(): FileSharer {
  const { files, sharing, newId } = useDevice();
  const api = useApi();
  const store = useFileStore();
  const directory = useDataDirectory();
  const waitForSheetsHidden = useSheetsHidden();
  const toast = useToast();

  async function resolveAndShareFile(file: Attachment | ServerExport): Promise<void> {
    // Under `cache`, so that eviction, sign-out and loss of access delete it.
    const temporaryDirectory = `${directory}/cache/shared/${newId()}`;
    let path = `${temporaryDirectory}.source`;
    if ('route' in file) await api.download(file.route, { path, params: file.params });
    else if ('uri' in file) await files.save(file, path);
    else ({ path } = await store.fetchFile(file.fileKey));

    await waitForSheetsHidden();
    const { fileName, mimeType } = file;
    await sharing.share({ path, fileName, mimeType, temporaryDirectory });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: resolveAndShareFile,
    onError: toast.error,
  });
  return { shareFile: mutate, isSharing: isPending };
}
