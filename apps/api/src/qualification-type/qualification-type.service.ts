import { Injectable } from '@nestjs/common';
import type {
  CreateQualificationType,
  Page,
  PageQuery,
  QualificationType,
  UpdateQualificationType,
} from '@toeboard/contracts';
import { counted, nameKey } from '@toeboard/shared';
import { and, eq, isNull } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchVisibleRules, redactQualificationType } from '../access/qualification-type.access';
import type { AuditEntry, UserChange } from '../change/change';
import { ConflictError, NotVisibleError } from '../common/errors';
import { lockCompliance } from '../compliance/compliance-lock';
import { Database } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { getSingleRow, pickChangedFields } from '../database/rows';
import {
  qualifications,
  qualificationTypeColumns,
  qualificationTypes,
  trades,
} from '../database/schema';
import { matchIds } from '../database/sql';
import { getQualificationType } from './qualification-type-queries';
import { completeRuleChange, requireUniqueName } from './rule-changes';

const TYPE_ORDER = new Keyset({ nameKey: qualificationTypes.nameKey });

@Injectable()
export class QualificationTypeService {
  constructor(private readonly database: Database) {}

  async listTypes(grant: Grant, query: PageQuery): Promise<Page<QualificationType>> {
    const rows = await this.database.orm
      .select()
      .from(qualificationTypes)
      .where(and(matchVisibleRules(grant, qualificationTypes), TYPE_ORDER.matchAfterCursor(query)))
      .orderBy(...TYPE_ORDER.orderBy)
      .limit(query.limit + 1);
    return mapPage(TYPE_ORDER.toPage(rows, query), ({ nameKey: _, ...type }) =>
      redactQualificationType(type, grant),
    );
  }

  async createType(change: UserChange, input: CreateQualificationType): Promise<QualificationType> {
    return getSingleRow(await this.createTypes(change, [input]));
  }

  /** Returns the new types in the order of `inputs`. */
  async createTypes(
    change: UserChange,
    inputs: readonly CreateQualificationType[],
  ): Promise<QualificationType[]> {
    if (inputs.length === 0) return [];
    const { orgId } = change.grant;
    await lockCompliance(change, orgId);
    const types: QualificationType[] = [];
    for (const input of inputs) {
      await requireUniqueName(change, qualificationTypes, input.name);
      await this.requireVisibleScope(change, input);
      const rows = await change.tx
        .insert(qualificationTypes)
        .values({ ...input, orgId, nameKey: nameKey(input.name) })
        .returning(qualificationTypeColumns);
      types.push(getSingleRow(rows));
    }
    const entries = types.map((after): AuditEntry => ({
      resource: 'qualificationType',
      resourceId: after.id,
      label: after.name,
      after,
    }));
    await completeRuleChange(change, ...entries);
    return types;
  }

  async updateType(
    change: UserChange,
    id: string,
    input: UpdateQualificationType,
  ): Promise<QualificationType> {
    const before = await this.lockType(change, id);
    const patch = pickChangedFields(before, input);
    if (Object.keys(patch).length === 0) return before;
    if (patch.name) await requireUniqueName(change, qualificationTypes, patch.name, id);
    if (patch.heldBy) await this.requireNoRecords(change, before, 'Add a new type instead.');
    if (patch.expires) await this.requireExpiryDates(change, before);
    await this.requireVisibleScope(change, patch);

    const after = { ...before, ...patch };
    await change.tx
      .update(qualificationTypes)
      .set({ ...patch, nameKey: nameKey(after.name) })
      .where(eq(qualificationTypes.id, id));
    await completeRuleChange(change, {
      resource: 'qualificationType',
      resourceId: id,
      label: after.name,
      before,
      after,
    });
    return after;
  }

  async deleteType(change: UserChange, id: string): Promise<void> {
    const before = await this.lockType(change, id);
    await this.requireNoRecords(change, before, 'Make it optional instead.');
    await change.tx.delete(qualificationTypes).where(eq(qualificationTypes.id, id));
    await completeRuleChange(change, {
      resource: 'qualificationType',
      resourceId: id,
      label: before.name,
      before,
    });
  }

  private async lockType(change: UserChange, id: string): Promise<QualificationType> {
    await lockCompliance(change, change.grant.orgId);
    return getQualificationType(change.tx, change.grant.orgId, id);
  }

  private async requireVisibleScope(
    { tx, grant }: UserChange,
    { tradeIds = [], portalIds = [] }: UpdateQualificationType,
  ): Promise<void> {
    portalIds.forEach((portalId) => grant.requirePortal(portalId));
    const tradeCount = await tx.$count(
      trades,
      and(matchVisibleRules(grant, trades), matchIds(trades.id, tradeIds)),
    );
    if (tradeCount !== tradeIds.length) throw new NotVisibleError();
  }

  private async requireNoRecords(
    { tx }: UserChange,
    type: QualificationType,
    advice: string,
  ): Promise<void> {
    const recordCount = await tx.$count(qualifications, eq(qualifications.typeId, type.id));
    if (recordCount === 0) return;
    throw new ConflictError(
      `${type.name} already has ${counted(recordCount, 'record')}. ${advice}`,
      'in_use',
    );
  }

  /** An approved record with no `expiresOn` would satisfy an expiring type for ever. */
  private async requireExpiryDates({ tx }: UserChange, type: QualificationType): Promise<void> {
    const { typeId, state, expiresOn } = qualifications;
    const recordCount = await tx.$count(
      qualifications,
      and(eq(typeId, type.id), eq(state, 'approved'), isNull(expiresOn)),
    );
    if (recordCount === 0) return;
    const message = `${type.name} has ${counted(recordCount, 'approved record')} with no expiry date. Revoke those first, or add a new type.`;
    throw new ConflictError(message, 'in_use', 'expires');
  }
}
