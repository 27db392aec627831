import { Injectable } from '@nestjs/common';
import type {
  DeliveryMethod,
  NotificationKind,
  NotificationSettings,
  UpdateNotificationSetting,
} from '@toeboard/contracts';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../access/caller';
import type { Change } from '../change/change';
import { Database, type Executor } from '../database/database';
import { notificationOptOuts as optOuts, notifications, users } from '../database/schema';

const ALL_ENABLED: Record<NotificationKind, boolean> = {
  mention: true,
  assignment: true,
  status: true,
  expiry: true,
};

/** A condition on `notifications`: the recipient has not disabled `method` for the row's kind. */
export function matchDeliveryEnabled(method: DeliveryMethod): SQL {
  return sql`not exists (
    select 1 from ${optOuts} join ${users} on ${users.authId} = ${optOuts.authId}
    where ${users.id} = ${notifications.userId}
      and ${optOuts.method} = ${method} and ${optOuts.kind} = ${notifications.kind})`;
}

@Injectable()
export class NotificationSettingsService {
  constructor(private readonly database: Database) {}

  async getSettings(
    { authId }: Caller,
    executor: Executor = this.database.orm,
  ): Promise<NotificationSettings> {
    const rows = await executor.select().from(optOuts).where(eq(optOuts.authId, authId));
    const settings = { push: { ...ALL_ENABLED }, email: { ...ALL_ENABLED } };
    for (const { method, kind } of rows) settings[method][kind] = false;
    return settings;
  }

  async updateSetting(
    { tx }: Change,
    caller: Caller,
    { method, kind, isEnabled }: UpdateNotificationSetting,
  ): Promise<NotificationSettings> {
    const { authId } = caller;
    if (isEnabled) {
      await tx
        .delete(optOuts)
        .where(and(eq(optOuts.authId, authId), eq(optOuts.method, method), eq(optOuts.kind, kind)));
    } else {
      await tx.insert(optOuts).values({ authId, method, kind }).onConflictDoNothing();
    }
    return this.getSettings(caller, tx);
  }
}
