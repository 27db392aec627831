import { formatFileSize } from '../../../shared/files';
import { useConfirm, useToast } from '../../../shared/ui';
import { sumBytes, type Download } from '../services/download-store';
import { useDownloadStore } from './useDownloads';

/** Returns a function that deletes copies from the device after a confirmation. */
export function useRemoveDownloads(): (downloads: readonly Download[]) => Promise<void> {
  const store = useDownloadStore();
  const confirm = useConfirm();
  const toast = useToast();

  return async (downloads) => {
    const isSingle = downloads.length === 1;
    const freedSize = formatFileSize(sumBytes(downloads));
    const isConfirmed = await confirm({
      title: isSingle ? 'Remove this download?' : 'Remove all downloads?',
      message: `This frees ${freedSize}. You will need signal to open ${isSingle ? 'it' : 'them'} again.`,
      confirmLabel: 'Remove from device',
      cancelLabel: 'Keep',
      destructive: true,
    });
    if (!isConfirmed) return;
    const removals = downloads.map(({ document }) => store.removeDownload(document.id));
    await Promise.all(removals).catch(toast.error);
  };
}
