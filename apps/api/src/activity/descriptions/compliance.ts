import type { Qualification, QualificationType, Subcontractor, Waiver } from '@toeboard/contracts';
import { counted, formatDate, joinDetails } from '@toeboard/shared';
import type { CompanyFields } from '../../subcontractor/company-writes';
import {
  describeEdit,
  formatValueChanges,
  hasChanged,
  type AuditedChange,
  type Description,
} from './description';

type ImportCounts = Record<
  'created' | 'updated' | 'workersCreated' | 'recordsCreated' | 'recordsRevoked',
  number
>;

const RENEWAL_MAIL_ACTIONS = {
  manual: 'requested a renewal from',
  automatic: 'sent a renewal reminder to',
  rejection: 'e-mailed a rejection to',
};

/** An entry records either a mail or the portal's `isChasingEnabled` setting. */
interface RenewalAuditFields {
  kind: keyof typeof RENEWAL_MAIL_ACTIONS;
  email: string;
  itemCount: number;
  isChasingEnabled: boolean;
}

export function describeTrade({
  label,
  before,
  after,
}: AuditedChange<{ name: string }>): Description {
  if (!before) return { text: `added the trade ${label}` };
  if (!after) return { text: `deleted the trade ${label}` };
  return { text: `renamed the trade ${before.name} to ${after.name}` };
}

export function describeQualificationType(change: AuditedChange<QualificationType>): Description {
  const { label, before, after } = change;
  const necessity = after?.required ? 'required' : 'optional';
  if (!before) return { text: `added the ${necessity} qualification ${label}` };
  if (!after) return { text: `deleted the qualification type ${label}` };
  return {
    ...describeEdit(change, `the qualification type ${label}`, {
      name: 'name',
      required: 'requirement',
      warnDays: 'warning period',
      expires: 'expiry rule',
      heldBy: 'holder',
      tradeIds: 'trades',
      portalIds: 'portals',
    }),
    detail: joinDetails([
      formatValueChanges(change, ['name']),
      hasChanged(change, 'required') && `Now ${necessity}`,
      hasChanged(change, 'warnDays') && `${before.warnDays} → ${after.warnDays} days`,
    ]),
  };
}

export function describeCompany(change: AuditedChange<CompanyFields>): Description {
  const { label, before, after } = change;
  if (!before) return { text: `created the company ${label}`, detail: after?.trade };
  if (!after) return { text: `deleted the company ${label}` };
  const fieldLabels = { name: 'name', trade: 'trade', contactEmail: 'e-mail', phone: 'phone' };
  return {
    ...describeEdit(change, label, fieldLabels),
    detail: formatValueChanges(change, ['name', 'trade', 'contactEmail', 'phone']),
  };
}

export function describeWorker(
  change: AuditedChange<Record<'name' | 'trade' | 'photoKey' | 'cardId', string | null>>,
): Description {
  const subject = `the worker ${change.label}`;
  if (!change.before) return { text: `added ${subject}`, detail: change.after?.trade };
  if (!change.after) return { text: `removed ${subject}` };
  if (hasChanged(change, 'cardId')) {
    const action = change.after.cardId ? 'issued a new card to' : 'withdrew the card of';
    return { text: `${action} ${subject}` };
  }
  return {
    ...describeEdit(change, subject, { name: 'name', trade: 'trade', photoKey: 'photo' }),
    detail: formatValueChanges(change, ['name', 'trade']),
  };
}

export function describeSubcontractor(change: AuditedChange<Subcontractor>): Description {
  const { label, before, after } = change;
  if (!before) return { text: `added ${label} to the portal` };
  if (!after) return { text: `removed ${label} from the portal` };
  if (!hasChanged(change, 'suspension')) {
    return describeEdit(change, label, { customValues: 'details' });
  }
  if (!after.suspension) return { text: `lifted the suspension of ${label}` };
  return { text: `suspended ${label}`, detail: after.suspension.reason };
}

export function describeWaiver({ label, after }: AuditedChange<Waiver>): Description {
  if (!after?.until) return { text: `ended the waiver of ${label}` };
  return { text: `waived ${label} until ${formatDate(after.until)}`, detail: after.reason };
}

function formatRecord({ number, issuedOn, expiresOn }: Partial<Qualification>): string {
  return joinDetails([
    issuedOn && `Issued ${formatDate(issuedOn)}`,
    expiresOn ? `Expires ${formatDate(expiresOn)}` : 'No expiry',
    number,
  ]);
}

export function describeQualification(change: AuditedChange<Qualification>): Description {
  const { label, before, after } = change;
  if (!after) return { text: `deleted ${label}` };
  const current = formatRecord(after);
  if (!before) {
    // An import can add a record that is already rejected or revoked.
    const verb = after.state === 'pending' ? 'submitted' : `added and ${after.state}`;
    return { text: `${verb} ${label}`, detail: joinDetails([current, after.reason]) };
  }
  const previous = formatRecord(before);
  const values = previous === current ? current : `${current} (was: ${previous})`;
  if (!hasChanged(change, 'state')) return { text: `corrected ${label}`, detail: values };
  // Each state that a record can move to is a verb: approved, rejected or revoked.
  return { text: `${after.state} ${label}`, detail: after.reason ?? values };
}

export function describeImport({ label, after }: AuditedChange<ImportCounts>): Description {
  const { created, updated, workersCreated, recordsCreated, recordsRevoked } = after ?? {};
  const detail = joinDetails([
    created && `${counted(created, 'company', 'companies')} added`,
    updated && `${counted(updated, 'company', 'companies')} changed`,
    workersCreated && `${counted(workersCreated, 'worker')} added`,
    recordsCreated && `${counted(recordsCreated, 'record')} added`,
    recordsRevoked && `${counted(recordsRevoked, 'record')} revoked`,
  ]);
  return { text: `imported ${label}`, detail: detail || 'Nothing changed' };
}

export function describeRenewal({ label, after }: AuditedChange<RenewalAuditFields>): Description {
  if (!after) return { text: `revoked the renewal links of ${label}` };
  const { kind, email, itemCount, isChasingEnabled } = after;
  if (!kind)
    return { text: `turned automatic chasing ${isChasingEnabled ? 'on' : 'off'} for ${label}` };
  return {
    text: `${RENEWAL_MAIL_ACTIONS[kind]} ${label}`,
    detail: joinDetails([email, itemCount && counted(itemCount, 'item')]),
  };
}
