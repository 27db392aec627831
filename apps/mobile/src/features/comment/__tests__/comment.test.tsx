import { fireEvent, screen } from '@testing-library/react-native';
import { LIMITS } from '@toeboard/contracts';
import { MemoryServer, pressButton, renderApp } from '../../../../test';
import { addCommentRoutes } from '../../../../test/routes/comment';
import { addTaskRoutes } from '../../../../test/routes/task';

async function openThread() {
  const server = new MemoryServer();
  const { addTask, addMember } = addTaskRoutes(server, server.addPortal({ modules: ['tasks'] }));
  const { comments, candidates } = addCommentRoutes(server);
  const supervisor = addMember({ displayName: 'Site Supervisor' });
  candidates.push(supervisor);
  const app = await renderApp(server, { path: `tasks/${addTask().id}` });
  return { server, app, comments, supervisor };
}

function typeComment(text: string) {
  fireEvent.changeText(screen.getByLabelText('Comment'), text);
}

test('a chosen suggestion is sent as a user id', async () => {
  const { comments, supervisor } = await openThread();

  typeComment('Over to @sup');
  await pressButton('Mention Site Supervisor');
  await pressButton('Send comment');

  expect(comments).toMatchObject([
    { body: 'Over to @Site Supervisor', mentions: [supervisor.userId] },
  ]);
});

test('a mention that was deleted from the text is not sent', async () => {
  const { comments } = await openThread();
  await pressButton('Add a mention');
  await pressButton('Mention Site Supervisor');

  typeComment('Kits are restocked');
  await pressButton('Send comment');

  expect(comments).toMatchObject([{ mentions: [] }]);
});

test('a reply lost after commit, then a restart, gives one comment', async () => {
  const { server, app, comments } = await openThread();
  const restoreResponses = server.dropResponses('POST /tasks/:id/comments');
  typeComment('Kits are restocked');
  await pressButton('Send comment');

  restoreResponses();
  await app.restart();

  expect(comments).toHaveLength(1);
  expect(screen.getAllByText('Kits are restocked')).toHaveLength(1);
});

test('a comment written and edited offline arrives with the edit', async () => {
  const { app, comments } = await openThread();
  await app.setOnline(false);
  typeComment('Two kits are empty');
  await pressButton('Send comment');
  await pressButton('Edit comment');
  fireEvent.changeText(screen.getByLabelText('Your comment'), 'Three kits are empty');
  await pressButton('Save comment');
  expect(screen.getByText('Three kits are empty')).toBeOnTheScreen();

  await app.setOnline(true);

  expect(comments).toMatchObject([{ body: 'Three kits are empty' }]);
});

test('a rejected comment keeps its text and shows "Not sent"', async () => {
  const { server } = await openThread();
  server.failRequests('POST /tasks/:id/comments', 409, 'This portal is archived.');

  typeComment('Kits are restocked');
  await pressButton('Send comment');

  expect(screen.getByText('Kits are restocked')).toBeOnTheScreen();
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test('text past the length limit cannot be sent', async () => {
  await openThread();

  typeComment('x'.repeat(LIMITS.messageLength + 2));

  expect(screen.getByText('Too long by 2 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

test('an edit guards against a reload until it is saved', async () => {
  const { app } = await openThread();
  typeComment('Two kits are empty');
  await pressButton('Send comment');
  await pressButton('Edit comment');

  fireEvent.changeText(screen.getByLabelText('Your comment'), 'Three kits are empty');
  expect(app.device.system.unloadGuardCount).toBe(1);

  await pressButton('Save comment');
  expect(app.device.system.unloadGuardCount).toBe(0);
});
