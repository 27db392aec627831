/** What names are compared by: trimmed, lower-cased, with runs of white space as one. */
export function nameKey(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** What search compares by: a name key without accents. */
export function searchKey(text: string): string {
  return nameKey(text.normalize('NFKD').replace(/[\u0300-\u036f]/g, ''));
}

/** `1 day`, `2 days`, `1,200 companies`. */
export function counted(count: number, one: string, many: string = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}

/** Shortens `text` to at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
