import type { TaskEvent } from '@toeboard/contracts';
import { describeEvent } from '../services/task-events';

const EVENT: TaskEvent = {
  id: 1,
  taskId: 'task',
  actorId: 'actor',
  actorName: 'Site Supervisor',
  field: 'title',
  oldValue: null,
  newValue: null,
  newLabel: null,
  at: '2027-01-17T10:00:00Z',
};

test.each<[string, Partial<TaskEvent>]>([
  ['assigned this task to Site A', { field: 'assignee', newValue: 'id', newLabel: 'Site A' }],
  ['assigned this task to someone else', { field: 'assignee', newValue: 'id' }],
  ['set the due date to 04 Mar 2027', { field: 'dueOn', newValue: '2027-03-04' }],
  ['removed the due date', { field: 'dueOn', oldValue: '2027-03-04' }],
  ['linked a document', { field: 'documentId', newValue: 'id' }],
])('the history says "%s"', (expected, fields) => {
  expect(describeEvent({ ...EVENT, ...fields })).toBe(expected);
});
