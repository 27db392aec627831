import { searchKey } from '../text';

/** Returns the text that a search matches, on the server and offline alike. */
export function getTaskSearchText(task: { title: string; description?: string }): string {
  return searchKey(`${task.title} ${task.description ?? ''}`);
}
