import { useRef, useState, type ReactNode } from 'react';
import { Button, triggerHaptic, useToast } from '../../../shared/ui';
import { useDownloads, useDownloadStore } from '../hooks/useDownloads';
import { useRemoveDownloads } from '../hooks/useRemoveDownloads';
import type { DocumentWithFile } from '../services/document-reads';

/** Downloads the document for offline use, cancels that download, or removes the copy. */
export function DownloadButton({ document }: { document: DocumentWithFile }): ReactNode {
  const store = useDownloadStore();
  const downloads = useDownloads(document.id);
  const removeDownloads = useRemoveDownloads();
  const toast = useToast();
  const [progress, setProgress] = useState<number>();
  const abortController = useRef<AbortController>(undefined);

  async function startDownload(): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setProgress(0);
    try {
      await store.saveDownload(document, { signal, onProgress: setProgress });
      triggerHaptic();
      toast.show('Saved for offline use');
    } catch (error) {
      if (!signal.aborted) toast.error(error);
    } finally {
      setProgress(undefined);
    }
  }

  if (progress !== undefined) {
    return (
      <Button
        compact
        grow
        variant="secondary"
        icon="x"
        label={`Cancel · ${Math.round(progress * 100)}%`}
        onPress={() => abortController.current?.abort()}
      />
    );
  }
  if (downloads.length > 0) {
    return (
      <Button
        compact
        grow
        variant="secondary"
        icon="check-circle"
        label="Downloaded"
        onPress={() => void removeDownloads(downloads)}
      />
    );
  }
  return (
    <Button compact grow icon="download" label="Download" onPress={() => void startDownload()} />
  );
}
