import type { Sharing } from '@toeboard/mobile';
import { files } from './files';

export const sharing: Sharing = {
  async share({ path, fileName }) {
    const uri = await files.getUri(path);
    if (!uri) throw new Error(`No file is kept at ${path}`);
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
