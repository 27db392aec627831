import { joinDetails } from '@toeboard/shared';
import { isDeepStrictEqual } from 'node:util';

const LIST_FORMAT = new Intl.ListFormat('en-GB');

/** An audit entry. An update may record only the fields that it changed. */
export interface AuditedChange<Fields = object> {
  label: string;
  before: Partial<Fields> | null;
  after: Partial<Fields> | null;
  /** Whether the resource is the user who made the change. */
  isAboutActor: boolean;
}

export interface Description {
  /** A sentence without its subject or its full stop. */
  text: string;
  detail?: string | null;
}

export function hasChanged<Fields>(
  { before, after }: AuditedChange<Fields>,
  key: keyof Fields,
): boolean {
  return !isDeepStrictEqual(before?.[key], after?.[key]);
}

/** `changed the trade and phone of SUBJECT`, for those of `fieldLabels` that differ. */
export function describeEdit<Fields>(
  change: AuditedChange<Fields>,
  subject: string,
  fieldLabels: { [Key in keyof Fields]?: string },
): Description {
  const changedLabels = Object.entries<string | undefined>(fieldLabels).flatMap(([key, label]) =>
    label && hasChanged(change, key as keyof Fields) ? label : [],
  );
  if (changedLabels.length === 0) return { text: `updated ${subject}` };
  return { text: `changed the ${LIST_FORMAT.format(changedLabels)} of ${subject}` };
}

/** `Roofing → Cladding`, for each of `keys` that differs. */
export function formatValueChanges<Fields>(
  change: AuditedChange<Fields>,
  keys: readonly (keyof Fields)[],
): string {
  const { before, after } = change;
  return joinDetails(
    keys
      .filter((key) => hasChanged(change, key))
      .map((key) => `${before?.[key] || 'None'} → ${after?.[key] || 'None'}`),
  );
}

/** Returns a describer for a resource whose creation, update and deletion need no detail. */
export function createPlainDescriber(
  noun: string,
  creationVerb: string,
): (change: AuditedChange) => Description {
  return ({ label, before, after }) => {
    const verbOnExisting = after ? 'updated' : 'deleted';
    return { text: `${before ? verbOnExisting : creationVerb} ${noun} ${label}` };
  };
}
