import { getNotificationAppearance } from '../services/notification-kinds';

test.each([
  ['task', 'Assignment'],
  ['hazard', 'Hazard report'],
] as const)('an assignment whose target is a %s is titled "%s"', (targetType, expectedTitle) => {
  expect(getNotificationAppearance({ kind: 'assignment', targetType }).title).toBe(expectedTitle);
});
