import { Injectable } from '@nestjs/common';
import type {
  CreatePortal,
  Page,
  PageQuery,
  Portal,
  PortalQuery,
  UpdatePortal,
} from '@toeboard/contracts';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { Grant } from '../access/grant';
import { defineGrantQuery, type QueryContext } from '../access/grant-query';
import { matchVisiblePortals } from '../access/portal.access';
import { findViewerIds } from '../access/recipients';
import type { UserChange } from '../change/change';
import { Hook } from '../common/hook';
import { Database, type Executor } from '../database/database';
import { getPageValues, Keyset, mapPage, toItemPage, type PageValues } from '../database/keyset';
import { getSingleRow, pickChangedFields, requireVisibleRow } from '../database/rows';
import { portals, type PortalRow } from '../database/schema';
import { selectJson } from '../database/select-json';
import { selectPortalCounts } from '../subcontractor/subcontractor-counts';
import { selectOpenTaskCount } from '../task/task-counts';
import { assignFieldKeys } from './custom-fields';

const sortName = sql<string>`lower(${portals.name})`;
const PORTAL_ORDER = new Keyset({ sortName, id: portals.id });

const findPortals = defineGrantQuery(
  ({ executor, grant, placeholders }: QueryContext<PageValues>) => {
    const { createdAt: _, ...columns } = getTableColumns(portals);
    return executor
      .select({
        item: selectJson({
          ...columns,
          counts: selectPortalCounts(grant, selectOpenTaskCount(grant)),
        }),
        sortValues: PORTAL_ORDER.sortValues,
      })
      .from(portals)
      .where(and(matchVisiblePortals(grant), PORTAL_ORDER.matchAfterCursor(placeholders)))
      .orderBy(...PORTAL_ORDER.orderBy)
      .limit(placeholders.rowLimit);
  },
);

@Injectable()
export class PortalService {
  /** Runs inside the change that created or updated a portal. `before` is null on creation. */
  readonly onPortalSaved = new Hook<
    [change: UserChange, after: PortalRow, before: PortalRow | null]
  >();

  constructor(private readonly database: Database) {}

  listPortals(grant: Grant, { archived = false, ...query }: PortalQuery): Promise<Page<Portal>> {
    const requestedPortals = grant.portals.filter((portal) => portal.archived === archived);
    return this.queryPortals(
      this.database.orm,
      new Grant({ ...grant, portals: requestedPortals }),
      query,
    );
  }

  async getPortal(
    grant: Grant,
    portalId: string,
    executor: Executor = this.database.orm,
  ): Promise<Portal> {
    const page = await this.queryPortals(executor, grant.restrictToPortal(portalId), { limit: 1 });
    return requireVisibleRow(page.items);
  }

  async createPortal(change: UserChange, input: CreatePortal): Promise<Portal> {
    const customFields = assignFieldKeys(input.customFields ?? [], []);
    const portal = getSingleRow(
      await change.tx
        .insert(portals)
        .values({ ...input, customFields, orgId: change.grant.orgId, createdAt: change.timestamp })
        .returning(),
    );
    return this.completeSave(change, portal, null);
  }

  async updatePortal(change: UserChange, portalId: string, patch: UpdatePortal): Promise<Portal> {
    const { tx, grant } = change;
    grant.requirePortal(portalId);
    const before = getSingleRow(
      await tx.select().from(portals).where(eq(portals.id, portalId)).for('no key update'),
    );
    const customFields =
      patch.customFields && assignFieldKeys(patch.customFields, before.customFields);
    const changedFields = pickChangedFields(before, { ...patch, customFields });
    if (Object.keys(changedFields).length === 0) return this.getPortal(grant, portalId, tx);
    if (patch.archived !== false) grant.requireWritablePortal(portalId);

    const previousViewerIds = await findViewerIds(tx, portalId);
    const after = getSingleRow(
      await tx.update(portals).set(changedFields).where(eq(portals.id, portalId)).returning(),
    );
    if (changedFields.archived || changedFields.modules) {
      change.publishEvent({ userIds: previousViewerIds }, 'access:changed', {});
    }
    return this.completeSave(change, after, before);
  }

  private async completeSave(
    change: UserChange,
    after: PortalRow,
    before: PortalRow | null,
  ): Promise<Portal> {
    const { id: portalId, name, modules, archived } = after;
    change.recordAudit({
      resource: 'portal',
      resourceId: portalId,
      portalId,
      label: name,
      before,
      after,
    });
    await this.onPortalSaved.runHandlers(change, after, before);
    change.publishChanged(
      { userIds: await findViewerIds(change.tx, portalId) },
      'portal',
      portalId,
    );

    // `change.grant` predates this save. Only admins save portals, and admins are managers.
    const savedGrant = new Grant({
      ...change.grant,
      portals: [
        { portalId, role: 'manager', subcontractorId: null, companyId: null, modules, archived },
      ],
    });
    return this.getPortal(savedGrant, portalId, change.tx);
  }

  private async queryPortals(
    executor: Executor,
    grant: Grant,
    query: PageQuery,
  ): Promise<Page<Portal>> {
    const rows = await findPortals(executor, grant, getPageValues(query));
    return mapPage(toItemPage(rows, query), (portal) => {
      const { role, subcontractorId } = grant.requirePortal(portal.id);
      return Object.assign(portal, { role, subcontractorId });
    });
  }
}
