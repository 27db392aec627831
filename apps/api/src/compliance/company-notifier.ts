import { Injectable } from '@nestjs/common';
import type { PortalRole } from '@toeboard/contracts';
import { eq } from 'drizzle-orm';
import { findCompanyViewers, type CompanyViewers } from '../access/company-viewers';
import type { Actor, Change } from '../change/change';
import { notifications as notificationTable, subcontractors } from '../database/schema';
import { matchAll, matchExisting } from '../database/sql';
import { NotificationService, type NotificationInput } from '../notification/notification.service';

export const MANAGERS_AND_CONTACTS: readonly PortalRole[] = ['manager', 'subcontractor'];

export interface CompanyNotification extends Pick<
  NotificationInput,
  'kind' | 'text' | 'focus' | 'deduplicationKey'
> {
  companyId: string;
  /** Restricts the recipients to these users. */
  userIds?: readonly string[];
}

/** Groups `allViewers` by company, and keeps each user only in the first of its portals. */
function groupDistinctViewers(allViewers: CompanyViewers[]): Map<string, CompanyViewers[]> {
  const groups = new Map<string, CompanyViewers[]>();
  for (const viewers of allViewers) {
    const group = groups.get(viewers.companyId) ?? [];
    const userIds = viewers.userIds.filter(
      (id) => !group.some((previous) => previous.userIds.includes(id)),
    );
    groups.set(viewers.companyId, [...group, { ...viewers, userIds }]);
  }
  return groups;
}

@Injectable()
export class CompanyNotifier {
  constructor(private readonly notifications: NotificationService) {}

  /** Notifies the users with `roles` on any of a company's portals: once each, on a portal of theirs. */
  async notifyViewers(
    change: Change,
    actor: Actor,
    roles: readonly PortalRole[],
    notifications: readonly CompanyNotification[],
  ): Promise<void> {
    if (notifications.length === 0) return;
    const companyIds = [...new Set(notifications.map(({ companyId }) => companyId))];
    const viewersByCompany = groupDistinctViewers(
      await findCompanyViewers(change.tx, companyIds, roles),
    );

    const inputs = notifications.flatMap(
      ({ companyId, userIds, kind, text, focus, deduplicationKey }) =>
        (viewersByCompany.get(companyId) ?? []).map((viewers): NotificationInput => ({
          kind,
          text,
          focus,
          deduplicationKey,
          portalId: viewers.portalId,
          targetType: 'subcontractor',
          targetId: viewers.subcontractorId,
          userIds: viewers.userIds.filter((id) => !userIds || userIds.includes(id)),
        })),
    );
    await this.notifications.createNotifications(change, actor, inputs);
  }

  /** Marks a notification about `companyId` as read for all its recipients. */
  markAsRead(change: Change, companyId: string, deduplicationKey: string): Promise<void> {
    const isAboutCompany = matchExisting(
      subcontractors,
      eq(subcontractors.id, notificationTable.targetId),
      eq(subcontractors.companyId, companyId),
    );
    return this.notifications.markAsRead(
      change,
      matchAll(isAboutCompany, eq(notificationTable.deduplicationKey, deduplicationKey)),
    );
  }
}
