// Runs on expo-file-system's JavaScript layer and the in-memory native module that it ships.
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '../files';
import { deleteIfExists, resolveDirectory, resolveFile } from '../paths';
import { sharing } from '../sharing';
import { deleteTemporaryFiles } from '../temporary-files';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** From FileSystemDownload.swift and FileSystemDownload.kt. */
const HTTP_404_MESSAGE = Platform.select({
  ios: 'Unable to download a file: response has status 404',
  default: 'Unable to download a file: response has status: 404',
});

const transfer = {
  url: 'https://toeboard.example/api/v1/files/key',
  headers: { authorization: 'Bearer token' },
  path: 'user/cache/key',
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

async function saveText(path: string, text = 'content') {
  const pickedFile = new File(Paths.cache, 'DocumentPicker', 'picked');
  pickedFile.create({ intermediates: true, overwrite: true });
  pickedFile.write(text);
  await files.save(pickedFile, path);
  return pickedFile;
}

afterEach(() => {
  jest.restoreAllMocks();
  deleteIfExists(resolveDirectory());
  deleteTemporaryFiles();
});

describe('local files', () => {
  it('keeps a saved file after the picker copy is deleted', async () => {
    const pickedFile = await saveText('user/queue/key');
    deleteTemporaryFiles();
    expect(pickedFile.exists).toBe(false);
    expect(await resolveFile('user/queue/key').text()).toBe('content');
  });

  it('replaces an existing file', async () => {
    await saveText('user/key', 'first');
    await saveText('user/key', 'second');
    expect(await resolveFile('user/key').text()).toBe('second');
  });

  it('lists nested files by relative path', async () => {
    await saveText('user/cache/shared/key');
    expect(await files.list('user')).toMatchObject([
      { path: 'user/cache/shared/key', sizeBytes: 7 },
    ]);
  });

  it('removes a directory tree and leaves its siblings', async () => {
    await saveText('v1/user/cache/key');
    await saveText('v1/user2/key');
    await files.remove('v1/user');
    expect(await files.list('v1')).toMatchObject([{ path: 'v1/user2/key' }]);
  });

  it('treats a missing path as empty', async () => {
    await files.remove('missing');
    expect(await files.list('missing')).toEqual([]);
    expect(await files.getUri('missing')).toBeNull();
  });
});

describe('download', () => {
  it('stores the response under the document directory', async () => {
    expect(await files.download(transfer)).toEqual({ status: 200, body: '' });
    expect(await files.getUri(transfer.path)).toContain(Paths.document.uri);
  });

  it('leaves no file when the connection drops halfway', async () => {
    // Android streams directly into the destination.
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
      (destination as File).write('half');
      throw new Error('unexpected end of stream');
    });
    await expect(files.download(transfer)).rejects.toThrow('unexpected end of stream');
    expect(await files.list('user')).toEqual([]);
    expect(new Directory(Paths.cache, 'partial').list()).toEqual([]);
  });

  it("resolves with the server's error response", async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(HTTP_404_MESSAGE));
    const response = { ok: false, status: 404, text: async () => '{"code":"not_found"}' };
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(response as Response);
    expect(await files.download(transfer)).toEqual({ status: 404, body: '{"code":"not_found"}' });
  });

  it('does not report success when only the repeated request succeeds', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(HTTP_404_MESSAGE));
    jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true, status: 200 } as Response);
    await expect(files.download(transfer)).rejects.toThrow('transient HTTP error');
  });

  it('reports progress 0 when the size is unknown', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination, options) => {
      options?.onProgress?.({ bytesWritten: 100, totalBytes: -1 });
      (destination as File).write('content');
      return destination as File;
    });
    await files.download(transfer);
    expect(transfer.onProgress).toHaveBeenLastCalledWith(0);
  });
});

describe('upload', () => {
  const upload = { ...transfer, mimeType: 'application/pdf', fields: { fileName: 'План.pdf' } };

  it('sends multipart with the file name as a field', async () => {
    const uploadSpy = jest.spyOn(File.prototype, 'upload');
    await saveText(upload.path);
    await files.upload(upload);
    expect(uploadSpy.mock.lastCall?.[1]).toMatchObject({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers: upload.headers,
      parameters: { fileName: 'План.pdf' },
    });
  });

  it('rejects when the signal is aborted', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(files.upload({ ...upload, signal: controller.signal })).rejects.toThrow('aborted');
  });
});

describe('share', () => {
  it.each([
    ['Sécurité 安全 План #2 (50%).pdf', 'Sécurité 安全 План #2 (50%).pdf'],
    ['../plan [rev 2].pdf', '_._plan _rev 2_.pdf'],
    [`${'安'.repeat(200)}.pdf`, `${'安'.repeat(80)}.pdf`],
  ])(
    'shares a copy under a valid version of the file name (case %#)',
    async (fileName, expected) => {
      await saveText('user/key');
      const temporaryDirectory = 'user/shared';
      await sharing.share({
        path: 'user/key',
        fileName,
        mimeType: 'text/plain',
        temporaryDirectory,
      });
      const [sharedUri = ''] = jest.mocked(shareAsync).mock.lastCall ?? [];
      expect(decodeURIComponent(sharedUri)).toContain(`/user/shared/${expected}`);
      expect(await new File(sharedUri).text()).toBe('content');
    },
  );
});
