import type { Message } from '@toeboard/contracts';

const DELETION_WINDOW_MS = 24 * 60 * 60_000;

/** The server enforces the window with its own clock. The app uses it only to hide the action. */
export function isWithinDeletionWindow(
  { createdAt }: Pick<Message, 'createdAt'>,
  now: Date,
): boolean {
  return now.getTime() - Date.parse(createdAt) <= DELETION_WINDOW_MS;
}
