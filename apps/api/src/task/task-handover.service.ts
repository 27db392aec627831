import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Workload, WorkloadQuery } from '@toeboard/contracts';
import { counted } from '@toeboard/shared';
import { and, eq, isNotNull, isNull, not, type SQL } from 'drizzle-orm';
import type { Grant, PortalGrant } from '../access/grant';
import { matchVisibleUsers } from '../access/member.access';
import { findOrganizationUserIds, findViewerIds } from '../access/recipients';
import type { UserChange } from '../change/change';
import { publishToPortal } from '../change/publish';
import { ForbiddenError, InvalidFieldError } from '../common/errors';
import { Database, type Executor } from '../database/database';
import { requireVisibleRow } from '../database/rows';
import { tasks, users, type PortalRow, type TaskRow } from '../database/schema';
import { matchAll, matchIds } from '../database/sql';
import { MembershipService, type AccessChange } from '../member/membership.service';
import { NotificationService, type NotificationInput } from '../notification/notification.service';
import { PortalService } from '../portal/portal.service';
import { matchUserWithAccess } from './task-columns';
import { countAssignedTasks } from './task-counts';
import { recordTaskUpdates } from './task-history';
import { TASK_STATE_CONDITIONS } from './task-page';

/** An open task whose assigned user cannot see it. */
type OrphanedTask = Pick<TaskRow, 'id' | 'portalId' | 'title' | 'assigneeId'>;

function hasActiveTasks({ archived, modules }: Pick<PortalGrant, 'archived' | 'modules'>): boolean {
  return !archived && modules.includes('tasks');
}

/** An admin sees every user of the organization, and anyone else the members of their portals. */
async function requireVisibleUser(executor: Executor, grant: Grant, userId: string): Promise<void> {
  const condition = and(
    eq(users.id, userId),
    eq(users.orgId, grant.orgId),
    isNull(users.removedAt),
    grant.isAdmin ? undefined : matchVisibleUsers(grant),
  );
  requireVisibleRow(await executor.select({ id: users.id }).from(users).where(condition));
}

function lockOrphanedTasks({ tx }: UserChange, condition: SQL): Promise<OrphanedTask[]> {
  return tx
    .select({
      id: tasks.id,
      portalId: tasks.portalId,
      title: tasks.title,
      assigneeId: tasks.assigneeId,
    })
    .from(tasks)
    .where(
      and(
        condition,
        TASK_STATE_CONDITIONS.open,
        isNotNull(tasks.assigneeUserId),
        not(matchUserWithAccess(tasks.assigneeUserId)),
      ),
    )
    .orderBy(tasks.sortKey, tasks.id)
    .for('no key update');
}

/** Keeps every open task assigned to someone who can see it. */
@Injectable()
export class TaskHandoverService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly memberships: MembershipService,
    private readonly portalService: PortalService,
    private readonly notifications: NotificationService,
  ) {}

  onModuleInit(): void {
    this.memberships.onAccessChange.addHandler((...args) => this.handleAccessChange(...args));
    this.portalService.onPortalSaved.addHandler((...args) => this.handlePortalSaved(...args));
  }

  /** Counts the open tasks that removing `userId` from `portalId`, or from the organization, would reassign. */
  async getWorkload(grant: Grant, userId: string, { portalId }: WorkloadQuery): Promise<Workload> {
    const { orm } = this.database;
    if (grant.isAdmin) {
      await requireVisibleUser(orm, grant, userId);
    } else {
      if (!portalId) throw new ForbiddenError();
      grant.requirePermission(portalId, 'member.manage');
      requireVisibleRow(await findViewerIds(orm, portalId, { userIds: [userId] }));
    }
    const { portals } = portalId ? grant.restrictToPortal(portalId) : grant;
    return { openTasks: await countAssignedTasks(orm, portals.filter(hasActiveTasks), userId) };
  }

  private async handleAccessChange(
    change: UserChange,
    { userId, reassignTo }: AccessChange,
  ): Promise<void> {
    const { tx, grant } = change;
    if (reassignTo) await requireVisibleUser(tx, grant, reassignTo);
    // Waits for concurrent assignments to this user, which hold a share lock on the row.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    const portalIds = grant.portals.filter(hasActiveTasks).map(({ portalId }) => portalId);
    const orphans = await lockOrphanedTasks(
      change,
      matchAll(eq(tasks.assigneeId, userId), matchIds(tasks.portalId, portalIds)),
    );
    if (orphans.length === 0) return;
    await this.reassignTasks(
      change,
      orphans,
      reassignTo ?? (await this.findDefaultAssignee(change, userId)),
    );
  }

  /** Users can be removed while a portal's tasks are hidden. Their tasks go to the admin who restores them. */
  private async handlePortalSaved(
    change: UserChange,
    after: PortalRow,
    before: PortalRow | null,
  ): Promise<void> {
    if (!before || hasActiveTasks(before) || !hasActiveTasks(after)) return;
    const orphans = await lockOrphanedTasks(change, eq(tasks.portalId, after.id));
    if (orphans.length > 0) await this.reassignTasks(change, orphans, change.grant.userId);
  }

  /** Returns the actor, or another admin if the actor is the one who lost access. */
  private async findDefaultAssignee(
    { tx, grant }: UserChange,
    previousAssigneeId: string,
  ): Promise<string> {
    if (previousAssigneeId !== grant.userId) return grant.userId;
    return requireVisibleRow(await findOrganizationUserIds(tx, grant.orgId, 'admin'));
  }

  private async reassignTasks(
    change: UserChange,
    orphans: readonly OrphanedTask[],
    assigneeUserId: string,
  ): Promise<void> {
    const { tx } = change;
    const isOrphan = matchIds(
      tasks.id,
      orphans.map(({ id }) => id),
    );
    await tx.update(tasks).set({ assigneeUserId }).where(isOrphan);
    const remaining = await lockOrphanedTasks(change, isOrphan);
    if (remaining.length > 0) {
      const message = `This person cannot see ${counted(remaining.length, 'open task')} that they would take. Choose someone else.`;
      throw new InvalidFieldError('reassignTo', message);
    }
    await recordTaskUpdates(
      change,
      orphans.map((task) => ({
        task,
        fieldChanges: [{ field: 'assignee', oldValue: task.assigneeId, newValue: assigneeUserId }],
      })),
    );
    await this.publishHandover(change, orphans, assigneeUserId);
  }

  /** Sends one notification per portal, which opens its most urgent task. */
  private async publishHandover(
    change: UserChange,
    reassigned: readonly OrphanedTask[],
    assigneeUserId: string,
  ): Promise<void> {
    const notifications: NotificationInput[] = [];
    for (const portalId of new Set(reassigned.map((task) => task.portalId))) {
      const [first, ...others] = reassigned.filter((task) => task.portalId === portalId);
      if (!first) continue;
      const suffix = others.length > 0 ? ` and ${counted(others.length, 'other task')}` : '';
      notifications.push({
        portalId,
        userIds: [assigneeUserId],
        kind: 'assignment',
        targetType: 'task',
        targetId: first.id,
        text: `${change.grant.displayName} handed "${first.title}"${suffix} over to you`,
      });
      await publishToPortal(change, { portalId }, 'task');
    }
    await this.notifications.createNotifications(change, change.grant, notifications);
  }
}
