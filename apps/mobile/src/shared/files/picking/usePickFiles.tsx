import { useCallback } from 'react';
import { useDevice, type PickedFile } from '../../device';
import { useDialog, useToast } from '../../ui';
import { pickFiles, type PickFilesOptions, type PickResult } from './pick-files';
import { PickSourceSheet } from './PickSourceSheet';

/**
 * Returns a function that resolves with the valid picked files (none on cancel) and shows the
 * reason for each invalid one. With `extensions` it skips the source sheet.
 */
export function usePickFiles(): (options?: PickFilesOptions) => Promise<PickedFile[]> {
  const { pickers } = useDevice();
  const openDialog = useDialog();
  const toast = useToast();

  return useCallback(
    async (options = {}) => {
      const result = options.extensions
        ? await pickFiles(pickers, 'files', options)
        : await openDialog<PickResult>((sheet, resolve) => (
            <PickSourceSheet sheet={sheet} options={options} onPick={resolve} />
          ));
      if (result?.errorMessage) toast.show(result.errorMessage, { tone: 'danger' });
      return result?.validFiles ?? [];
    },
    [pickers, openDialog, toast],
  );
}
