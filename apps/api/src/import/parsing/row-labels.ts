import { searchKey } from '@toeboard/shared';

// What registers have in the company column of a row that is not a company.

const LEGAL_FORM =
  /\b(?:ltd|limited|llc|llp|inc|corp|corporation|co|plc|pty|pte|gmbh|bhd|sarl|bv|group|sons?|bros)\b/i;
const DITTO = /^(?:ditto|same|(?:same )?as above)$/i;

const COUNTED_NOUN =
  '(?:rows|records|companies|vendors|suppliers|(?:sub-?)?contractors|workers|employees|active|valid|(?:non-)?compliant|expired|expiring|missing|overdue)';
const TOTAL_LABELS = [
  `(?:(?:grand |sub[ -]?)?totals?|count|average|%)(?: number)?(?: of)?(?: ${COUNTED_NOUN})*[\\s:=(\\d,)]*`,
  `(?:number|no\\.?) of(?: ${COUNTED_NOUN})+[\\s:=\\d,]*`,
  `[\\d,]+ (?:found|${COUNTED_NOUN})`,
  '.* sub[ -]?total',
];
const NOTE_LABELS = [
  'page \\d+(?: of \\d+)?',
  'end of (?:report|list|register)',
  '(?:generated|printed|exported|prepared|compiled|checked|reviewed|approved|signed|updated) (?:on|by|at|from)\\b.*',
  'last (?:updated|reviewed|checked)\\b.*',
  '(?:notes?|nb|n\\.b\\.|source|key|legend|date|signed|signature|updated|version):.*',
];
const TOTAL_OR_NOTE = new RegExp(`^(?:${[...TOTAL_LABELS, ...NOTE_LABELS].join('|')})$`, 'i');

/** `Roofing:`, `--- Roofing ---`, `* See the site office`. */
const HEADING_PUNCTUATION = /:$|^[*†[]|^[-–—=_~>#]{2}/;
const NUMBERED_SECTION = /^(?:section|phase|stage|zone|tier|category|division|package) \w{1,2}\b/i;
const HEADING_WORDS = new Set(
  `access brickwork carpentry civil civils cladding cleaning concrete cranes decorating demolition
  drainage drywall earthworks electrical electricians excavation fencing finishes fire flooring
  formwork framing glazing groundworks haulage hire hvac insulation joinery labor labour
  landscaping lifting masonry mechanical painters painting paving piling plant plastering plumbers
  plumbing protection roofers roofing scaffolders scaffolding security steel steelwork structural
  tiling waterproofing welding
  active approved archive archived current do expired former inactive leavers left longer new no not
  off old on other others past pending previous removed site suspended use used
  and companies consultants contractors employees list staff subcontractors subs suppliers trades
  vendors workers works`.split(/\s+/),
);

const INACTIVE_HEADING =
  /\b(?:archived?|former|inactive|leavers|left|no longer|not (?:approved|used?)|old|past|pending|previous|removed|suspended)\b/i;

/** Whether `name` has a word such as `Ltd`, which settles that it is a company's. */
export function hasLegalForm(name: string): boolean {
  return LEGAL_FORM.test(name);
}

/** Whether `text` has no letter or digit, or only refers to the row above. */
export function isNamePlaceholder(text: string): boolean {
  return !/[\p{L}\p{N}]/u.test(text) || DITTO.test(text);
}

export function isTotalOrNote(text: string): boolean {
  return TOTAL_OR_NOTE.test(text);
}

/** Whether `text` reads like a heading. A company can have such a name, so the rest of its row decides. */
export function isHeadingText(text: string): boolean {
  if (HEADING_PUNCTUATION.test(text) || NUMBERED_SECTION.test(text)) return true;
  const words = searchKey(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.every((word) => HEADING_WORDS.has(word));
}

/** Whether a section's `heading` says that its companies are not current: `Former subcontractors`. */
export function isInactiveHeading(heading: string): boolean {
  return INACTIVE_HEADING.test(heading);
}
