import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  getExpiryError,
  type CreateQualification,
  type Page,
  type PageQuery,
  type Qualification,
  type QualificationQuery,
  type QualificationType,
} from '@toeboard/contracts';
import { formatRecordLabel } from '@toeboard/shared';
import { and, eq, isNull } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchQualificationsWithVisibleEvidence } from '../access/qualification.access';
import type { Change, UserChange } from '../change/change';
import { InvalidFieldError } from '../common/errors';
import { Database } from '../database/database';
import { Keyset } from '../database/keyset';
import { getSingleRow, requireVisibleRow } from '../database/rows';
import {
  qualifications,
  subcontractors,
  workers,
  type CompanyRow,
  type QualificationRow,
} from '../database/schema';
import { EvidenceService } from '../document/evidence.service';
import { getQualificationType } from '../qualification-type/qualification-type-queries';
import { FileService } from '../storage/file.service';
import { getSubcontractor, lockSubcontractor } from '../subcontractor/subcontractor-queries';
import { getQualification, NEWEST_FIRST, queryQualifications } from './qualification-queries';
import { insertQualifications, type EvidenceVersion } from './qualification-writes';
import { StateChangeService, type DatedActor } from './state-change.service';

const COMPANY_ORDER = new Keyset({ companyId: qualifications.companyId, id: qualifications.id });

interface Submission extends Omit<CreateQualification, 'evidenceDocId'> {
  portalId: string;
  company: Pick<CompanyRow, 'id' | 'name'>;
  evidence: EvidenceVersion | null;
}

@Injectable()
export class QualificationService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly evidenceService: EvidenceService,
    private readonly fileService: FileService,
    private readonly stateChanges: StateChangeService,
  ) {}

  onModuleInit(): void {
    this.fileService.registerReference({
      column: qualifications.evidenceFileKey,
      matchVisible: matchQualificationsWithVisibleEvidence,
    });
  }

  async listQualifications(
    grant: Grant,
    subcontractorId: string,
    { workerId, ...query }: QualificationQuery,
  ): Promise<Page<Qualification>> {
    const { orm } = this.database;
    const { portalId } = await getSubcontractor(orm, grant, subcontractorId);
    const condition = and(
      eq(subcontractors.id, subcontractorId),
      workerId ? eq(qualifications.workerId, workerId) : isNull(qualifications.workerId),
    );
    return queryQualifications(orm, grant.restrictToPortal(portalId), {
      ...query,
      condition,
      order: NEWEST_FIRST,
    });
  }

  /** Lists the records held by a portal's companies, grouped by company. */
  listPortalQualifications(
    grant: Grant,
    portalId: string,
    query: PageQuery,
  ): Promise<Page<Qualification>> {
    return queryQualifications(
      this.database.orm,
      grant.restrictToPortal(portalId, 'subcontractors'),
      {
        ...query,
        condition: isNull(qualifications.workerId),
        order: COMPANY_ORDER,
      },
    );
  }

  async createQualification(
    change: UserChange,
    subcontractorId: string,
    { evidenceDocId, ...input }: CreateQualification,
  ): Promise<Qualification> {
    const action = input.state === 'approved' ? 'qualification.review' : 'qualification.add';
    const { portalId, company } = await lockSubcontractor(change, subcontractorId, action);
    const evidence = evidenceDocId
      ? await this.evidenceService.claimEvidence(change, evidenceDocId, {
          portalId,
          subcontractorId,
        })
      : null;
    const { id } = await this.submitQualification(change, change.grant, {
      ...input,
      portalId,
      company,
      evidence,
    });
    return getQualification(change.tx, change.grant, subcontractorId, id);
  }

  /** Validates and stores one record, with all its effects. The caller checks access and holds the compliance lock. */
  async submitQualification(
    change: Change,
    actor: DatedActor,
    submission: Submission,
  ): Promise<QualificationRow> {
    const { portalId, company, expiresOn = null, ...input } = submission;
    const type = await getQualificationType(change.tx, actor.orgId, input.typeId);
    const expiryError = getExpiryError(submission, type);
    if (expiryError) throw new InvalidFieldError('expiresOn', expiryError);
    const workerName = await this.resolveWorkerName(change, type, submission);

    const label = formatRecordLabel({ typeName: type.name, companyName: company.name, workerName });
    const newRecord = {
      ...input,
      companyId: company.id,
      sourcePortalId: portalId,
      expiresOn,
      label,
    };
    const record = getSingleRow(
      await insertQualifications(change, actor, [newRecord], { today: actor.today }),
    );
    await this.stateChanges.applyEffects(change, actor, record, label);
    return record;
  }

  /** Checks `workerId` against the company and the type's holder. Returns null for a company's own record. */
  private async resolveWorkerName(
    { tx }: Change,
    type: QualificationType,
    { company, workerId }: Submission,
  ): Promise<string | null> {
    if (type.heldBy !== (workerId ? 'worker' : 'company')) {
      throw new InvalidFieldError('typeId', `${type.name} is held by a ${type.heldBy}.`);
    }
    if (!workerId) return null;
    const rows = await tx
      .select({ name: workers.name })
      .from(workers)
      .where(
        and(eq(workers.companyId, company.id), eq(workers.id, workerId), isNull(workers.removedAt)),
      );
    return requireVisibleRow(rows).name;
  }
}
