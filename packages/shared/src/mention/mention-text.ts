import type { MentionedUser } from '@toeboard/contracts';
import { collapseWhitespace } from '../text';

const EXCERPT_LENGTH = 140;
/** Only scripts with letter case: Chinese, Japanese and Thai put no space around a mention. */
const WORD_CHARACTER = /[\p{Lu}\p{Ll}\p{N}]/u;

interface TextSegment {
  text: string;
  isMention: boolean;
}

function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** False for an `@` inside a word, as in an e-mail address. */
export function isMentionStart(body: string, index: number): boolean {
  return body[index] === '@' && !WORD_CHARACTER.test(body.charAt(index - 1));
}

/** Splits `body` at each `@name` of `users`. Where one name is a prefix of another, the longer wins. */
export function splitMentions(body: string, users: readonly MentionedUser[]): TextSegment[] {
  const labels = users
    .map(({ displayName }) => `@${displayName}`)
    .sort((first, second) => second.length - first.length);
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { index } of body.matchAll(/@/g)) {
    if (index < offset || !isMentionStart(body, index)) continue;
    const label = labels.find(
      (text) =>
        isSameName(text, body.slice(index, index + text.length)) &&
        !WORD_CHARACTER.test(body.charAt(index + text.length)),
    );
    if (!label) continue;
    segments.push({ text: body.slice(offset, index), isMention: false });
    offset = index + label.length;
    segments.push({ text: body.slice(index, offset), isMention: true });
  }
  segments.push({ text: body.slice(offset), isMention: false });
  return segments.filter(({ text }) => text !== '');
}

/** Returns the `users` whose `@name` appears in `body`. */
export function filterMentionedUsers(
  body: string,
  users: readonly MentionedUser[],
): MentionedUser[] {
  const mentions = splitMentions(body, users).filter(({ isMention }) => isMention);
  return users.filter(({ displayName }) =>
    mentions.some(({ text }) => isSameName(text, `@${displayName}`)),
  );
}

/** Returns the `candidates` that `body` names unambiguously. A name that two of them share matches neither. */
export function findTypedMentions(
  body: string,
  candidates: readonly MentionedUser[],
): MentionedUser[] {
  const namedUsers = filterMentionedUsers(body, candidates);
  return namedUsers.filter(
    (user) =>
      !namedUsers.some(
        (other) => other !== user && isSameName(other.displayName, user.displayName),
      ),
  );
}

/** Builds a mention notification's text. `location` is a quoted title or a `#channel`. */
export function formatMentionText(mention: {
  authorName: string;
  location: string;
  body: string;
}): string {
  const sentence = `${mention.authorName} mentioned you in ${mention.location}`;
  // Slicing by code point keeps surrogate pairs intact.
  const characters = [...collapseWhitespace(mention.body.trim())];
  if (characters.length === 0) return sentence;
  const ellipsis = characters.length > EXCERPT_LENGTH ? '…' : '';
  return `${sentence}: ${characters.slice(0, EXCERPT_LENGTH).join('')}${ellipsis}`;
}
