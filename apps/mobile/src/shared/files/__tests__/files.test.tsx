import { act, screen } from '@testing-library/react-native';
import { FILE_TYPES, type StoredFile } from '@toeboard/contracts';
import { useState } from 'react';
import { z } from 'zod';
import {
  attachmentSchema,
  FileCard,
  FileField,
  FilePreview,
  PhotosField,
  PhotoStrip,
  useEnqueueAttachments,
  useShareFile,
} from '..';
import { buildPickedFile, generateId, MemoryServer, pressButton } from '../../../../test';
import { renderElement } from '../../../../test/render-element';
import { Button, useZodForm } from '../../ui';

const formSchema = z.object({
  file: attachmentSchema.nullable(),
  photos: z.array(attachmentSchema),
});

function AttachmentForm() {
  const { control, getValues } = useZodForm(formSchema, { file: null, photos: [] });
  const enqueueAttachments = useEnqueueAttachments();
  return (
    <>
      <FileField control={control} name="file" label="Evidence" />
      <PhotosField control={control} name="photos" label="Photos" maxCount={2} />
      <Button label="Save" onPress={() => void enqueueAttachments(getValues('photos'))} />
    </>
  );
}

function QueuedPhotos() {
  const [photos, setPhotos] = useState<StoredFile[]>([]);
  const enqueueAttachments = useEnqueueAttachments();
  return (
    <PhotoStrip photos={photos} onAdd={(added) => enqueueAttachments(added).then(setPhotos)} />
  );
}

function ExportButton() {
  const { shareFile } = useShareFile();
  const matrix = { route: '/matrix', fileName: 'matrix.csv', mimeType: FILE_TYPES.csv };
  return <Button label="Export" onPress={() => shareFile(matrix)} />;
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

function createServerWithFile(extension: keyof typeof FILE_TYPES) {
  const server = new MemoryServer();
  const fileName = `plan.${extension}`;
  const file = { fileKey: generateId(), fileName, mimeType: FILE_TYPES[extension], sizeBytes: 900 };
  server.files.push(file);
  return { server, file };
}

describe('picking', () => {
  it('explains a denied camera permission', async () => {
    const device = await renderElement(<AttachmentForm />);
    device.system.pickResult = 'denied';
    await pressButtons('Evidence: Add file', 'Take a photo');
    expect(screen.getByText(/Open Settings, choose Toeboard and allow Camera/)).toBeOnTheScreen();
  });

  it('still picks a file after a denied permission', async () => {
    const device = await renderElement(<AttachmentForm />);
    device.system.pickResult = 'denied';
    await pressButtons('Evidence: Add file', 'Take a photo');
    device.system.pickResult = [buildPickedFile({ fileName: 'certificate.pdf' })];
    await pressButtons('Choose a file');
    expect(screen.getByText('certificate.pdf')).toBeOnTheScreen();
  });

  it('says when photos over maxCount are left out', async () => {
    const device = await renderElement(<AttachmentForm />);
    device.system.pickResult = ['a', 'b', 'c'].map((uri) => buildPickedFile({ uri }));
    await pressButtons('Add photo', 'Choose from photos');
    expect(screen.getAllByRole('button', { name: /Open photo/ })).toHaveLength(2);
    expect(screen.getByText(/The limit is 2 photos/)).toBeOnTheScreen();
  });

  it('uploads a photo once when a form is submitted twice', async () => {
    const server = new MemoryServer();
    await renderElement(<AttachmentForm />, server);
    await pressButtons('Add photo', 'Take a photo', 'Save', 'Save');
    expect(server.files).toHaveLength(1);
  });
});

describe('viewing', () => {
  it('opens a queued photo offline', async () => {
    const device = await renderElement(<QueuedPhotos />);
    await act(async () => device.setOnline(false));
    await pressButtons('Add photo', 'Take a photo', 'Open photo 1');
    expect(screen.getByTestId('image')).toBeOnTheScreen();
  });

  it('loads a file by itself when the connection returns', async () => {
    const { server, file } = createServerWithFile('pdf');
    const device = await renderElement(<FileCard file={file} />, server);
    await act(async () => device.setOnline(false));
    await pressButtons(/plan\.pdf/);
    expect(screen.getByText('Not on this device yet')).toBeOnTheScreen();
    await act(async () => device.setOnline(true));
    expect(await screen.findByTestId('pdf')).toBeOnTheScreen();
  });

  it('offers "Open in…" for a PDF that cannot be rendered', async () => {
    const { server, file } = createServerWithFile('pdf');
    await renderElement(<FilePreview file={file} />, server);
    act(() => screen.getByTestId('pdf').props.onError());
    expect(screen.getByRole('button', { name: 'Open in…' })).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('shares an office file under its own name', async () => {
    const { server, file } = createServerWithFile('docx');
    const device = await renderElement(<FilePreview file={file} />, server);
    await pressButtons('Open in…');
    expect(device.system.sharedFiles).toMatchObject([{ fileName: 'plan.docx' }]);
  });

  it('requests an export again each time', async () => {
    const server = new MemoryServer();
    server.addRoute('GET /matrix', () => 'company,status');
    const device = await renderElement(<ExportButton />, server);
    await pressButtons('Export', 'Export');
    expect(server.getRequests('GET /matrix')).toHaveLength(2);
    expect(device.system.sharedFiles).toHaveLength(2);
  });

  it("shows the server's reason for a refused export", async () => {
    const server = new MemoryServer();
    server.addRoute('GET /matrix', () => 'company,status');
    server.failRequests('GET /matrix', 403, 'Only managers can export.');
    await renderElement(<ExportButton />, server);
    await pressButtons('Export');
    expect(screen.getByText('Only managers can export.')).toBeOnTheScreen();
  });
});
