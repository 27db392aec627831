import { Injectable } from '@nestjs/common';
import type { CreateTrade, Page, PageQuery, Trade, UpdateTrade } from '@toeboard/contracts';
import { nameKey } from '@toeboard/shared';
import { and, arrayContains, eq, isNotNull } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchVisibleRules } from '../access/qualification-type.access';
import type { UserChange } from '../change/change';
import { ConflictError } from '../common/errors';
import { Hook } from '../common/hook';
import { lockCompliance } from '../compliance/compliance-lock';
import { Database } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { getSingleRow, requireVisibleRow } from '../database/rows';
import { companies, qualificationTypes, tradeColumns, trades } from '../database/schema';
import { updateCompanies } from '../subcontractor/company-writes';
import { completeRuleChange, requireUniqueName } from './rule-changes';

const TRADE_ORDER = new Keyset({ nameKey: trades.nameKey });

@Injectable()
export class TradeService {
  /** Runs inside the change, so that other holders of the trade's name can follow the rename. */
  readonly onTradeRenamed = new Hook<[change: UserChange, previousName: string, name: string]>();

  constructor(private readonly database: Database) {}

  async listTrades(grant: Grant, query: PageQuery): Promise<Page<Trade>> {
    const rows = await this.database.orm
      .select()
      .from(trades)
      .where(and(matchVisibleRules(grant, trades), TRADE_ORDER.matchAfterCursor(query)))
      .orderBy(...TRADE_ORDER.orderBy)
      .limit(query.limit + 1);
    return mapPage(TRADE_ORDER.toPage(rows, query), ({ id, name }) => ({ id, name }));
  }

  async createTrade(change: UserChange, input: CreateTrade): Promise<Trade> {
    const { orgId } = change.grant;
    await lockCompliance(change, orgId);
    await requireUniqueName(change, trades, input.name);
    const after = getSingleRow(
      await change.tx
        .insert(trades)
        .values({ ...input, orgId, nameKey: nameKey(input.name) })
        .returning(tradeColumns),
    );
    await completeRuleChange(change, {
      resource: 'trade',
      resourceId: after.id,
      label: after.name,
      after,
    });
    return after;
  }

  async renameTrade(change: UserChange, id: string, { name }: UpdateTrade): Promise<Trade> {
    const before = await this.lockTrade(change, id);
    if (name === before.name) return before;
    await requireUniqueName(change, trades, name, id);
    await change.tx
      .update(trades)
      .set({ name, nameKey: nameKey(name) })
      .where(eq(trades.id, id));
    await this.renameCompanyTrades(change, before.name, name);
    await this.onTradeRenamed.runHandlers(change, before.name, name);

    const after = { id, name };
    await completeRuleChange(change, {
      resource: 'trade',
      resourceId: id,
      label: name,
      before,
      after,
    });
    return after;
  }

  async deleteTrade(change: UserChange, id: string): Promise<void> {
    const before = await this.lockTrade(change, id);
    // Removing the last id from `tradeIds` would silently require the type of every trade.
    const [type] = await change.tx
      .select({ name: qualificationTypes.name })
      .from(qualificationTypes)
      .where(
        and(
          eq(qualificationTypes.orgId, change.grant.orgId),
          arrayContains(qualificationTypes.tradeIds, [id]),
        ),
      );
    if (type)
      throw new ConflictError(
        `${type.name} applies to this trade. Change that type first.`,
        'in_use',
      );

    await change.tx.delete(trades).where(eq(trades.id, id));
    await completeRuleChange(change, {
      resource: 'trade',
      resourceId: id,
      label: before.name,
      before,
    });
  }

  private async lockTrade(change: UserChange, id: string): Promise<Trade> {
    await lockCompliance(change, change.grant.orgId);
    return requireVisibleRow(
      await change.tx
        .select(tradeColumns)
        .from(trades)
        .where(and(eq(trades.id, id), matchVisibleRules(change.grant, trades))),
    );
  }

  /** Companies store their trade as text. Left unchanged, it would become unlisted and require every type. */
  private async renameCompanyTrades(
    change: UserChange,
    previousName: string,
    name: string,
  ): Promise<void> {
    const rows = await change.tx
      .select()
      .from(companies)
      .where(and(eq(companies.orgId, change.grant.orgId), isNotNull(companies.trade)));
    const updates = rows
      .filter(({ trade }) => nameKey(trade ?? '') === nameKey(previousName))
      .map((before) => ({ before, patch: { trade: name } }));
    await updateCompanies(change, change.grant, updates);
  }
}
