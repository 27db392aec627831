import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { CreateWorker, Page, UpdateWorker, Worker, WorkerQuery } from '@toeboard/contracts';
import { MANAGERS, nameKey, type PortalAction } from '@toeboard/shared';
import { and, eq, isNotNull, isNull, ne } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { ConflictError } from '../common/errors';
import { CompanyNotifier } from '../compliance/company-notifier';
import { Database } from '../database/database';
import { pickChangedFields, requireVisibleRow } from '../database/rows';
import { qualifications, subcontractors, workers, type WorkerRow } from '../database/schema';
import { matchSearch } from '../database/sql';
import { TradeService } from '../qualification-type/trade.service';
import { FileCleanupService } from '../storage/file-cleanup.service';
import { getSubcontractor, lockSubcontractor } from '../subcontractor/subcontractor-queries';
import { WorkerPhotoService } from './worker-photo.service';
import { getWorker, queryWorkers } from './worker-queries';
import { insertWorkers, publishWorkers, updateWorkers, type WorkerPatch } from './worker-writes';

/** Takes the compliance lock and loads a worker. Throws unless the user may take `action` on its company. */
async function lockWorker(
  change: UserChange,
  subcontractorId: string,
  id: string,
  action: PortalAction,
): Promise<WorkerRow> {
  const { companyId } = await lockSubcontractor(change, subcontractorId, action);
  return requireVisibleRow(
    await change.tx
      .select()
      .from(workers)
      .where(and(eq(workers.companyId, companyId), eq(workers.id, id))),
  );
}

async function lockCurrentWorker(
  change: UserChange,
  subcontractorId: string,
  id: string,
): Promise<WorkerRow> {
  const worker = await lockWorker(change, subcontractorId, id, 'worker.manage');
  if (worker.removedAt) throw new ConflictError(`${worker.name} was removed.`, 'removed');
  return worker;
}

/** Imports and the gate's search identify a worker by name, so a duplicate would mix two people's records. */
async function requireUniqueName(
  { tx }: UserChange,
  { id, companyId, name }: Pick<WorkerRow, 'id' | 'companyId' | 'name'>,
): Promise<void> {
  const isDuplicate = and(
    eq(workers.companyId, companyId),
    eq(workers.nameKey, nameKey(name)),
    isNull(workers.removedAt),
    ne(workers.id, id),
  );
  if ((await tx.$count(workers, isDuplicate)) === 0) return;
  const message = `This company already has a worker called ${name}. Add a middle name or a number to tell them apart.`;
  throw new ConflictError(message, 'duplicate', 'name');
}

async function applyPatch(
  change: UserChange,
  subcontractorId: string,
  before: WorkerRow,
  fields: WorkerPatch,
): Promise<Worker> {
  const patch = pickChangedFields(before, fields);
  if (Object.keys(patch).length > 0) {
    await updateWorkers(change, change.grant, [{ before, patch }]);
    await publishWorkers(change, before.companyId);
  }
  return getWorker(change.tx, change.grant, subcontractorId, before.id);
}

@Injectable()
export class WorkerService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly photos: WorkerPhotoService,
    private readonly fileCleanup: FileCleanupService,
    private readonly trades: TradeService,
    private readonly notifier: CompanyNotifier,
  ) {}

  onModuleInit(): void {
    this.trades.onTradeRenamed.addHandler((change, previousName, name) =>
      this.renameWorkerTrades(change, previousName, name),
    );
  }

  async listWorkers(
    grant: Grant,
    subcontractorId: string,
    { q, removed, ...query }: WorkerQuery,
  ): Promise<Page<Worker>> {
    const { orm } = this.database;
    const { companyId } = await getSubcontractor(orm, grant, subcontractorId);
    const condition = and(
      eq(subcontractors.id, subcontractorId),
      eq(workers.companyId, companyId),
      removed ? isNotNull(workers.removedAt) : isNull(workers.removedAt),
      matchSearch(workers.searchName, q),
    );
    return queryWorkers(orm, grant, condition, query);
  }

  getWorker(grant: Grant, subcontractorId: string, id: string): Promise<Worker> {
    return getWorker(this.database.orm, grant, subcontractorId, id);
  }

  async createWorker(
    change: UserChange,
    subcontractorId: string,
    { id = randomUUID(), name, trade = null, photoKey: sourceKey }: CreateWorker,
  ): Promise<Worker> {
    // Before the lock, which blocks the whole organization.
    const photoKey = sourceKey && (await this.photos.storePortrait(change, sourceKey));
    const { companyId } = await lockSubcontractor(change, subcontractorId, 'worker.manage');
    await requireUniqueName(change, { id, companyId, name });
    await insertWorkers(change, change.grant, [{ id, companyId, name, trade, photoKey }]);
    await this.releasePhotos(change, [sourceKey]);
    await publishWorkers(change, companyId);
    return getWorker(change.tx, change.grant, subcontractorId, id);
  }

  async updateWorker(
    change: UserChange,
    subcontractorId: string,
    id: string,
    { name, trade, photoKey: sourceKey }: UpdateWorker,
  ): Promise<Worker> {
    const photoKey = sourceKey && (await this.photos.storePortrait(change, sourceKey));
    const before = await lockCurrentWorker(change, subcontractorId, id);
    if (name) await requireUniqueName(change, { ...before, name });
    const after = await applyPatch(change, subcontractorId, before, { name, trade, photoKey });
    await this.releasePhotos(change, [sourceKey, before.photoKey]);
    await this.notifyOfContactEdit(change, before, after);
    return after;
  }

  /** Also withdraws the card, so that a restore does not reactivate one that was never handed back. */
  async removeWorker(change: UserChange, subcontractorId: string, id: string): Promise<Worker> {
    const before = await lockWorker(change, subcontractorId, id, 'worker.manage');
    const removedAt = before.removedAt ?? change.timestamp;
    return applyPatch(change, subcontractorId, before, { removedAt, cardId: null });
  }

  /** For managers only, so that a contact cannot undo a manager's removal. */
  async restoreWorker(change: UserChange, subcontractorId: string, id: string): Promise<Worker> {
    const before = await lockWorker(change, subcontractorId, id, 'subcontractor.manage');
    await requireUniqueName(change, before);
    return applyPatch(change, subcontractorId, before, { removedAt: null });
  }

  /** Withdraws the current card, if there is one. */
  async issueCard(change: UserChange, subcontractorId: string, id: string): Promise<Worker> {
    const before = await lockCurrentWorker(change, subcontractorId, id);
    return applyPatch(change, subcontractorId, before, { cardId: randomUUID() });
  }

  async withdrawCard(change: UserChange, subcontractorId: string, id: string): Promise<Worker> {
    const before = await lockCurrentWorker(change, subcontractorId, id);
    return applyPatch(change, subcontractorId, before, { cardId: null });
  }

  private releasePhotos(change: UserChange, keys: (string | null | undefined)[]): Promise<void> {
    const fileKeys = keys.filter((key) => typeof key === 'string');
    return this.fileCleanup.releaseFiles(change, fileKeys);
  }

  /** A new trade can drop a requirement, and a new name or photo can pass approved records to someone else. */
  private async notifyOfContactEdit(
    change: UserChange,
    before: WorkerRow,
    after: Worker,
  ): Promise<void> {
    const { tx, grant } = change;
    if (grant.requirePortal(after.portalId).role !== 'subcontractor') return;
    const approvedCount = await tx.$count(
      qualifications,
      and(eq(qualifications.workerId, after.id), eq(qualifications.state, 'approved')),
    );
    const isPhotoReplaced = before.photoKey !== null && before.photoKey !== after.photo?.fileKey;
    const edits = [
      before.trade !== after.trade && `the trade is now ${after.trade ?? 'blank'}`,
      approvedCount > 0 && before.name !== after.name && `the name is now ${after.name}`,
      approvedCount > 0 && isPhotoReplaced && 'the photo changed',
    ].filter(Boolean);
    if (edits.length === 0) return;

    const text = `${grant.displayName} edited ${before.name} (${after.companyName}): ${edits.join(', ')}.`;
    await this.notifier.notifyViewers(change, grant, MANAGERS, [
      { companyId: after.companyId, kind: 'status', text, focus: { workerId: after.id } },
    ]);
  }

  private async renameWorkerTrades(
    change: UserChange,
    previousName: string,
    trade: string,
  ): Promise<void> {
    const rows = await change.tx
      .select()
      .from(workers)
      .where(eq(workers.orgId, change.grant.orgId));
    const previousKey = nameKey(previousName);
    const updates = rows
      .filter((worker) => nameKey(worker.trade ?? '') === previousKey)
      .map((before) => ({ before, patch: { trade } }));
    await updateWorkers(change, change.grant, updates);
  }
}
