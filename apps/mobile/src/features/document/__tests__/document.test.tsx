import { act, screen } from '@testing-library/react-native';
import type { Portal } from '@toeboard/contracts';
import {
  advanceTime,
  buildPickedFile,
  MemoryServer,
  pressButton,
  renderApp,
} from '../../../../test';
import { addCommentRoutes } from '../../../../test/routes/comment';
import { addDocumentRoutes } from '../../../../test/routes/document';

type App = Awaited<ReturnType<typeof renderApp>>;

const UPLOAD_ROUTE = 'POST /documents/:id/versions';

function setUpServer(portalFields: Partial<Portal> = {}) {
  const server = new MemoryServer();
  const portal = server.addPortal({ modules: ['documents'], ...portalFields });
  addCommentRoutes(server);
  return { server, portal, ...addDocumentRoutes(server) };
}

async function uploadFiles(app: App, ...fileNames: string[]) {
  app.device.system.pickResult = fileNames.map((fileName) =>
    buildPickedFile({ uri: `file:///${fileName}`, fileName, mimeType: 'application/pdf' }),
  );
  await pressButton('Upload documents');
  await pressButton(/Choose (a file|files)/);
  await pressButton('Upload');
}

function listPinnedPaths({ device }: App) {
  return [...device.disk.files.keys()].filter((path) => path.includes('/pinned/'));
}

describe('uploading', () => {
  test('makes one document of each chosen file', async () => {
    const { server, portal, documents } = setUpServer();
    const app = await renderApp(server, { path: `portals/${portal.id}` });
    await uploadFiles(app, 'Lift_plan.pdf', 'Permit.pdf');
    expect(documents).toMatchObject([
      { title: 'Lift plan', currentVersion: 1 },
      { title: 'Permit', currentVersion: 1 },
    ]);
  });

  test('keeps a failed upload across a restart, until Retry sends it', async () => {
    const { server, portal, documents } = setUpServer();
    const stopFailing = server.failRequests(UPLOAD_ROUTE, 409, 'This portal is archived.');
    const app = await renderApp(server, { path: `portals/${portal.id}` });
    await uploadFiles(app, 'Permit.pdf');
    await app.restart();
    expect(screen.getByText('This portal is archived.')).toBeOnTheScreen();

    stopFailing();
    await pressButton('Retry');
    expect(documents).toMatchObject([{ title: 'Permit', currentVersion: 1 }]);
  });

  test('shows progress', async () => {
    const { server, portal } = setUpServer();
    server.stallRequests(UPLOAD_ROUTE);
    const app = await renderApp(server, { path: `portals/${portal.id}` });
    await uploadFiles(app, 'Permit.pdf');
    expect(screen.getByText('Uploading 50%')).toBeOnTheScreen();
  });

  test('sends nothing for an upload that was cancelled offline', async () => {
    const { server, portal, documents } = setUpServer();
    const app = await renderApp(server, { path: `portals/${portal.id}` });
    await app.setOnline(false);
    await uploadFiles(app, 'Permit.pdf');
    await pressButton('Cancel upload of Permit');
    await pressButton('Cancel upload');
    await app.setOnline(true);
    expect(documents).toEqual([]);
  });
});

describe('a downloaded document', () => {
  async function renderDownloadedDocument() {
    const fixture = setUpServer();
    const document = fixture.addDocument(fixture.portal.id);
    const app = await renderApp(fixture.server, { path: `documents/${document.id}` });
    await pressButton('Download');

    async function publishChange() {
      await act(async () =>
        fixture.server.emit('changed', { resource: 'document', id: document.id }),
      );
      await advanceTime();
    }
    return { ...fixture, document, app, publishChange };
  }

  test('opens offline after a restart, even with an empty cache', async () => {
    const { app } = await renderDownloadedDocument();
    await app.setOnline(false);
    app.device.disk.cache.clear();
    await app.restart();
    expect(screen.getByTestId('pdf').props.uri).toContain('/pinned/');
  });

  test('is marked as replaced while the new version is not on the device', async () => {
    const { server, app, document, addVersion, publishChange } = await renderDownloadedDocument();
    const firstFileKey = document.latestVersion?.fileKey;
    server.failRequests('GET /files/:fileKey', 503);
    addVersion(document);
    await publishChange();
    await app.setOnline(false);
    await app.restart();
    expect(screen.getByText('Replaced by version 2')).toBeOnTheScreen();
    expect(screen.getByTestId('pdf').props.uri).toContain(firstFileKey);
  });

  test('is swapped for the new version when the signal returns', async () => {
    const { app, document, addVersion } = await renderDownloadedDocument();
    await app.setOnline(false);
    const { fileKey } = addVersion(document);
    await app.setOnline(true);
    expect(listPinnedPaths(app)).toEqual([expect.stringContaining(fileKey)]);
    expect(screen.getByTestId('pdf').props.uri).toContain(fileKey);
  });

  test('is deleted when access to it is lost', async () => {
    const { app, documents, publishChange } = await renderDownloadedDocument();
    documents.pop();
    await publishChange();
    expect(listPinnedPaths(app)).toEqual([]);
    expect(screen.queryByTestId('pdf')).toBeNull();
  });

  test('is kept when the server fails', async () => {
    const { server, app, publishChange } = await renderDownloadedDocument();
    server.failRequests('GET /documents/:id', 500);
    await publishChange();
    expect(listPinnedPaths(app)).toHaveLength(1);
  });

  test('is freed from the Downloads screen', async () => {
    const { app } = await renderDownloadedDocument();
    await app.restart('downloads');
    await pressButton('Remove download of Crane Lift Plan');
    await pressButton('Remove from device');
    expect(screen.getByText('Nothing downloaded')).toBeOnTheScreen();
    expect(listPinnedPaths(app)).toEqual([]);
  });
});

test('a read confirmation made offline is sent for the version that was shown', async () => {
  const { server, portal, addDocument, addVersion } = setUpServer({ role: 'member' });
  const document = addDocument(portal.id, { readState: 'requested' });
  const app = await renderApp(server, { path: `documents/${document.id}` });
  await app.setOnline(false);
  await pressButton('I have read version 1');
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  addVersion(document);
  await app.setOnline(true);
  const requests = server.getRequests('POST /documents/:id/confirmations');
  expect(requests).toMatchObject([{ body: { version: 1 } }]);
  expect(screen.getByRole('button', { name: 'I have read version 2' })).toBeOnTheScreen();
});

test('search by tag works offline', async () => {
  const { server, portal, addDocument } = setUpServer();
  addDocument(portal.id, { title: 'Bay 4 girders', tags: ['Élingues'] });
  addDocument(portal.id, { title: 'Noise survey' });
  const app = await renderApp(server, { path: `portals/${portal.id}` });
  await app.setOnline(false);
  await app.user.paste(screen.getByLabelText('Search documents'), 'elingue');
  await advanceTime();
  expect(screen.getByText('Bay 4 girders')).toBeOnTheScreen();
  expect(screen.queryByText('Noise survey')).toBeNull();
});

test('an edit sends only the fields that changed', async () => {
  const { server, portal, addDocument } = setUpServer();
  const document = addDocument(portal.id, { tags: ['lifting', 'bay 4'] });
  const app = await renderApp(server, { path: `documents/${document.id}` });
  await pressButton('Document menu');
  await pressButton(/^Edit/);
  await app.user.paste(screen.getByLabelText('Folder'), 'Lifting');
  await pressButton('Save');
  expect(server.getRequests('PATCH /documents/:id')[0]?.body).toEqual({ folder: 'Lifting' });
});

test('"New version" adds the file to the same document', async () => {
  const { server, portal, addDocument, documents } = setUpServer();
  const app = await renderApp(server, { path: `documents/${addDocument(portal.id).id}` });
  app.device.system.pickResult = [buildPickedFile()];
  await pressButton('Document menu');
  await pressButton('New version');
  await pressButton('Choose a file');
  await pressButton('Upload new version');
  expect(documents).toMatchObject([{ currentVersion: 2 }]);
});

test('a task that is started from a document is linked to it', async () => {
  const { server, portal, addDocument } = setUpServer({ modules: ['documents', 'tasks'] });
  const { id, title } = addDocument(portal.id);
  await renderApp(server, { path: `documents/${id}` });
  await pressButton('Document menu');
  await pressButton(/^Create task/);
  expect(screen.getByRole('button', { name: `Document: ${title}` })).toBeOnTheScreen();
});

test('a client is offered no upload', async () => {
  const { server, portal } = setUpServer({ role: 'client' });
  await renderApp(server, { path: `portals/${portal.id}` });
  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upload documents' })).toBeNull();
});
