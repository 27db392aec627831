import { screen } from '@testing-library/react-native';
import type { ImportMapping } from '@toeboard/contracts';
import {
  buildPickedFile,
  MemoryServer,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test';
import { addImportRoutes } from '../../../../test/routes/import';
import { addSubcontractorRoutes } from '../../../../test/routes/subcontractor';

async function renderImport() {
  const server = new MemoryServer();
  const portal = server.addPortal();
  addSubcontractorRoutes(server, portal);
  const routes = addImportRoutes(server, portal);
  const app = await renderApp(server, { path: `portals/${portal.id}/import` });
  app.device.system.pickResult = [buildPickedFile({ fileName: 'register.xlsx' })];

  return { server, ...routes };
}

async function renderDraft() {
  const context = await renderImport();
  await pressButton('Choose a file');
  return context;
}

test('a refused file shows the reason', async () => {
  const { server } = await renderImport();
  server.failRequests('POST /portals/:id/imports', 400, 'Open it and save it as .xlsx.');
  await pressButton('Choose a file');
  expect(screen.getByText('Open it and save it as .xlsx.')).toBeOnTheScreen();
});

test('another sheet can be chosen', async () => {
  await renderDraft();
  await pressButton('Sheet: Current');
  await pressButton('Former');
  expect(screen.getByRole('button', { name: 'Sheet: Former' })).toBeOnTheScreen();
});

test('giving a field to a column takes it from the guessed one', async () => {
  const { server } = await renderDraft();
  await pressButton('Trading as: Not imported');
  await pressControl('radio', 'Company');
  await pressButton('Preview import');
  const [request] = server.getRequests<ImportMapping>('POST /imports/:id/preview');
  expect(request?.body.columns.slice(0, 2)).toMatchObject([
    { field: null },
    { field: 'companyName' },
  ]);
});

test('the preview lists problems by row and column', async () => {
  const { preview } = await renderDraft();
  preview.problemCount = 1;
  preview.problems = [{ row: 9, column: 'GL To', message: '“30” is a number, not a date.' }];
  await pressButton('Preview import');
  expect(screen.getByText('Row 9 · GL To')).toBeOnTheScreen();
});

test('the preview opens on the names of known companies', async () => {
  const { preview } = await renderDraft();
  preview.known = 1;
  preview.companies = [{ row: 2, name: 'Delta Cranes', outcome: 'known', changes: [] }];
  preview.problemCount = 1;
  preview.problems = [{ row: 9, column: 'GL To', message: '“30” is a number, not a date.' }];
  await pressButton('Preview import');
  expect(screen.getByText('Already known to your organization')).toBeOnTheScreen();
  expect(screen.getByText('Delta Cranes')).toBeOnTheScreen();
});

test('a new type that is switched off is committed as optional', async () => {
  const { server } = await renderDraft();
  await pressButton('Preview import');
  await pressButton(/1 new qualification type/);
  await pressControl('switch', 'GL');
  await pressButton('Done');
  await pressButton('Import 1 company');
  const [request] = server.getRequests<ImportMapping>('POST /imports/:id/commit');
  expect(request?.body.optionalTypeNames).toEqual(['GL']);
});

describe('a running import', () => {
  async function startImport() {
    const { draft } = await renderDraft();
    await pressButton('Preview import');
    await pressButton('Import 1 company');
    return draft;
  }

  test('shows its progress', async () => {
    const draft = await startImport();
    draft.progress = 0.4;
    expect(await screen.findByText('Importing… 40%')).toBeOnTheScreen();
  });

  test('can be started again after it fails', async () => {
    Object.assign(await startImport(), { state: 'failed', failureReason: 'It was interrupted.' });
    expect(await screen.findByText('It was interrupted.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 company' })).toBeEnabled();
  });
});
