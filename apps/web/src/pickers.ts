import { FILE_TYPES } from '@toeboard/contracts';
import type { PickedFile, Pickers, PickOptions, PickSource } from '@toeboard/mobile';
import { convertPhoto } from './convert-photo';

function chooseFiles(source: PickSource, options: PickOptions): Promise<File[]> {
  const { multiple = false, extensions = Object.keys(FILE_TYPES) } = options;
  const isAnyFile = source === 'files' && !options.asPhoto;
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    multiple: multiple && source !== 'camera',
    accept: isAnyFile ? extensions.map((name) => `.${name}`).join(',') : 'image/*',
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');

  return new Promise((resolve) => {
    const finish = (): void => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no change event to an input outside the document.
    document.body.append(input);
    input.click();
  });
}

export const pickers: Pickers = {
  async pick(source, options = {}) {
    const arePhotos = source !== 'files' || options.asPhoto;
    const picked: PickedFile[] = [];
    // One at a time: a decoded photo takes some 50 MB.
    for (const chosen of await chooseFiles(source, options)) {
      // An image that the browser cannot decode is returned unchanged; the caller validates it.
      const file = arePhotos ? await convertPhoto(chosen).catch(() => chosen) : chosen;
      picked.push({
        uri: URL.createObjectURL(file),
        fileName: file.name,
        mimeType: file.type,
        sizeBytes: file.size,
      });
    }
    return picked;
  },
};
