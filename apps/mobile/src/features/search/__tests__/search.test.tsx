import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, MemoryServer, renderApp } from '../../../../test';
import { addChatRoutes } from '../../../../test/routes/chat';
import { addDocumentRoutes } from '../../../../test/routes/document';
import { addGateRoutes } from '../../../../test/routes/gate';
import { addSubcontractorRoutes } from '../../../../test/routes/subcontractor';
import { addTaskRoutes } from '../../../../test/routes/task';

function setUpPortal() {
  const server = new MemoryServer();
  const portal = server.addPortal({ modules: ['subcontractors', 'documents', 'tasks', 'chat'] });
  return { server, portal, ...addTaskRoutes(server, portal) };
}

/** Prefetches, restarts with no connection, and searches for `text`. */
async function searchOffline(server: MemoryServer, text: string) {
  const app = await renderApp(server);
  await advanceTime(5000);
  await app.setOnline(false);
  await app.restart('search');
  fireEvent.changeText(screen.getByLabelText('Search all your portals'), text);
  await advanceTime();
  await advanceTime();
  return app;
}

test('an offline search finds every kind in the prefetched copies', async () => {
  const { server, portal, addTask } = setUpPortal();
  addSubcontractorRoutes(server, portal).addSubcontractor({ companyName: 'Rigging Hire' });
  addGateRoutes(server, portal);
  addDocumentRoutes(server).addDocument(portal.id, { title: 'Rigging Plan' });
  addTask({ title: 'Inspect rigging' });
  addChatRoutes(server, portal).addMessage({ body: 'The rigging is here' });

  await searchOffline(server, 'RIGG');

  expect(screen.getAllByText(/rigg/i).map(({ props }) => props.children)).toEqual([
    'Rigging Hire',
    'Lead Rigger',
    'Rigging Plan',
    'Inspect rigging',
    'The rigging is here',
  ]);
});

test('"More tasks" shows the results that the overview omits', async () => {
  const { server, addTask } = setUpPortal();
  for (const bayNumber of [1, 2, 3, 4, 5]) addTask({ title: `Sweep bay ${bayNumber}` });
  const { user } = await searchOffline(server, 'sweep');
  expect(screen.getAllByText(/Sweep bay/)).toHaveLength(3);

  await user.press(screen.getByRole('button', { name: 'More tasks' }));
  await advanceTime();

  expect(screen.getAllByText(/Sweep bay/)).toHaveLength(5);
});

test('a task that is completed offline shows as pending in the results', async () => {
  const { server, addTask } = setUpPortal();
  addTask({ title: 'Sweep bay' });
  const { user } = await searchOffline(server, 'sweep');

  await user.press(screen.getByRole('button', { name: 'Mark done: Sweep bay' }));

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});
