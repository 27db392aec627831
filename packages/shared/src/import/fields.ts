import type { ImportField } from '@toeboard/contracts';

/** The label of each field. Exports write these as headers, and the importer recognizes them. */
export const SHEET_HEADERS = {
  companyName: 'Company',
  trade: 'Trade',
  contactEmail: 'Contact e-mail',
  phone: 'Phone',
  workerName: 'Worker',
  workerLastName: 'Worker last name',
  workerTrade: 'Worker trade',
  typeName: 'Qualification type',
  number: 'Certificate number',
  issuedOn: 'Issue date',
  expiresOn: 'Expiry date',
  standing: 'Standing',
} as const satisfies Record<Exclude<ImportField, 'custom'>, string>;

const RECORD_FIELDS = ['expiresOn', 'issuedOn', 'number', 'standing'] as const;

/** A field of a qualification. A sheet may have one column of it per type. */
export type RecordField = (typeof RECORD_FIELDS)[number];

export function isRecordField(field: ImportField | null | undefined): field is RecordField {
  return RECORD_FIELDS.some((recordField) => recordField === field);
}
