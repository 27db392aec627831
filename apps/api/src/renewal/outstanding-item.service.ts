import { Injectable } from '@nestjs/common';
import type { OutstandingItems } from '@toeboard/contracts';
import { compareItems, getItemKey } from '@toeboard/shared';
import { and, eq } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchSubcontractorsWithVisibleItems } from '../access/renewal.access';
import { matchOwnSubcontractors } from '../access/subcontractor.access';
import { Database } from '../database/database';
import { requireVisibleRow } from '../database/rows';
import { subcontractors } from '../database/schema';
import { loadRenewalTargets, type RenewalTarget } from './renewal-items';

/** Lists each of a company's items once, since one record counts on all of its portals. */
function mergeTargetItems(targets: readonly RenewalTarget[]): OutstandingItems {
  const entries = targets.flatMap(({ subcontractorId, companyId, items }) =>
    items.map(
      (item) => [`${companyId}:${getItemKey(item)}`, { ...item, subcontractorId }] as const,
    ),
  );
  return { items: [...new Map(entries).values()].sort(compareItems) };
}

@Injectable()
export class OutstandingItemService {
  constructor(private readonly database: Database) {}

  async listSubcontractorItems(grant: Grant, subcontractorId: string): Promise<OutstandingItems> {
    const targets = await loadRenewalTargets(
      this.database.orm,
      grant,
      and(eq(subcontractors.id, subcontractorId), matchSubcontractorsWithVisibleItems(grant)),
    );
    return mergeTargetItems([requireVisibleRow(targets)]);
  }

  /** Lists what the user's company owes on the active portals where the user is its contact. */
  async listOwnItems(grant: Grant): Promise<OutstandingItems> {
    const isOwn = matchOwnSubcontractors(grant.restrictToActivePortals());
    return mergeTargetItems(await loadRenewalTargets(this.database.orm, grant, isOwn));
  }
}
