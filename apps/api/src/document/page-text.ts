import { searchKey } from '@toeboard/shared';

/** Longer runs are encoded data rather than words, and PostgreSQL rejects a lexeme over 2 KB. */
const MAX_WORD_LENGTH = 100;
/** A shorter prefix would match a large part of the index. */
const MIN_PREFIX_LENGTH = 3;
const SNIPPET_LEAD_LENGTH = 24;
const SNIPPET_LENGTH = 120;

// PostgreSQL's parser depends on the database's locale, and does not split Chinese or Thai into words.
const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** Returns the distinct normalized words of `text`. They hold only letters, marks and digits. */
export function splitWords(text: string): string[] {
  const lettersAndDigits = searchKey(text).replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ');
  const words = [...new Set(lettersAndDigits.split(' '))].flatMap((run) =>
    Array.from(wordSegmenter.segment(run), ({ segment }) => segment),
  );
  return [...new Set(words)].filter((word) => word.length <= MAX_WORD_LENGTH);
}

/** Builds the text of a `tsquery` that requires each of `words`, which come from `splitWords`. */
export function buildPrefixQuery(words: readonly string[]): string {
  return words.map((word) => (word.length < MIN_PREFIX_LENGTH ? word : `${word}:*`)).join(' & ');
}

/** Returns the part of `text` around the first occurrence of the normalized `word`. */
export function buildSnippet(text: string, word: string): string {
  // Each character is normalized to one of the same length, so that indexes apply to `text`.
  const normalizedText = text
    .replace(/[^ -~]/g, (character) => searchKey(character).normalize()[0] ?? character)
    .toLowerCase();
  const composedWord = word.normalize();
  const wordStartIndex = ` ${normalizedText}`.indexOf(` ${composedWord}`);
  const matchIndex = wordStartIndex >= 0 ? wordStartIndex : normalizedText.indexOf(composedWord);

  const leadIndex = Math.max(0, matchIndex - SNIPPET_LEAD_LENGTH);
  const spaceIndex = text.indexOf(' ', leadIndex - 1);
  const canStartAtWord = leadIndex > 0 && spaceIndex >= 0 && spaceIndex < matchIndex;
  const startIndex = canStartAtWord ? spaceIndex + 1 : leadIndex;
  const endIndex = startIndex + SNIPPET_LENGTH;
  const excerpt = text.slice(startIndex, endIndex);
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < text.length ? '…' : ''}`;
}
