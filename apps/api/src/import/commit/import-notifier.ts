import { Injectable } from '@nestjs/common';
import type { ImportSummary } from '@toeboard/contracts';
import { counted, formatNumber, MANAGERS } from '@toeboard/shared';
import { findCompanyViewers } from '../../access/company-viewers';
import { findOrganizationUserIds, findViewerIds } from '../../access/recipients';
import type { Change, UserChange } from '../../change/change';
import type { ImportRow } from '../../database/schema';
import {
  NotificationService,
  type NotificationInput,
} from '../../notification/notification.service';
import type { CompanyPlan } from '../planning/company-plan';

const MAX_LISTED_CHANGES = 3;

/** A change that the managers of all the company's portals must hear of. */
export interface SharedChange {
  companyId: string;
  description: string;
}

interface PortalMessage {
  portalId: string;
  userIds: readonly string[];
  text: string;
}

function toNotification(message: PortalMessage): NotificationInput {
  return { ...message, kind: 'status', targetType: 'portal', targetId: message.portalId };
}

export function findSharedChanges(plans: readonly CompanyPlan[]): SharedChange[] {
  return plans.flatMap(({ stored, changedDetails, revocations }) => {
    if (!stored) return [];
    const { id: companyId, name } = stored.company;
    const descriptions = revocations.map(({ source }) => `revoked ${source.typeName} for ${name}`);
    if (changedDetails.contactEmail) descriptions.push(`changed the contact e-mail of ${name}`);
    return descriptions.map((description) => ({ companyId, description }));
  });
}

function formatSharedChanges(changes: readonly SharedChange[]): string {
  const phrases = changes.slice(0, MAX_LISTED_CHANGES).map(({ description }) => description);
  const omittedCount = changes.length - phrases.length;
  if (omittedCount > 0) phrases.push(`made ${counted(omittedCount, 'similar change')}`);
  return new Intl.ListFormat('en-GB').format(phrases);
}

function formatSummary({ created, updated, recordsCreated }: ImportSummary): string {
  return `${counted(created, 'new subcontractor')}, ${formatNumber(updated)} changed, ${counted(recordsCreated, 'new record')}`;
}

/** Builds one message for each portal that has a company of `changes`, about only its own companies. */
async function buildSharedMessages(
  { tx, grant }: UserChange,
  changes: readonly SharedChange[],
): Promise<PortalMessage[]> {
  const changedIds = changes.map(({ companyId }) => companyId);
  const groups = new Map<string, { userIds: string[]; companyIds: Set<string> }>();
  for (const { portalId, userIds, companyId } of await findCompanyViewers(
    tx,
    changedIds,
    MANAGERS,
  )) {
    const companyIds = groups.get(portalId)?.companyIds ?? new Set();
    groups.set(portalId, { userIds, companyIds: companyIds.add(companyId) });
  }
  return [...groups].map(([portalId, { userIds, companyIds }]) => {
    const portalChanges = changes.filter(({ companyId }) => companyIds.has(companyId));
    const text = `An import by ${grant.displayName} ${formatSharedChanges(portalChanges)}.`;
    return { portalId, userIds, text };
  });
}

@Injectable()
export class ImportNotifier {
  constructor(private readonly notifications: NotificationService) {}

  /** Updates open screens, and sends each affected portal's managers one summary. */
  async announceImport(
    change: UserChange,
    { id, portalId, fileName }: ImportRow,
    summary: ImportSummary,
    sharedChanges: readonly SharedChange[],
  ): Promise<void> {
    const { tx, grant } = change;
    const managerIds = await findViewerIds(tx, portalId, { roles: MANAGERS });
    change.publishChanged({ portalId, userIds: managerIds }, 'import', id);
    if (summary.created + summary.updated === 0) return;

    const organization = { userIds: await findOrganizationUserIds(tx, grant.orgId) };
    change.publishChanged(organization, 'subcontractor');
    change.publishChanged(organization, 'qualification');
    change.publishChanged(organization, 'worker');

    const sharedText = sharedChanges.length > 0 ? ` It ${formatSharedChanges(sharedChanges)}.` : '';
    const text = `${grant.displayName} imported ${fileName}: ${formatSummary(summary)}.${sharedText}`;
    const otherMessages = (await buildSharedMessages(change, sharedChanges)).map((message) => ({
      ...message,
      userIds: message.userIds.filter((userId) => !managerIds.includes(userId)),
    }));
    await this.notifications.createNotifications(
      change,
      grant,
      [{ portalId, userIds: managerIds, text }, ...otherMessages].map(toNotification),
    );
  }

  /** Tells the user who committed the import, who may have left its screen. */
  async announceFailure(
    change: Change,
    { orgId, portalId, fileName, committedBy }: ImportRow,
  ): Promise<void> {
    if (!committedBy) return;
    const userIds = await findViewerIds(change.tx, portalId, { userIds: [committedBy] });
    const text = `The import of ${fileName} failed, and nothing was saved.`;
    await this.notifications.createNotifications(change, { orgId, userId: null }, [
      toNotification({ portalId, userIds, text }),
    ]);
  }
}
