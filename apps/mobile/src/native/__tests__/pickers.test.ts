import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { pickers } from '../pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CANCELED = { canceled: true, assets: null } as const;

function writeCacheFile(fileName: string, text: string) {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  return file.uri;
}

/** Like the native context, `resize` mutates it. The saved file contains its format and size. */
function mockDecodedImage(originalSize: { width: number; height: number }) {
  let size = originalSize;
  const release = jest.fn();
  const saveAsync = async ({ format }: { format: string }) => ({
    uri: writeCacheFile('converted', `${format} ${size.width}x${size.height}`),
  });
  const context = {
    release,
    renderAsync: async () => ({ ...size, release, saveAsync }),
    resize(newSize: typeof size) {
      size = newSize;
      return context;
    },
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { release };
}

function mockLibraryPhoto() {
  const asset = { uri: writeCacheFile('A1.heic', 'heic'), width: 4032, height: 3024 };
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...asset, fileName: null }] });
}

function mockDocument(name: string) {
  const asset = { uri: writeCacheFile('B2', 'content'), name, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return asset;
}

it('returns "denied" without launching the camera when its permission is refused', async () => {
  const permission = { granted: false } as ImagePicker.CameraPermissionResponse;
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue(permission);
  expect(await pickers.pick('camera')).toBe('denied');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it.each(['photos', 'files'] as const)('returns no files when %s is cancelled', async (source) => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(CANCELED);
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELED);
  expect(await pickers.pick(source)).toEqual([]);
});

it('downscales a photo by its decoded orientation', async () => {
  mockLibraryPhoto();
  mockDecodedImage({ width: 3024, height: 4032 });
  await pickers.pick('photos');
  expect(await new File(Paths.cache, 'converted').text()).toBe('jpeg 1536x2048');
});

it('names a photo by the time and as a JPEG', async () => {
  jest.setSystemTime(new Date(2027, 0, 17, 9, 30, 5));
  mockLibraryPhoto();
  mockDecodedImage({ width: 800, height: 600 });
  expect(await pickers.pick('photos')).toMatchObject([
    { fileName: 'Photo 2027-01-17 09.30.05.jpg', mimeType: 'image/jpeg' },
  ]);
});

it('releases the context and both bitmaps', async () => {
  mockLibraryPhoto();
  const { release } = mockDecodedImage({ width: 800, height: 600 });
  await pickers.pick('photos');
  expect(release).toHaveBeenCalledTimes(3);
});

it('returns a document unconverted, with its size on disk', async () => {
  const { uri } = mockDocument('scan.png');
  expect(await pickers.pick('files')).toMatchObject([{ uri, fileName: 'scan.png', sizeBytes: 7 }]);
});

it('converts a document that is picked as a photo', async () => {
  mockDocument('scan.png');
  mockDecodedImage({ width: 800, height: 600 });
  expect(await pickers.pick('files', { asPhoto: true })).toMatchObject([{ fileName: 'scan.jpg' }]);
});
