import { screen } from '@testing-library/react-native';
import { MemoryServer, paginateRows, pressButton, renderApp } from '../../../test';

describe('a link to an admin screen', () => {
  beforeEach(async () => {
    const server = new MemoryServer({ orgRole: 'admin' });
    server.addRoute('GET /teams', ({ query }) => paginateRows([], query));
    await renderApp(server, { path: 'teams' });
  });

  test('selects the Profile tab', () => {
    expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
  });

  test('goes back to Profile', async () => {
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
  });
});
