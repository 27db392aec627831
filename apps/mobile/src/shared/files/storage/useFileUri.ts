import { skipToken, useQuery } from '@tanstack/react-query';
import { useDataDirectory } from '../../offline';
import { useOnConnect } from '../../realtime';
import type { FileSource } from '../file-metadata';
import { useFileStore } from './useFileStore';

interface FileUriResult {
  /** Undefined while loading and after an error. */
  uri: string | undefined;
  error: unknown;
  retry(): void;
}

/** Resolves `source` to a local URI. Unmounting the last user of a file cancels its download. */
export function useFileUri(
  source: FileSource,
  onProgress?: (fraction: number) => void,
): FileUriResult {
  const store = useFileStore();
  const directory = useDataDirectory();
  const fileKey = 'uri' in source ? undefined : source.fileKey;
  const { data, error, refetch } = useQuery({
    queryKey: ['file', directory, fileKey],
    queryFn: fileKey ? ({ signal }) => store.fetchFile(fileKey, { signal, onProgress }) : skipToken,
    // The local copy can be evicted or purged at any time, so every mount checks for it again.
    staleTime: 0,
    gcTime: 0,
  });

  useOnConnect(() => {
    if (error) void refetch();
  });

  const storedUri = error ? undefined : data?.uri;
  return { uri: 'uri' in source ? source.uri : storedUri, error, retry: () => void refetch() };
}
