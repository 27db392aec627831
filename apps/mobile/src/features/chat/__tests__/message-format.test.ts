import { formatTaskTitle } from '../services/message-format';

test.each([
  ['@Site Supervisor loose board\nLift 3', 'loose board'],
  ['@Site Supervisor,\nLoose board', 'Loose board'],
  ['Ask @Site Supervisor for the key', 'Ask @Site Supervisor for the key'],
  ['@Site Supervisor', ''],
])('a task made from the message %j gets the title %j', (body, expectedTitle) => {
  const mentionedUsers = [{ userId: 'user-1', displayName: 'Site Supervisor' }];
  expect(formatTaskTitle({ body, mentionedUsers })).toBe(expectedTitle);
});
