import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { ChasingSetting } from '@toeboard/contracts';
import { isStaff } from '@toeboard/shared';
import { eq } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { NotVisibleError } from '../common/errors';
import { DailyRunService } from '../compliance/daily-run.service';
import { Database } from '../database/database';
import { getSingleRow } from '../database/rows';
import { chasingPortals, portals } from '../database/schema';
import { createDueReminders } from './reminders';
import { publishRenewalChange } from './request-writes';

@Injectable()
export class ChasingService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly dailyRuns: DailyRunService,
  ) {}

  onModuleInit(): void {
    this.dailyRuns.onDailyRun.addHandler((change, { orgId, companyIds }) =>
      createDueReminders(change, orgId, companyIds),
    );
  }

  async getSetting(grant: Grant, portalId: string): Promise<ChasingSetting> {
    if (!isStaff(grant.requirePortal(portalId, 'subcontractors').role)) throw new NotVisibleError();
    const isPortal = eq(chasingPortals.portalId, portalId);
    return { isEnabled: (await this.database.orm.$count(chasingPortals, isPortal)) > 0 };
  }

  async updateSetting(
    change: UserChange,
    portalId: string,
    { isEnabled }: ChasingSetting,
  ): Promise<ChasingSetting> {
    const { tx, grant } = change;
    grant.requirePermission(portalId, 'renewal.request', 'subcontractors');
    const { rowCount } = await (isEnabled
      ? tx.insert(chasingPortals).values({ portalId }).onConflictDoNothing()
      : tx.delete(chasingPortals).where(eq(chasingPortals.portalId, portalId)));
    if (rowCount === 0) return { isEnabled };

    const { name } = getSingleRow(
      await tx.select({ name: portals.name }).from(portals).where(eq(portals.id, portalId)),
    );
    change.recordAudit({
      resource: 'renewal',
      resourceId: portalId,
      portalId,
      label: name,
      before: { isChasingEnabled: !isEnabled },
      after: { isChasingEnabled: isEnabled },
    });
    await publishRenewalChange(change, portalId);
    return { isEnabled };
  }
}
