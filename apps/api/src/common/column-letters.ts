const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Converts a spreadsheet column's zero-based `index` to `A`…`Z`, `AA`… */
export function toColumnLetters(index: number): string {
  const prefix =
    index < LETTERS.length ? '' : toColumnLetters(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS.charAt(index % LETTERS.length);
}

/** The inverse of `toColumnLetters`. */
export function toColumnIndex(letters: string): number {
  return [...letters].reduce(
    (index, letter) => (index + 1) * LETTERS.length + LETTERS.indexOf(letter),
    -1,
  );
}
