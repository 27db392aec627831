import { Injectable, type OnModuleInit } from '@nestjs/common';
import type {
  CloseHazard,
  CreateHazard,
  CreateTask,
  Hazard,
  HazardQuery,
  Page,
  TaskDetail,
} from '@toeboard/contracts';
import { HAZARD_KIND_LABELS, rolesFor, truncateText } from '@toeboard/shared';
import { clamp } from 'date-fns/clamp';
import { subDays } from 'date-fns/subDays';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchVisibleHazards } from '../access/hazard.access';
import { findViewerIds } from '../access/recipients';
import type { UserChange } from '../change/change';
import { publishToPortal } from '../change/publish';
import { ConflictError } from '../common/errors';
import { Database, type Executor } from '../database/database';
import { Keyset } from '../database/keyset';
import { getSingleRow, requireVisibleRow } from '../database/rows';
import { files, hazards, storedFileColumns, users, type HazardRow } from '../database/schema';
import { matchAll } from '../database/sql';
import { NotificationTargets } from '../notification/notification-targets';
import { NotificationService } from '../notification/notification.service';
import { FileService } from '../storage/file.service';
import { CorrectiveActionService } from '../task/corrective-action.service';

const HAZARD_ORDER = new Keyset({ reportedAt: hazards.reportedAt, id: hazards.id }, 'desc');
const EXCERPT_LENGTH = 100;
/** Bounds the error of a device's clock. */
const MAX_REPORT_AGE_DAYS = 90;

function queryHazards(executor: Executor, condition: SQL, rowCount: number): Promise<Hazard[]> {
  const { photoKey, ...columns } = getTableColumns(hazards);
  return executor
    .select({ ...columns, photo: storedFileColumns, reporterName: users.displayName })
    .from(hazards)
    .innerJoin(users, eq(users.id, hazards.reportedBy))
    .leftJoin(files, eq(files.fileKey, photoKey))
    .where(condition)
    .orderBy(...HAZARD_ORDER.orderBy)
    .limit(rowCount);
}

async function lockManagedHazard({ tx, grant }: UserChange, hazardId: string): Promise<HazardRow> {
  const hazard = requireVisibleRow(
    await tx
      .select()
      .from(hazards)
      .where(and(eq(hazards.id, hazardId), matchVisibleHazards(grant)))
      .for('no key update'),
  );
  grant.requirePermission(hazard.portalId, 'hazard.manage');
  return hazard;
}

/** Returns a sentence without its subject. */
function describeState({ kind, state, description }: HazardRow): string {
  const excerpt = `"${truncateText(description, EXCERPT_LENGTH)}"`;
  if (state === 'new') return `reported a ${HAZARD_KIND_LABELS[kind].toLowerCase()}: ${excerpt}`;
  return `${state === 'closed' ? 'closed' : 'raised an action from'} your report ${excerpt}`;
}

@Injectable()
export class HazardService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly fileService: FileService,
    private readonly actions: CorrectiveActionService,
    private readonly notifications: NotificationService,
    private readonly targets: NotificationTargets,
  ) {}

  onModuleInit(): void {
    this.targets.registerTarget('hazard', { table: hazards, rule: matchVisibleHazards });
    this.fileService.registerReference({
      column: hazards.photoKey,
      matchVisible: matchVisibleHazards,
    });
  }

  async listHazards(grant: Grant, portalId: string, query: HazardQuery): Promise<Page<Hazard>> {
    const condition = matchAll(
      matchVisibleHazards(grant.restrictToPortal(portalId)),
      query.state && eq(hazards.state, query.state),
      HAZARD_ORDER.matchAfterCursor(query),
    );
    const rows = await queryHazards(this.database.orm, condition, query.limit + 1);
    return HAZARD_ORDER.toPage(rows, query);
  }

  async getHazard(
    grant: Grant,
    hazardId: string,
    executor: Executor = this.database.orm,
  ): Promise<Hazard> {
    const condition = matchAll(eq(hazards.id, hazardId), matchVisibleHazards(grant));
    return requireVisibleRow(await queryHazards(executor, condition, 1));
  }

  async createHazard(change: UserChange, portalId: string, input: CreateHazard): Promise<Hazard> {
    const { tx, grant, now } = change;
    grant.requirePermission(portalId, 'hazard.report');
    if (input.photoKey) await this.fileService.attachPhotos(change, [input.photoKey]);
    const validInterval = { start: subDays(now, MAX_REPORT_AGE_DAYS), end: now };
    const reportedAt = clamp(input.reportedAt ?? now, validInterval).toISOString();
    const hazard = getSingleRow(
      await tx
        .insert(hazards)
        .values({ ...input, portalId, reportedAt, reportedBy: grant.userId })
        .returning(),
    );
    await this.publishHazard(change, hazard);
    return this.getHazard(grant, hazard.id, tx);
  }

  async createAction(change: UserChange, hazardId: string, task: CreateTask): Promise<TaskDetail> {
    const hazard = await lockManagedHazard(change, hazardId);
    if (hazard.state !== 'actioned') {
      await this.updateState(change, hazard, { state: 'actioned', closingNote: null });
    }
    return this.actions.createAction(change, { portalId: hazard.portalId, hazardId }, task);
  }

  async closeHazard(change: UserChange, hazardId: string, input: CloseHazard): Promise<Hazard> {
    const hazard = await lockManagedHazard(change, hazardId);
    if (hazard.state !== 'new') {
      throw new ConflictError('A manager has already dealt with this report.');
    }
    await this.updateState(change, hazard, { ...input, state: 'closed' });
    return this.getHazard(change.grant, hazardId, change.tx);
  }

  private async updateState(
    change: UserChange,
    before: HazardRow,
    columns: Pick<HazardRow, 'state' | 'closingNote'>,
  ): Promise<void> {
    await change.tx.update(hazards).set(columns).where(eq(hazards.id, before.id));
    await this.publishHazard(change, { ...before, ...columns }, before);
  }

  /** Audits the change. A new report notifies the managers, and their decision the reporter. */
  private async publishHazard(
    change: UserChange,
    hazard: HazardRow,
    before?: HazardRow,
  ): Promise<void> {
    const { tx, grant } = change;
    const { id, portalId, kind, state, closingNote } = hazard;
    change.recordAudit({
      resource: 'hazard',
      resourceId: id,
      portalId,
      label: truncateText(hazard.description, EXCERPT_LENGTH),
      before: before && { state: before.state },
      after: { kind, state, closingNote },
    });
    const row = { table: hazards, id, rule: matchVisibleHazards };
    await publishToPortal(change, { portalId, row }, 'hazard', id);

    const filter = before ? { userIds: [hazard.reportedBy] } : { roles: rolesFor('hazard.manage') };
    await this.notifications.createNotifications(change, grant, [
      {
        portalId,
        kind: before ? 'status' : 'assignment',
        targetType: 'hazard',
        targetId: id,
        userIds: await findViewerIds(tx, portalId, filter),
        text: `${grant.displayName} ${describeState(hazard)}`,
      },
    ]);
  }
}
