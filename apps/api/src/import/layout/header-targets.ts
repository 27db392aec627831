import type { ColumnMapping, CustomField, QualificationType } from '@toeboard/contracts';
import { nameKey } from '@toeboard/shared';
import { extractTypeName, getTypeKey, splitWords } from './header-words';

/** The type of an expiry column whose header names none. */
const DEFAULT_TYPE_NAME = 'Certificate';

function getOnlyItem<Item>(items: readonly Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

export function findCustomField(
  header: string,
  customFields: readonly CustomField[],
): CustomField | undefined {
  const headerKey = splitWords(header).join('');
  return (
    customFields.find(({ label }) => nameKey(label) === nameKey(header)) ??
    customFields.find(({ label }) => splitWords(label).join('') === headerKey)
  );
}

/** Returns the type that `header` names in full. */
export function findNamedType(
  header: string,
  types: readonly QualificationType[],
): QualificationType | undefined {
  const typeName = extractTypeName(header);
  const typeKey = getTypeKey(typeName);
  return (
    types.find(({ name }) => nameKey(name) === nameKey(header)) ??
    types.find(({ name }) => nameKey(name) === nameKey(typeName)) ??
    getOnlyItem(types.filter(({ name }) => typeKey !== '' && getTypeKey(name) === typeKey))
  );
}

/** `GL` for `General liability`, or `Workers comp` for `Workers' compensation`. */
function isAbbreviation(shortName: string, fullName: string): boolean {
  const shortWords = splitWords(shortName);
  const fullWords = splitWords(fullName);
  const initials = fullWords.map((word) => word.charAt(0)).join('');
  if (initials.length > 1 && getTypeKey(shortName) === initials) return true;
  return (
    shortWords.length === fullWords.length &&
    shortWords.every((word, index) => /^\p{L}{3}/u.test(word) && fullWords[index]?.startsWith(word))
  );
}

/** Returns the existing or new type of the record column that has `header`. */
export function guessType(
  header: string,
  types: readonly QualificationType[],
): Pick<ColumnMapping, 'typeId' | 'typeName'> {
  const typeName = extractTypeName(header);
  const candidates = typeName
    ? types.filter(({ name }) => isAbbreviation(typeName, name))
    : types.filter(({ required }) => required);
  const type =
    findNamedType(header, types) ??
    findNamedType(typeName || DEFAULT_TYPE_NAME, types) ??
    getOnlyItem(candidates);
  return type ? { typeId: type.id } : { typeName: typeName || DEFAULT_TYPE_NAME };
}
