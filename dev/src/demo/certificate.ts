import { buildPdf } from '@toeboard/api/testing';
import type { CalendarDate } from '@toeboard/contracts';
import { formatDate } from '@toeboard/shared';

interface CertificateFields {
  typeName: string;
  holderName: string;
  issuedOn: CalendarDate;
  expiresOn: CalendarDate;
  number?: string;
  issuer?: string;
}

export function buildCertificatePdf(fields: CertificateFields): Promise<Buffer> {
  const lines = [
    fields.typeName,
    `Issued to ${fields.holderName}`,
    fields.number && `Number ${fields.number}`,
    `Valid from ${formatDate(fields.issuedOn)} through ${formatDate(fields.expiresOn)}`,
    fields.issuer,
  ];
  return buildPdf(lines.filter(Boolean).join('\n'));
}
