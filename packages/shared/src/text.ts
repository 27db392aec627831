/** Replaces each run of white space, including line breaks, with one space. */
export function collapseWhitespace(text: string): string {
  // Unlike `\s+`, the pattern does not match a single space, so most text is not copied.
  return text.replace(/\s{2,}|[^\S ]/g, ' ');
}

/** What names are compared by: trimmed, lower-cased, with runs of white space as one. */
export function nameKey(name: string): string {
  return collapseWhitespace(name.normalize('NFC').trim()).toLowerCase();
}

/** What search compares by: a name key without accents. */
export function searchKey(text: string): string {
  return nameKey(text.normalize('NFKD').replace(/[\u0300-\u036f]/g, ''));
}

// `toLocaleString` constructs a formatter on every call in Hermes.
const NUMBER_FORMAT = new Intl.NumberFormat('en');

/** `1,200`, whatever the locale of the device or server. */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** `1 day`, `2 days`, `1,200 companies`. */
export function counted(count: number, one: string, many: string = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** Shortens `text` to at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** `Apex Scaffold · Harbor Expansion`. Falsy `parts` are omitted. */
export function joinDetails(parts: readonly (string | false | 0 | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
