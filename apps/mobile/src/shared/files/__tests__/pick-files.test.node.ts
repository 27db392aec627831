import { FILE_REFUSALS, LIMITS } from '@toeboard/contracts';
import { buildPickedFile } from '../../../../test/factories';
import type { PickedFile } from '../../device';
import { formatFileSize } from '../file-metadata';
import { pickFiles, type PickFilesOptions } from '../picking/pick-files';

function pickSelection(selection: Partial<PickedFile>[], options: PickFilesOptions = {}) {
  return pickFiles({ pick: async () => selection.map(buildPickedFile) }, 'files', options);
}

it('accepts a file of exactly the size limit', async () => {
  const { validFiles } = await pickSelection([{ sizeBytes: LIMITS.fileBytes }]);
  expect(validFiles).toHaveLength(1);
});

it.each<[Partial<PickedFile>, PickFilesOptions, string]>([
  [{ sizeBytes: LIMITS.fileBytes + 1 }, {}, 'over the 50 MB limit'],
  [{ sizeBytes: LIMITS.importBytes + 1 }, { maxBytes: LIMITS.importBytes }, 'over the 20 MB limit'],
  [{ sizeBytes: 0 }, {}, FILE_REFUSALS.empty],
  [{ fileName: 'logo.svg', mimeType: 'image/svg+xml' }, {}, FILE_REFUSALS.notAllowed],
  [{ fileName: 'a.constructor', mimeType: '' }, {}, FILE_REFUSALS.notAllowed],
  [{ fileName: 'plan.pdf' }, { photosOnly: true }, 'not a photo'],
  [{ fileName: 'plan.pdf' }, { extensions: ['csv', 'xlsx'] }, 'CSV, XLSX'],
])('rejects %j with the options %j', async (file, options, expectedReason) => {
  expect(await pickSelection([file], options)).toEqual({
    validFiles: [],
    errorMessage: expect.stringContaining(expectedReason),
  });
});

it.each([
  ['TRACKER.CSV', 'application/octet-stream', 'text/csv'],
  ['Lift plan rev 1.2', 'application/pdf', 'application/pdf'],
])('infers the MIME type of "%s"', async (fileName, mimeType, expected) => {
  const { validFiles } = await pickSelection([{ fileName, mimeType }]);
  expect(validFiles).toMatchObject([{ mimeType: expected }]);
});

it('returns the valid files of a mixed selection and names the others', async () => {
  const result = await pickSelection([{ fileName: 'a.jpg', sizeBytes: 0 }, { fileName: 'b.jpg' }]);
  expect(result).toMatchObject({
    validFiles: [{ fileName: 'b.jpg' }],
    errorMessage: `a.jpg: ${FILE_REFUSALS.empty}`,
  });
});

it.each([
  [1, '1 KB'],
  [2 ** 20 - 1, '1 MB'],
  [1.4 * 2 ** 20, '1.4 MB'],
  [LIMITS.fileBytes, '50 MB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
