import { Injectable } from '@nestjs/common';
import { getExpiryError, type Qualification, type UpdateQualification } from '@toeboard/contracts';
import { can, canChangeQualificationState, dateIn, formatRecordLabel } from '@toeboard/shared';
import { desc, eq } from 'drizzle-orm';
import { matchReadableThroughSubcontractor } from '../access/qualification.access';
import type { UserChange } from '../change/change';
import { ConflictError, InvalidFieldError } from '../common/errors';
import { lockCompliance } from '../compliance/compliance-lock';
import { pickChangedFields, requireVisibleRow } from '../database/rows';
import {
  companies,
  qualifications,
  qualificationTypes,
  subcontractors,
  workers,
  type QualificationRow,
} from '../database/schema';
import { EvidenceService } from '../document/evidence.service';
import { getQualification } from './qualification-queries';
import { deriveDateColumns, toEvidenceColumns, updateQualification } from './qualification-writes';
import { publishQualification, StateChangeService } from './state-change.service';

/** A record, with the subcontractor through which the user reviews it. */
interface ReviewTarget {
  record: QualificationRow;
  portalId: string;
  subcontractorId: string;
  companyName: string;
  workerName: string | null;
  typeName: string;
  expires: boolean;
}

/** Returns the columns of the decision in `input`; none if the record already has that state. */
function buildDecision(
  change: UserChange,
  record: QualificationRow,
  { state, reason }: UpdateQualification,
): Partial<QualificationRow> {
  if (!state || state === record.state) return {};
  if (!canChangeQualificationState(record.state, state)) {
    throw new ConflictError(
      record.state === 'pending'
        ? 'This record is still in review. Approve it or reject it.'
        : `This record has already been ${record.state}.`,
    );
  }
  return {
    state,
    reason: state === 'approved' ? null : reason,
    reviewedBy: change.grant.userId,
    reviewedAt: change.timestamp,
  };
}

@Injectable()
export class ReviewService {
  constructor(
    private readonly evidenceService: EvidenceService,
    private readonly stateChanges: StateChangeService,
  ) {}

  async reviewQualification(
    change: UserChange,
    id: string,
    input: UpdateQualification,
  ): Promise<Qualification> {
    const { tx, grant } = change;
    const target = await this.lockTarget(change, id);
    const before = target.record;
    const patch = {
      ...buildDecision(change, before, input),
      ...(await this.buildCorrection(change, target, input)),
    };
    if (Object.keys(patch).length === 0)
      return getQualification(tx, grant, target.subcontractorId, id);

    // The type may have begun to require an expiry date since the record was submitted.
    const needsExpiry = target.expires && patch.state !== 'rejected' && patch.state !== 'revoked';
    const expiryError = getExpiryError({ ...before, ...patch }, { expires: needsExpiry });
    if (expiryError) throw new InvalidFieldError('expiresOn', expiryError);

    if (patch.issuedOn !== undefined || patch.expiresOn !== undefined) {
      const enteredOn = dateIn(grant.timeZone, before.createdAt);
      Object.assign(patch, deriveDateColumns({ ...before, ...patch }, enteredOn));
    }

    const label = formatRecordLabel(target);
    const after = await updateQualification(change, grant, { before, patch, label });
    if (patch.state) await this.stateChanges.applyEffects(change, grant, after, label);
    else await publishQualification(change, after);
    return getQualification(tx, grant, target.subcontractorId, id);
  }

  /** A manager of any of the company's portals may review. The submission's own portal is preferred. */
  private async lockTarget(change: UserChange, id: string): Promise<ReviewTarget> {
    const { tx, grant } = change;
    await lockCompliance(change, grant.orgId);
    const candidates = await tx
      .select({
        record: qualifications,
        portalId: subcontractors.portalId,
        subcontractorId: subcontractors.id,
        companyName: companies.name,
        workerName: workers.name,
        typeName: qualificationTypes.name,
        expires: qualificationTypes.expires,
      })
      .from(qualifications)
      .innerJoin(subcontractors, matchReadableThroughSubcontractor(grant))
      .innerJoin(companies, eq(companies.id, qualifications.companyId))
      .innerJoin(qualificationTypes, eq(qualificationTypes.id, qualifications.typeId))
      .leftJoin(workers, eq(workers.id, qualifications.workerId))
      .where(eq(qualifications.id, id))
      .orderBy(desc(eq(subcontractors.portalId, qualifications.sourcePortalId)));

    const target =
      candidates.find(({ portalId }) =>
        can(grant.requirePortal(portalId), 'qualification.review'),
      ) ?? requireVisibleRow(candidates);
    grant.requirePermission(target.portalId, 'qualification.review');
    return target;
  }

  /** Returns the columns that `input` corrects. Only a pending record can be corrected. */
  private async buildCorrection(
    change: UserChange,
    target: ReviewTarget,
    input: UpdateQualification,
  ): Promise<Partial<QualificationRow>> {
    const { issuedOn, expiresOn, evidenceDocId } = input;
    const number = input.number === '' ? null : input.number;
    const correction = pickChangedFields(target.record, {
      issuedOn,
      expiresOn,
      number,
      evidenceDocId,
    });
    if (Object.keys(correction).length > 0 && target.record.state !== 'pending') {
      throw new ConflictError('A reviewed record cannot be changed. Add a new record instead.');
    }
    if (correction.evidenceDocId === undefined) return correction;
    const evidence = evidenceDocId
      ? await this.evidenceService.claimEvidence(change, evidenceDocId, target)
      : null;
    return { ...correction, ...toEvidenceColumns(evidence) };
  }
}
