import { screen } from '@testing-library/react-native';
import type { ImportMapping } from '@toeboard/contracts';
import { advanceTime, buildPickedFile, MemoryServer, renderApp } from '../../../../test';
import { addImportRoutes } from '../../../../test/routes/import';
import { addSubcontractorRoutes } from '../../../../test/routes/subcontractor';

async function renderImport() {
  const server = new MemoryServer();
  const portal = server.addPortal();
  addSubcontractorRoutes(server, portal);
  const routes = addImportRoutes(server, portal);
  const app = await renderApp(server, { path: `portals/${portal.id}/import` });
  app.device.system.pickResult = [buildPickedFile({ fileName: 'register.xlsx' })];

  const pressControl = async (role: 'button' | 'radio' | 'switch', name: string | RegExp) => {
    await app.user.press(await screen.findByRole(role, { name }));
    await advanceTime();
  };
  return { server, pressControl, ...routes };
}

async function renderDraft() {
  const context = await renderImport();
  await context.pressControl('button', 'Choose a file');
  return context;
}

test('a refused file shows the reason', async () => {
  const { server, pressControl } = await renderImport();
  server.failRequests('POST /portals/:id/imports', 400, 'Open it and save it as .xlsx.');
  await pressControl('button', 'Choose a file');
  expect(screen.getByText('Open it and save it as .xlsx.')).toBeOnTheScreen();
});

test('another sheet can be chosen', async () => {
  const { pressControl } = await renderDraft();
  await pressControl('button', 'Sheet: Current');
  await pressControl('button', 'Former');
  expect(screen.getByRole('button', { name: 'Sheet: Former' })).toBeOnTheScreen();
});

test('giving a field to a column takes it from the guessed one', async () => {
  const { server, pressControl } = await renderDraft();
  await pressControl('button', 'Trading as: Not imported');
  await pressControl('radio', 'Company');
  await pressControl('button', 'Preview import');
  const [request] = server.getRequests<ImportMapping>('POST /imports/:id/preview');
  expect(request?.body.columns.slice(0, 2)).toMatchObject([
    { field: null },
    { field: 'companyName' },
  ]);
});

test('the preview lists problems by row and column', async () => {
  const { preview, pressControl } = await renderDraft();
  preview.problemCount = 1;
  preview.problems = [{ row: 9, column: 'GL To', message: '“30” is a number, not a date.' }];
  await pressControl('button', 'Preview import');
  expect(screen.getByText('Row 9 · GL To')).toBeOnTheScreen();
});

test('a new type that is switched off is committed as optional', async () => {
  const { server, pressControl } = await renderDraft();
  await pressControl('button', 'Preview import');
  await pressControl('button', /1 new qualification type/);
  await pressControl('switch', 'GL');
  await pressControl('button', 'Done');
  await pressControl('button', 'Import 1 company');
  const [request] = server.getRequests<ImportMapping>('POST /imports/:id/commit');
  expect(request?.body.optionalTypeNames).toEqual(['GL']);
});

describe('a running import', () => {
  async function startImport() {
    const { draft, pressControl } = await renderDraft();
    await pressControl('button', 'Preview import');
    await pressControl('button', 'Import 1 company');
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
