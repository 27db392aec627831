import { useCallback } from 'react';
import { useDialog } from '../../ui';
import type { Attachment } from '../file-metadata';
import { FileViewer } from './FileViewer';

/** Returns a function that opens `file` full screen, also above a sheet, and resolves on close. */
export function useOpenFile(): (file: Attachment, title?: string) => Promise<void> {
  const openDialog = useDialog();
  return useCallback(
    (file, title = file.fileName) =>
      openDialog((sheet) => <FileViewer sheet={sheet} file={file} title={title} />),
    [openDialog],
  );
}
