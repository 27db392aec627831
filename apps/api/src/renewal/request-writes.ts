import type { RenewalRequest } from '@toeboard/contracts';
import {
  formatItemLabel,
  getItemKey,
  LINK_LIFETIME_DAYS,
  needsSubmission,
  STAFF,
  type ItemHistory,
} from '@toeboard/shared';
import { millisecondsInDay } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import type { Change } from '../change/change';
import { publishToPortal } from '../change/publish';
import { buildBulkInsert } from '../database/bulk-insert';
import { renewalRequests } from '../database/schema';
import { defineJob } from '../jobs/job';
import type { DatedActor } from '../qualification/state-change.service';
import type { RenewalTarget } from './renewal-items';

type MailPayload = { requestId: string };

export const SEND_REQUEST_JOB = defineJob<MailPayload>('renewal:send-request');
// A large run must not delay any other e-mail, and lower `priority` values run first.
export const SEND_REMINDER_JOB = defineJob<MailPayload>('renewal:send-reminder', { priority: 20 });

export interface NewRequest {
  target: RenewalTarget;
  email: string;
  rejectionText?: string;
  /** By item key. An item without an entry starts a new chasing period. */
  histories?: ReadonlyMap<string, ItemHistory>;
}

export async function publishRenewalChange(change: Change, portalId: string): Promise<void> {
  await publishToPortal(change, { portalId, roles: STAFF }, 'renewal');
}

/** Stores and audits requests, and enqueues their e-mails. Returns their ids. It checks no access. */
export async function insertRequests(
  change: Change,
  actor: DatedActor,
  kind: RenewalRequest['kind'],
  inputs: readonly NewRequest[],
): Promise<string[]> {
  if (inputs.length === 0) return [];
  const lifetimeMs = LINK_LIFETIME_DAYS * millisecondsInDay;
  const expiresAt = new Date(change.now.getTime() + lifetimeMs).toISOString();

  const rows = inputs.map(({ target, email, rejectionText, histories }) => {
    const id = randomUUID();
    const items = target.items.filter(needsSubmission).map((item) => {
      const key = getItemKey(item);
      const firstRequestedOn = histories?.get(key)?.firstRequestedOn ?? actor.today;
      return { key, label: formatItemLabel(item), firstRequestedOn };
    });
    change.recordAuditAs(actor, {
      resource: 'renewal',
      resourceId: id,
      portalId: target.portalId,
      label: target.companyName,
      after: { kind, email, itemCount: items.length },
    });
    return {
      id,
      subcontractorId: target.subcontractorId,
      kind,
      email,
      items,
      rejectionText,
      requestedBy: actor.userId,
      requestedOn: actor.today,
      createdAt: change.timestamp,
      expiresAt,
    };
  });
  await change.tx.execute(buildBulkInsert(renewalRequests, rows));
  await change.enqueueJobs(
    kind === 'automatic' ? SEND_REMINDER_JOB : SEND_REQUEST_JOB,
    rows.map(({ id }) => ({ requestId: id })),
  );
  for (const portalId of new Set(inputs.map(({ target }) => target.portalId)))
    await publishRenewalChange(change, portalId);
  return rows.map(({ id }) => id);
}
