import { Injectable } from '@nestjs/common';
import type { CalendarDate } from '@toeboard/contracts';
import { MANAGERS, STAFF } from '@toeboard/shared';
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
import type { QualificationRow } from '../database/schema';

/** An actor with the organization's current date. `Grant` satisfies it. */
export type DatedActor = Actor & { today: CalendarDate };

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
    deduplicationKey: `qualification:${id}:${state}`,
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
  /** Runs inside the change, after the other effects. */
  readonly onStateChange = new Hook<[change: Change, record: QualificationRow]>();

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
    if (state === 'approved') await this.warnings.raiseWarnings(change, orgId, actor.today, id);
    await this.notifyUsers(change, actor, record, label);
    await publishQualification(change, record);
    await this.onStateChange.runHandlers(change, record);
  }

  private async notifyUsers(
    change: Change,
    actor: Actor,
    record: QualificationRow,
    label: string,
  ): Promise<void> {
    const notification = buildNotification(record, label);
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
