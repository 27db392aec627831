import { Injectable } from '@nestjs/common';
import {
  MAX_ROSTER_WORKERS,
  type Roster,
  type RosterCompany,
  type RosterQuery,
  type RosterResponse,
  type RosterWorker,
} from '@toeboard/contracts';
import { counted } from '@toeboard/shared';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, isNull, or } from 'drizzle-orm';
import pLimit from 'p-limit';
import { requireGateAccess } from '../access/gate.access';
import type { Grant } from '../access/grant';
import { Clock } from '../common/clock';
import { ConflictError } from '../common/errors';
import { hashText } from '../common/tokens';
import { Database } from '../database/database';
import { companies, subcontractors, workers } from '../database/schema';
import { matchIds } from '../database/sql';
import { loadWorkers, type LoadedWorker } from '../worker/worker-queries';

/** After this period, the gate reports a removed worker's card as unknown. */
const REMOVED_WORKER_RETENTION_DAYS = 90;
const MAX_CONCURRENT_BUILDS = 2;

function collectTypes(portalWorkers: readonly LoadedWorker[]): Roster['types'] {
  const requirements = portalWorkers.flatMap((worker) => worker.requirements);
  const requirementByType = new Map(
    requirements.map((requirement) => [requirement.typeId, requirement]),
  );
  return [...requirementByType.values()].map(({ typeId, name, warnDays }) => ({
    typeId,
    name,
    warnDays,
  }));
}

function toRosterWorker(worker: LoadedWorker, types: Roster['types']): RosterWorker {
  const { id, name, trade, photo, cardId, withdrawnCardIds, removedAt, requirements } = worker;
  const covers = types.map(
    (type) => requirements.find(({ typeId }) => typeId === type.typeId)?.cover ?? null,
  );
  const photoKey = photo?.fileKey ?? null;
  return { id, name, trade, photoKey, cardId, withdrawnCardIds, removedAt, covers };
}

@Injectable()
export class RosterService {
  private readonly limitBuilds = pLimit(MAX_CONCURRENT_BUILDS);
  /** Builds that have not started, by portal id. */
  private readonly queuedBuilds = new Map<string, Promise<RosterResponse>>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** The roster is one response and is never paged or truncated, so a device cannot hold part of one. */
  async getRoster(
    grant: Grant,
    portalId: string,
    { knownVersion }: RosterQuery,
  ): Promise<RosterResponse> {
    requireGateAccess(grant, portalId);
    const response = await this.queueBuild(grant.orgId, portalId);
    return response.version === knownVersion ? { ...response, roster: null } : response;
  }

  /**
   * Every staff device refetches after a change, so waiting requests share one build. They never
   * share a running build, which can predate that change.
   */
  private queueBuild(orgId: string, portalId: string): Promise<RosterResponse> {
    const build =
      this.queuedBuilds.get(portalId) ??
      this.limitBuilds(() => {
        this.queuedBuilds.delete(portalId);
        return this.buildResponse(orgId, portalId);
      });
    this.queuedBuilds.set(portalId, build);
    return build;
  }

  private async buildResponse(orgId: string, portalId: string): Promise<RosterResponse> {
    const now = this.clock.now();
    const roster = await this.buildRoster(await this.loadPortalWorkers(orgId, portalId, now));
    return { generatedAt: now.toISOString(), version: hashText(JSON.stringify(roster)), roster };
  }

  private async loadPortalWorkers(
    orgId: string,
    portalId: string,
    now: Date,
  ): Promise<LoadedWorker[]> {
    const removalCutoff = subDays(now, REMOVED_WORKER_RETENTION_DAYS).toISOString();
    const condition = and(
      eq(subcontractors.portalId, portalId),
      or(isNull(workers.removedAt), gt(workers.removedAt, removalCutoff)),
    );
    const portalWorkers = await loadWorkers(this.database.orm, orgId, condition, {
      limit: MAX_ROSTER_WORKERS + 1,
    });
    if (portalWorkers.length > MAX_ROSTER_WORKERS) {
      const message = `The gate check covers at most ${counted(MAX_ROSTER_WORKERS, 'worker')} on a portal.`;
      throw new ConflictError(message, 'too_many_workers');
    }
    return portalWorkers;
  }

  private async buildRoster(portalWorkers: readonly LoadedWorker[]): Promise<Roster> {
    const subcontractorIds = new Set(portalWorkers.map(({ subcontractorId }) => subcontractorId));
    const rows = await this.database.orm
      .select({
        subcontractorId: subcontractors.id,
        name: companies.name,
        requirements: subcontractors.requirements,
        suspension: subcontractors.suspension,
      })
      .from(subcontractors)
      .innerJoin(companies, eq(companies.id, subcontractors.companyId))
      .where(matchIds(subcontractors.id, [...subcontractorIds]))
      .orderBy(subcontractors.id);

    const types = collectTypes(portalWorkers);
    const companyById = new Map<string, RosterCompany>(
      rows.map((row) => [row.subcontractorId, { ...row, workers: [] }]),
    );
    for (const worker of portalWorkers) {
      companyById.get(worker.subcontractorId)?.workers.push(toRosterWorker(worker, types));
    }
    return { types, companies: [...companyById.values()] };
  }
}
