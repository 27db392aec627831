import { LIMITS, type ImportField } from '@toeboard/contracts';
import { searchKey } from '@toeboard/shared';

export const MAX_HEADER_LENGTH = 150;
const FORMAT_HINT = /\(?\b(?:dd|mm|yyyy)[./-](?:dd|mm+)[./-](?:dd|yy+)\b\)?/i;
/** The position before the known words that end a run-together header, such as `licenseexpirationdate`. */
const RUN_TOGETHER_BOUNDARY =
  /(?<=\p{L}{2})(?=(?:expiration|expiry|expires|effective|issued?|(?<!up|man|candi)date|number|status|name|type)+(?!\p{L}))/giu;
const CAMEL_CASE_BOUNDARY = /(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu})(?=\p{Lu}\p{Ll})/gu;

const COMPANY =
  '(?:company|companies|business|(?:sub ?)?contractors?|sub|vendor|supplier|firm|organi[sz]ation|employer|licensee|(?:named )?insured|entity|firma|empresa|entreprise|societe)';
const WORKER = '(?:worker|employee|operative|person|staff|trainee)';
const CREDENTIAL =
  '(?:cert|certificate|certification|qualification|document|policy|credential|coverage|cover)';
const NAMED_CREDENTIAL = '(?:lic|licen[cs]e|insurance|permit|training|course|card|ticket)';
const EXPIRY = '(?:exp|expiry|expires?|expiration|expiring|renewal|validity)';
const END = '(?:to|until|till|thru|through|ends?|due)';
const ISSUE = '(?:issued?|effective|eff|inception|obtained|completed|from|starts?)';
const NUMBER = '(?:no|nr|num|number|#|ref|reference|id)';
const STANDING = '(?:status|standing|state)';

function buildPattern(source: string): RegExp {
  return new RegExp(`^(?:${source})$`);
}

/** Matched against a header's lower-case words. The first match wins. */
const FIELD_PATTERNS: [ImportField, RegExp][] = [
  ['companyName', buildPattern(`(?:${COMPANY} ){1,2}(?:legal )?name|name of ${COMPANY}`)],
  ['companyName', buildPattern(`${COMPANY}(?: ${COMPANY})?|(?:legal|trading) name`)],
  ['companyName', buildPattern('(?:full )?name')],
  ['workerName', buildPattern(`${WORKER}(?: (?:full |first )?name)?|name of ${WORKER}`)],
  ['workerLastName', buildPattern(`(?:${WORKER} )?(?:surname|(?:sur|last|family) name)`)],
  ['workerTrade', buildPattern(`${WORKER} trade|occupation`)],
  [
    'trade',
    buildPattern(
      '(?:primary |main |company )?(?:trades?|discipline|special(?:i)?ty)|(?:trade|work) (?:codes?|type|category)|(?:type|scope) of work',
    ),
  ],
  ['contactEmail', buildPattern(`(?:(?:contact|${COMPANY}) )?e ?mail(?: ?address)?`)],
  ['contactEmail', /\be ?mail\b/],
  ['phone', buildPattern(`(?:(?:contact|${COMPANY}) )?(?:tele)?phone(?: ${NUMBER})?`)],
  ['phone', buildPattern(`.*\\b(?:(?:tele)?phone|tel|telefon|mobile|cell)(?: ${NUMBER}| \\d)?`)],
  ['phone', buildPattern(`contact ${NUMBER}`)],
  [
    'typeName',
    buildPattern(
      `(?:${CREDENTIAL}|${NAMED_CREDENTIAL}) (?:type|name)|type of (?:${CREDENTIAL}|${NAMED_CREDENTIAL})`,
    ),
  ],
  ['typeName', buildPattern('certificat(?:e|ion)|qualification|document|training|course|type')],
  ['standing', buildPattern(`(?:.* )?${STANDING}`)],
  ['number', buildPattern(`(?:.* )?${NUMBER}`)],
  ['expiresOn', new RegExp(`\\b${EXPIRY}\\b|\\b${END}(?: date| on)?$`)],
  ['issuedOn', new RegExp(`\\b${ISSUE}(?: date| dte| dt| on)?$|^(?:date )?issued?\\b`)],
];

/** Words that describe a column's role, and so are not part of a type's name. */
const ROLE_WORD = `(?:${EXPIRY}|${END}|${ISSUE}|${NUMBER}|${STANDING}|date|dte|dt|valid|of|on)`;
const TRAILING_ROLE_WORDS = new RegExp(`(?:(?:^|[\\s(:,.–-]+)${ROLE_WORD})+[\\s):.*]*$`, 'i');
const LEADING_ROLE_WORDS = new RegExp(`^(?:${EXPIRY}|issued?)(?: date| of| for)*[\\s:–-]+`, 'i');
const CREDENTIAL_WORD = buildPattern(CREDENTIAL);
const EXPIRY_OR_CREDENTIAL_WORD = new RegExp(
  `\\b${EXPIRY}\\b|\\b(?:${CREDENTIAL}|${NAMED_CREDENTIAL})$`,
);
const ROW_STANDING_HEADER = buildPattern(
  `(?:(?:${COMPANY}|${WORKER}|${CREDENTIAL}|${NAMED_CREDENTIAL}|approval|overall|current|registration) )*${STANDING}`,
);

/** Puts spaces between the words of snake_case, camelCase and run-together headers. */
function separateWords(header: string): string {
  const text = header.slice(0, MAX_HEADER_LENGTH).replace(FORMAT_HINT, '').trim();
  const spaced = text.includes(' ')
    ? text
    : text.replace(CAMEL_CASE_BOUNDARY, ' ').replace(RUN_TOGETHER_BOUNDARY, ' ');
  return spaced
    .replace('#', ' #')
    .replace(/[\s_]+/g, ' ')
    .trim();
}

/** Returns the lower-case words of `header`, without accents or punctuation. */
export function splitWords(header: string): string[] {
  return searchKey(separateWords(header)).match(/[\p{L}\p{N}]+|#/gu) ?? [];
}

/** Returns the field that `header` names. Among headers of one field, the lowest `rank` is the best. */
export function classifyHeader(header: string): { field: ImportField | null; rank: number } {
  const words = splitWords(header).join(' ');
  const rank = FIELD_PATTERNS.findIndex(([, pattern]) => pattern.test(words));
  return { field: FIELD_PATTERNS[rank]?.[0] ?? null, rank };
}

/** Equal for names that differ only in spelling or generic words, such as `GL` and `gl policy`. */
export function getTypeKey(name: string): string {
  return splitWords(name)
    .filter((word) => !CREDENTIAL_WORD.test(word))
    .join('')
    .replace('license', 'licence');
}

/** Returns the type that a record's `header` names: `GL` for `GL From`, and '' for `Expiry date`. */
export function extractTypeName(header: string): string {
  const name = separateWords(header)
    .replace(TRAILING_ROLE_WORDS, '')
    .replace(LEADING_ROLE_WORDS, '')
    .replace(/^\((.*)\)$/, '$1')
    .slice(0, LIMITS.titleLength)
    .trim();
  return getTypeKey(name) ? name.charAt(0).toUpperCase() + name.slice(1) : '';
}

/** Whether `header` can name the standing of a whole row: `Vendor status`, but not `Payment status`. */
export function isRowStandingHeader(header: string): boolean {
  return ROW_STANDING_HEADER.test(splitWords(header).join(' '));
}

/** Whether a header's `words` say expiry, or end with a kind of certificate: `Audit certificate`. */
export function hasExpiryOrCredentialWord(words: string): boolean {
  return EXPIRY_OR_CREDENTIAL_WORD.test(words);
}

/** Whether `typeName` is a single word for a kind of certificate, such as `Licence`. */
export function isCredentialKind(typeName: string): boolean {
  return buildPattern(NAMED_CREDENTIAL).test(getTypeKey(typeName));
}
