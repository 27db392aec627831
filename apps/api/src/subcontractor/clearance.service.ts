import { Injectable } from '@nestjs/common';
import {
  buildWaiverSchema,
  type CreateWaiver,
  type ReasonInput,
  type Subcontractor,
  type Suspension,
  type Waiver,
} from '@toeboard/contracts';
import { formatRecordLabel } from '@toeboard/shared';
import { eq } from 'drizzle-orm';
import { findViewerIds } from '../access/recipients';
import { matchVisibleSubcontractors } from '../access/subcontractor.access';
import type { UserChange } from '../change/change';
import { InvalidFieldError } from '../common/errors';
import { MANAGERS_AND_CONTACTS } from '../compliance/company-notifier';
import { recalculateCompliance } from '../compliance/recalculation';
import { subcontractors } from '../database/schema';
import { NotificationService } from '../notification/notification.service';
import { getQualificationType } from '../qualification-type/qualification-type-queries';
import { getSubcontractor, lockSubcontractor } from './subcontractor-queries';
import { updateSubcontractors } from './subcontractor-writes';

/** Waivers and suspension. They apply to one portal, and change `cleared` but never `complianceStatus`. */
@Injectable()
export class ClearanceService {
  constructor(private readonly notifications: NotificationService) {}

  /** Replaces any earlier waiver of the same type. */
  createWaiver(change: UserChange, id: string, input: CreateWaiver): Promise<Subcontractor> {
    const waiver = {
      ...buildWaiverSchema(change.grant.today).parse(input),
      since: change.timestamp,
    };
    return this.setWaiver(change, id, input.typeId, waiver);
  }

  deleteWaiver(change: UserChange, id: string, typeId: string): Promise<Subcontractor> {
    return this.setWaiver(change, id, typeId, null);
  }

  createSuspension(
    change: UserChange,
    id: string,
    { reason }: ReasonInput,
  ): Promise<Subcontractor> {
    return this.setSuspension(change, id, { reason, since: change.timestamp });
  }

  deleteSuspension(change: UserChange, id: string): Promise<Subcontractor> {
    return this.setSuspension(change, id, null);
  }

  private async setWaiver(
    change: UserChange,
    id: string,
    typeId: string,
    after: Waiver | null,
  ): Promise<Subcontractor> {
    const { tx, grant } = change;
    const { portalId, company, requirements, waivers } = await lockSubcontractor(
      change,
      id,
      'subcontractor.manage',
    );
    const type = await getQualificationType(tx, grant.orgId, typeId);
    if (after && !requirements.some((requirement) => requirement.typeId === typeId)) {
      throw new InvalidFieldError('typeId', `${type.name} is not required of this company here.`);
    }
    const before = waivers.find((waiver) => waiver.typeId === typeId);
    if (!before && !after) return getSubcontractor(tx, grant, id);

    const otherWaivers = waivers.filter((waiver) => waiver !== before);
    await tx
      .update(subcontractors)
      .set({
        waivers: after ? [...otherWaivers, after] : otherWaivers,
        updatedAt: change.timestamp,
      })
      .where(eq(subcontractors.id, id));
    const label = formatRecordLabel({ typeName: type.name, companyName: company.name });
    change.recordAudit({ resource: 'waiver', resourceId: id, portalId, label, before, after });
    await recalculateCompliance(change, grant.orgId, [company.id]);
    return getSubcontractor(tx, grant, id);
  }

  private async setSuspension(
    change: UserChange,
    id: string,
    suspension: Suspension | null,
  ): Promise<Subcontractor> {
    const { tx, grant } = change;
    const before = await lockSubcontractor(change, id, 'subcontractor.manage');
    if (suspension?.reason === before.suspension?.reason) return getSubcontractor(tx, grant, id);
    const { portalId, company } = before;
    await updateSubcontractors(change, grant, [{ before, patch: { suspension } }]);
    await recalculateCompliance(change, grant.orgId, [company.id]);

    const userIds = await findViewerIds(tx, portalId, {
      row: { table: subcontractors, id, rule: matchVisibleSubcontractors },
      roles: MANAGERS_AND_CONTACTS,
    });
    const text = suspension
      ? `${grant.displayName} suspended ${company.name}: ${suspension.reason}`
      : `${grant.displayName} lifted the suspension of ${company.name}.`;
    await this.notifications.createNotifications(change, grant, [
      { userIds, portalId, kind: 'status', targetType: 'subcontractor', targetId: id, text },
    ]);
    return getSubcontractor(tx, grant, id);
  }
}
