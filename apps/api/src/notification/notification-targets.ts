import { Injectable } from '@nestjs/common';
import type { NotificationTarget } from '@toeboard/contracts';
import type { SQL } from 'drizzle-orm';
import { matchVisibleDocuments } from '../access/document.access';
import type { Grant } from '../access/grant';
import {
  matchNotifiedPortals,
  matchNotifiedSubcontractors,
  matchVisibleNotifications,
  type TargetRule,
} from '../access/notification.access';
import { matchVisibleTasks } from '../access/task.access';
import { documents, portals, subcontractors, tasks } from '../database/schema';

/** The visibility rule of each target type. */
@Injectable()
export class NotificationTargets {
  private readonly rules = new Map<NotificationTarget, TargetRule>([
    ['portal', { table: portals, rule: matchNotifiedPortals }],
    ['subcontractor', { table: subcontractors, rule: matchNotifiedSubcontractors }],
    ['task', { table: tasks, rule: matchVisibleTasks }],
    ['document', { table: documents, rule: matchVisibleDocuments }],
  ]);

  /** Call in `onModuleInit`. Notifications of an unregistered `targetType` are never listed. */
  registerTarget(targetType: NotificationTarget, rule: TargetRule): void {
    this.rules.set(targetType, rule);
  }

  /** A condition on `notifications`. */
  matchVisible(grant: Grant): SQL {
    return matchVisibleNotifications(grant, this.rules);
  }
}
