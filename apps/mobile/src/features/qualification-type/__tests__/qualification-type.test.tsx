import { fireEvent, screen } from '@testing-library/react-native';
import { MemoryServer, pressButton, renderApp } from '../../../../test';
import { addSubcontractorRoutes } from '../../../../test/routes/subcontractor';

let server: MemoryServer;

async function deleteType() {
  await pressButton('Delete type');
  await pressButton('Delete');
}

describe('a type form with an edited name', () => {
  beforeEach(async () => {
    server = new MemoryServer();
    const { type } = addSubcontractorRoutes(server, server.addPortal());
    server.addRoute('PATCH /qualification-types/:id', () => type);
    server.addRoute('DELETE /qualification-types/:id', () => undefined);
    await renderApp(server, { path: `qualification-type-form?typeId=${type.id}` });
    fireEvent.changeText(screen.getByLabelText('Name'), 'Work at height');
  });

  test('saves only the name', async () => {
    await pressButton('Save type');

    const [request] = server.getRequests('PATCH /qualification-types/:id');
    expect(request?.body).toEqual({ name: 'Work at height' });
  });

  test('closes after a deletion without asking to discard the edit', async () => {
    await deleteType();

    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
  });

  test('keeps the edit when the deletion is rejected', async () => {
    server.failRequests('DELETE /qualification-types/:id', 409, 'This type has records.');
    await deleteType();

    expect(screen.getByText('This type has records.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Work at height');
  });
});
