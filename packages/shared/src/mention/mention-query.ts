import type { MentionedUser } from '@toeboard/contracts';
import { searchKey } from '../text';
import { isMentionStart } from './mention-text';

const MAX_QUERY_LENGTH = 40;

/** A partly typed mention. `start` is the index of its `@`, and `end` is the caret's index. */
interface MentionQuery {
  start: number;
  end: number;
  text: string;
}

/** Returns the mention being typed at `caretIndex`, unless it already names one of `mentionedUsers`. */
export function findMentionQuery(
  body: string,
  caretIndex: number,
  mentionedUsers: readonly MentionedUser[],
): MentionQuery | undefined {
  const start = body.slice(0, caretIndex).lastIndexOf('@');
  if (!isMentionStart(body, start)) return undefined;
  const text = body.slice(start + 1, caretIndex);
  if (text.length > MAX_QUERY_LENGTH || text.startsWith(' ') || text.includes('\n'))
    return undefined;
  const isComplete = mentionedUsers.some(({ displayName }) => text.startsWith(`${displayName} `));
  return isComplete ? undefined : { start, end: caretIndex, text };
}

/** Replaces `query` with `@displayName` and a space, and returns the caret index after them. */
export function insertMention(
  body: string,
  query: MentionQuery,
  displayName: string,
): { body: string; caretIndex: number } {
  const prefix = `${body.slice(0, query.start)}@${displayName} `;
  return { body: prefix + body.slice(query.end).replace(/^ /, ''), caretIndex: prefix.length };
}

/** Returns the `candidates` whose name contains `queryText`, with the earliest match first. */
export function filterCandidates<Candidate extends MentionedUser>(
  candidates: readonly Candidate[],
  queryText: string,
): Candidate[] {
  const key = searchKey(queryText);
  return candidates
    .map((candidate) => ({ candidate, matchIndex: searchKey(candidate.displayName).indexOf(key) }))
    .filter(({ matchIndex }) => matchIndex >= 0)
    .sort((first, second) => first.matchIndex - second.matchIndex)
    .map(({ candidate }) => candidate);
}
