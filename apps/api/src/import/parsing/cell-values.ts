import {
  valueSchemaFor,
  type CalendarDate,
  type CustomField,
  type CustomValue,
  type DateOrder,
  type QualificationState,
} from '@toeboard/contracts';
import { collapseWhitespace, nameKey } from '@toeboard/shared';
import type { ZodType } from 'zod';
import { parseDateReadings } from './dates';

/** `error` is shown to the user after the cell's quoted text. */
type ParseResult<Value> = { value: Value } | { error: string };
export type CellParser<Value> = (text: string) => ParseResult<Value>;

const PLACEHOLDER =
  /^(?:[-–—.?]*|#?n[./]?a\.?|nil|null|nan|none|none (?:provided|given)|not (?:provided|given|applicable|available|required)|unknown|tb[acd]|missing|waived|no expiry)$/i;

/** `expired` agrees with an approved record only if its expiry date has passed. */
type Standing = QualificationState | 'expired';

const STANDING_PATTERNS: [Standing, RegExp][] = [
  [
    'approved',
    /^(?:active|valid|current|approved|compliant|verified|issued|licen[cs]ed|registered|renewed|replaced|not started|expir(?:es|ing) soon|expiring|due soon|in date|up to date|in force|(?:in )?good standing|ok)$/,
  ],
  ['expired', /^(?:expired|lapsed|overdue|out of date)$/],
  ['pending', /^(?:pending|submitted|(?:in|under|awaiting|pending) review)$/],
  ['rejected', /^(?:rejected|denied|declined|refused)$/],
  [
    'revoked',
    /^(?:revoked|suspended|cancell?ed|inactive|invalid|terminated|withdrawn|surrendered|void|debarred|closed|out of business)$/,
  ],
];

const DECIMAL_POINT_NUMBER = /^[+-]?(?:\d+|\d{1,3}(?:,\d{3})+)(?:\.\d+)?$/;
const DECIMAL_COMMA_NUMBER = /^[+-]?(?:\d+|\d{1,3}(?:\.\d{3})+)(?:,\d+)?$/;

/** Whether `text` is empty, or a placeholder such as `N/A`. */
export function isBlank(text: string): boolean {
  return PLACEHOLDER.test(text);
}

/** Returns `text` as one short line, for quoting to the user. */
export function abbreviateText(text: string): string {
  return collapseWhitespace(text).replace(/^(.{60}).+/u, '$1…');
}

function validateValue<Value>(schema: ZodType<Value>, input: unknown): ParseResult<Value> {
  const result = schema.safeParse(input);
  if (result.success) return { value: result.data };
  return { error: `cannot be used. ${result.error.issues[0]?.message}.` };
}

/** Returns a parser of single-line text that applies a contract's `schema`. */
export function createTextParser<Value>(schema: ZodType<Value>): CellParser<Value> {
  return (text) => validateValue(schema, collapseWhitespace(text));
}

/** For columns in which few distinct values repeat over many rows. */
export function memoizeParser<Value>(parse: CellParser<Value>): CellParser<Value> {
  const results = new Map<string, ParseResult<Value>>();
  return (text) => {
    const result = results.get(text) ?? parse(text);
    results.set(text, result);
    return result;
  };
}

export function parseStanding(text: string): ParseResult<Standing> {
  const key = nameKey(text);
  const [value] = STANDING_PATTERNS.find(([, pattern]) => pattern.test(key)) ?? [];
  return value
    ? { value }
    : { error: 'is not a known standing. Use Active, Expired, Pending, Suspended or Revoked.' };
}

/** `dateOrder` may be null only if no date in the sheet depends on it. */
export function parseDate(text: string, dateOrder: DateOrder | null): ParseResult<CalendarDate> {
  const readings = parseDateReadings(text);
  const value = readings?.[dateOrder ?? 'dmy'];
  if (value) return { value };
  if (readings?.dmy || readings?.mdy) {
    const firstPart = dateOrder === 'mdy' ? 'month' : 'day';
    return { error: `is not a date with the ${firstPart} first, which is how this file is read.` };
  }
  if (DECIMAL_POINT_NUMBER.test(text)) {
    return { error: 'is a number, not a date. Write it like 17 Jan 2027.' };
  }
  return { error: 'is not a date. Write it like 17 Jan 2027.' };
}

export function parseNumber(text: string, hasDecimalPoint: boolean): ParseResult<number> {
  const digits = text.replace(/[\s'\p{Sc}]/gu, '');
  const pointValue = DECIMAL_POINT_NUMBER.test(digits) ? Number(digits.replaceAll(',', '')) : null;
  const commaValue = DECIMAL_COMMA_NUMBER.test(digits)
    ? Number(digits.replaceAll('.', '').replace(',', '.'))
    : null;
  const value = pointValue ?? commaValue;
  if (value === null) return { error: 'is not a number.' };
  if (hasDecimalPoint || commaValue === null || commaValue === value) return { value };
  return { error: `could be ${value} or ${commaValue}. Save the file as .xlsx to settle it.` };
}

export function isYes(text: string): boolean {
  return /^(?:yes|y|true|1|✓|✔)$/i.test(text);
}

export function isNo(text: string): boolean {
  return /^(?:no|n|false|0)$/i.test(text);
}

function parseYesNo(text: string): ParseResult<boolean> {
  if (isYes(text)) return { value: true };
  if (isNo(text)) return { value: false };
  return { error: 'is neither Yes nor No.' };
}

export function findOption({ options }: CustomField, text: string): string | undefined {
  return options.find((option) => nameKey(option) === nameKey(text));
}

export function createCustomValueParser(
  field: CustomField,
  { dateOrder, hasDecimalPoint }: { dateOrder: DateOrder | null; hasDecimalPoint: boolean },
): CellParser<CustomValue> {
  const schema = valueSchemaFor(field);
  const parsers: Record<CustomField['kind'], CellParser<CustomValue>> = {
    text: (text) => validateValue(schema, text),
    choice: (text) => validateValue(schema, findOption(field, text) ?? text),
    number: (text) => parseNumber(text, hasDecimalPoint),
    date: (text) => parseDate(text, dateOrder),
    'yes-no': parseYesNo,
  };
  return parsers[field.kind];
}
