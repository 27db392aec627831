import { lightFormat } from 'date-fns/lightFormat';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import type { PickedFile, Pickers, PickOptions, PickSource } from '../shared/device';
import { convertPhoto } from './convert-photo';

/** The size is read from the copy on disk, since Android content providers may not report one. */
function toPickedFile(uri: string, fileName: string, mimeType?: string | null): PickedFile {
  return { uri, fileName, mimeType: mimeType ?? '', sizeBytes: new File(uri).size };
}

function toPickedPhotos({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  // The picker's own name is null or a UUID for a capture, and often a media ID for the library.
  const fileName = `Photo ${lightFormat(new Date(), 'yyyy-MM-dd HH.mm.ss')}`;
  return (assets ?? []).map(({ uri, mimeType }, index) => {
    const suffix = index > 0 ? ` (${index + 1})` : '';
    return toPickedFile(uri, `${fileName}${suffix}${new File(uri).extension}`, mimeType);
  });
}

async function launchPicker(
  source: PickSource,
  { multiple = false, asPhoto }: PickOptions,
): ReturnType<Pickers['pick']> {
  if (source === 'camera') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? toPickedPhotos(await ImagePicker.launchCameraAsync()) : 'denied';
  }
  if (source === 'photos') {
    // The system photo picker runs out of process and needs no permission.
    const result = await ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: multiple });
    return toPickedPhotos(result);
  }
  // Android providers label CSV and office files inconsistently, so a MIME filter would disable
  // valid files. The caller validates the selection.
  const { assets } = await getDocumentAsync({ multiple, type: asPhoto ? 'image/*' : '*/*' });
  return (assets ?? []).map(({ uri, name, mimeType }) => toPickedFile(uri, name, mimeType));
}

export const pickers: Pickers = {
  async pick(source, options = {}) {
    const selection = await launchPicker(source, options);
    if (selection === 'denied' || (source === 'files' && !options.asPhoto)) return selection;
    const photos: PickedFile[] = [];
    // Sequential, to hold one decoded photo at a time. An undecodable one is returned unchanged.
    for (const file of selection) photos.push(await convertPhoto(file).catch(() => file));
    return photos;
  },
  openSettings,
};
