import type { Message } from '@toeboard/contracts';
import { searchKey } from '../text';

/** The text that a message search matches. */
export function getMessageSearchText({
  body,
  attachment,
}: Pick<Message, 'body'> & Partial<Pick<Message, 'attachment'>>): string {
  return searchKey(`${body} ${attachment?.fileName ?? ''}`);
}
