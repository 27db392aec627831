import { Injectable } from '@nestjs/common';
import type { CalendarDate, QualificationState } from '@toeboard/contracts';
import { MANAGERS, STAFF } from '@toeboard/shared';
import { eq } from 'drizzle-orm';
import { findCompanyViewers } from '../access/company-viewers';
import { getReaderRoles } from '../access/qualification.access';
import type { Actor, Change } from '../change/change';
import { Hook } from '../common/hook';
import {
  CompanyNotifier,
  MANAGERS_AND_CONTACTS,
  type CompanyNotification,
} from '../compliance/company-notifier';
import { ExpiryWarningService } from '../compliance/expiry-warning.service';
import { recalculateCompliance } from '../compliance/recalculation';
import { qualifications, type QualificationRow } from '../database/schema';

/** An actor with the organization's current date. `Grant` satisfies it. */
export type DatedActor = Actor & { today: CalendarDate };

function buildDeduplicationKey(id: string, state: QualificationState): string {
  return `qualification:${id}:${state}`;
}

function buildNotification(
  { id, companyId, workerId, state, reason }: QualificationRow,
  label: string,
): CompanyNotification {
  const texts = {
    pending: `${label} is waiting for review.`,
    approved: `${label} was approved.`,
    rejected: `${label} was rejected: ${reason}`,
    revoked: `${label} was revoked: ${reason}`,
  };
  return {
    companyId,
    kind: 'status',
    text: texts[state],
    focus: { qualificationId: id, workerId: workerId ?? undefined },
    deduplicationKey: buildDeduplicationKey(id, state),
  };
}

/** Tells the open screens of the record's readers, on each of the company's portals. */
export async function publishQualification(
  change: Change,
  record: QualificationRow,
): Promise<void> {
  const allViewers = await findCompanyViewers(
    change.tx,
    [record.companyId],
    getReaderRoles(record),
  );
  for (const viewers of allViewers) change.publishChanged(viewers, 'qualification', record.id);
}

/** The effects of a record entering a state, whether it was just created or reviewed. */
@Injectable()
export class StateChangeService {
  /** Runs inside the change, after the other effects. `text` names the record and the reason. */
  readonly onRejected = new Hook<
    [change: Change, actor: DatedActor, record: QualificationRow, text: string]
  >();

  constructor(
    private readonly notifier: CompanyNotifier,
    private readonly warnings: ExpiryWarningService,
  ) {}

  async applyEffects(
    change: Change,
    actor: DatedActor,
    record: QualificationRow,
    label: string,
  ): Promise<void> {
    const { id, orgId, companyId, state } = record;
    if (state === 'approved' || state === 'revoked')
      await recalculateCompliance(change, orgId, [companyId]);
    if (state === 'approved')
      await this.warnings.raiseWarnings(change, orgId, actor.today, eq(qualifications.id, id));
    if (state !== 'pending') {
      await this.notifier.markAsRead(change, companyId, buildDeduplicationKey(id, 'pending'));
    }
    const notification = buildNotification(record, label);
    await this.notifyUsers(change, actor, record, notification);
    await publishQualification(change, record);
    if (state === 'rejected')
      await this.onRejected.runHandlers(change, actor, record, notification.text);
  }

  private async notifyUsers(
    change: Change,
    actor: Actor,
    record: QualificationRow,
    notification: CompanyNotification,
  ): Promise<void> {
    if (record.state === 'pending')
      return this.notifier.notifyViewers(change, actor, MANAGERS, [notification]);
    if (record.state === 'revoked') {
      return this.notifier.notifyViewers(change, actor, MANAGERS_AND_CONTACTS, [notification]);
    }
    // Nobody waits for the decision on a record that its own submitter approves.
    if (record.state === 'approved' && record.submittedBy === actor.userId) return;

    await this.notifier.notifyViewers(change, actor, ['subcontractor'], [notification]);
    if (record.submittedBy) {
      await this.notifier.notifyViewers(change, actor, STAFF, [
        { ...notification, userIds: [record.submittedBy] },
      ]);
    }
  }
}
