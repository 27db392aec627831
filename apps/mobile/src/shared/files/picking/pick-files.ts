import type { PickedFile, Pickers, PickSource } from '../../device';
import { inferMimeType } from '../file-metadata';
import { validateFile, type FileConstraints } from './validate-file';

export interface PickFilesOptions extends FileConstraints {
  title?: string;
  multiple?: boolean;
}

export interface PickResult {
  validFiles: PickedFile[];
  /** One line per invalid file. Empty when every file is valid. */
  errorMessage: string;
  isDenied?: boolean;
}

/** Opens the system picker for `source` and validates the selection. Never rejects. */
export async function pickFiles(
  pickers: Pickers,
  source: PickSource,
  options: PickFilesOptions,
): Promise<PickResult> {
  const { multiple, extensions, photosOnly } = options;
  let selection: PickedFile[] | 'denied';
  try {
    selection = await pickers.pick(source, { multiple, extensions, asPhoto: photosOnly });
  } catch {
    return { validFiles: [], errorMessage: 'That could not be opened. Try again.' };
  }
  if (selection === 'denied') return { validFiles: [], errorMessage: '', isDenied: true };

  const validFiles: PickedFile[] = [];
  const errorLines: string[] = [];
  for (const picked of selection) {
    const file = { ...picked, mimeType: inferMimeType(picked) };
    const reason = validateFile(file, options);
    if (reason) errorLines.push(`${file.fileName}: ${reason}`);
    else validFiles.push(file);
  }
  return { validFiles, errorMessage: errorLines.join('\n') };
}
