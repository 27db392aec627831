import type { QualificationType, Trade } from '@toeboard/contracts';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { requireVisibleRow } from '../database/rows';
import {
  qualificationTypeColumns,
  qualificationTypes,
  tradeColumns,
  trades,
} from '../database/schema';

/** Loads an organization's current types, in name order, and its trades. */
export async function loadRequirementRules(
  executor: Executor,
  orgId: string,
): Promise<{ types: QualificationType[]; trades: Trade[] }> {
  return {
    types: await executor
      .select(qualificationTypeColumns)
      .from(qualificationTypes)
      .where(eq(qualificationTypes.orgId, orgId))
      .orderBy(qualificationTypes.nameKey),
    trades: await executor.select(tradeColumns).from(trades).where(eq(trades.orgId, orgId)),
  };
}

/** Throws `NotVisibleError` unless the type belongs to `orgId`. */
export async function getQualificationType(
  executor: Executor,
  orgId: string,
  id: string,
): Promise<QualificationType> {
  return requireVisibleRow(
    await executor
      .select(qualificationTypeColumns)
      .from(qualificationTypes)
      .where(and(eq(qualificationTypes.orgId, orgId), eq(qualificationTypes.id, id))),
  );
}
