import { LIMITS, type CalendarDate, type Message } from '@toeboard/contracts';
import {
  collapseWhitespace,
  dateIn,
  formatInstant,
  formatShortDate,
  searchKey,
  splitMentions,
  truncateText,
} from '@toeboard/shared';
import { getFileKind } from '../../../shared/files';

export const DELETED_MESSAGE_TEXT = 'Message deleted';
const SNIPPET_LEAD_LENGTH = 40;

type MessageText = Pick<Message, 'body' | 'mentionedUsers'>;
type MessageContent = Pick<Message, 'body' | 'attachment' | 'deletedAt'>;

export function hasPhoto({ attachment }: MessageContent): boolean {
  return attachment !== null && getFileKind(attachment.mimeType) === 'image';
}

/** The message as one line. */
export function formatPreview(message: MessageContent): string {
  const { body, attachment, deletedAt } = message;
  if (deletedAt) return DELETED_MESSAGE_TEXT;
  if (body || !attachment) return collapseWhitespace(body);
  return hasPhoto(message) ? 'Photo' : attachment.fileName;
}

/** The preview, starting at a word shortly before the first match of `query`. */
export function formatSnippet(message: MessageContent, query: string): string {
  const preview = formatPreview(message);
  const matchIndex = searchKey(preview).indexOf(searchKey(query));
  const startIndex = preview.lastIndexOf(' ', matchIndex - SNIPPET_LEAD_LENGTH);
  return startIndex > 0 ? `…${preview.slice(startIndex + 1)}` : preview;
}

function stripLeadingMentions({ body, mentionedUsers }: MessageText): string {
  const segments = splitMentions(body, mentionedUsers);
  const startIndex = segments.findIndex(
    ({ isMention, text }) => !isMention && /[^\s,:]/.test(text),
  );
  if (startIndex === -1) return '';
  const remainder = segments.slice(startIndex).map(({ text }) => text);
  return remainder.join('').replace(/^[\s,:]+/, '');
}

/** The first line after any leading mentions, shortened to a title's length. */
export function formatTaskTitle(message: MessageText): string {
  const [firstLine = ''] = stripLeadingMentions(message).split('\n');
  return truncateText(firstLine, LIMITS.titleLength);
}

/** `07:42` today, `17 Jan` this year, and otherwise the full date. */
export function formatSentAt(timeZone: string, instant: string, today: CalendarDate): string {
  const date = dateIn(timeZone, instant);
  if (date === today) return formatInstant(timeZone, instant, 'HH:mm');
  return formatShortDate(date, today);
}
