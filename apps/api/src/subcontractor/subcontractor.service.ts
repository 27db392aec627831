import { Injectable } from '@nestjs/common';
import {
  valuesSchemaFor,
  type CreateSubcontractor,
  type CustomField,
  type CustomValues,
  type Page,
  type Subcontractor,
  type SubcontractorQuery,
  type UpdateSubcontractor,
} from '@toeboard/contracts';
import { eq } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { z } from 'zod';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { unwrapQueryError } from '../common/error-body';
import { ConflictError, InvalidFieldError } from '../common/errors';
import { lockCompliance } from '../compliance/compliance-lock';
import { publishToCompanyViewers, recalculateCompliance } from '../compliance/recalculation';
import { Database } from '../database/database';
import { getSingleRow, pickChangedFields } from '../database/rows';
import { portals } from '../database/schema';
import { CompanyService } from './company.service';
import { getSubcontractor, lockSubcontractor, querySubcontractors } from './subcontractor-queries';
import {
  deleteSubcontractor,
  insertSubcontractors,
  updateSubcontractors,
} from './subcontractor-writes';

const FOREIGN_KEY_VIOLATION = '23503';

async function loadCustomFields({ tx }: UserChange, portalId: string): Promise<CustomField[]> {
  const rows = await tx
    .select({ fields: portals.customFields })
    .from(portals)
    .where(eq(portals.id, portalId));
  return getSingleRow(rows).fields;
}

/** Validates `values` against `fields`, with errors under `customValues.KEY`. */
function parseCustomValues(fields: readonly CustomField[], values: CustomValues): CustomValues {
  const unknownKey = Object.keys(values).find((key) => !fields.some((field) => field.key === key));
  if (unknownKey !== undefined) {
    throw new InvalidFieldError(`customValues.${unknownKey}`, 'This portal has no such field.');
  }
  return z.object({ customValues: valuesSchemaFor(fields) }).parse({ customValues: values })
    .customValues;
}

@Injectable()
export class SubcontractorService {
  constructor(
    private readonly database: Database,
    private readonly companyService: CompanyService,
  ) {}

  listSubcontractors(
    grant: Grant,
    portalId: string,
    query: SubcontractorQuery,
  ): Promise<Page<Subcontractor>> {
    const portalGrant = grant.restrictToPortal(portalId, 'subcontractors');
    return querySubcontractors(this.database.orm, portalGrant, query);
  }

  getSubcontractor(grant: Grant, id: string): Promise<Subcontractor> {
    return getSubcontractor(this.database.orm, grant, id);
  }

  async createSubcontractor(
    change: UserChange,
    portalId: string,
    input: CreateSubcontractor,
  ): Promise<Subcontractor> {
    const { tx, grant } = change;
    grant.requirePermission(portalId, 'subcontractor.manage', 'subcontractors');
    const fields = await loadCustomFields(change, portalId);
    const customValues = parseCustomValues(fields, input.customValues ?? {});

    await lockCompliance(change, grant.orgId);
    const company = await this.companyService.resolveCompany(change, portalId, input);
    const id = getSingleRow(
      await insertSubcontractors(change, grant, [
        { id: input.id, portalId, company, customValues },
      ]),
    );
    await recalculateCompliance(change, grant.orgId, [company.id]);
    return getSubcontractor(tx, grant, id);
  }

  async updateSubcontractor(
    change: UserChange,
    id: string,
    patch: UpdateSubcontractor,
  ): Promise<Subcontractor> {
    const { tx, grant } = change;
    const before = await lockSubcontractor(change, id, 'subcontractor.editContact');
    const { companyName: name, trade, contactEmail, phone } = patch;
    const changedValues = pickChangedFields(
      before.customValues,
      patch.customValues ?? {},
    ) as CustomValues;
    const hasChangedValues = Object.keys(changedValues).length > 0;
    const hasChangedIdentity =
      Object.keys(pickChangedFields(before.company, { name, trade })).length > 0;
    if (hasChangedValues || hasChangedIdentity)
      grant.requirePermission(before.portalId, 'subcontractor.manage');

    await this.companyService.updateCompany(change, before.company, {
      name,
      trade,
      contactEmail,
      phone,
    });
    if (hasChangedValues) {
      const fields = await loadCustomFields(change, before.portalId);
      const changedFields = fields.filter(({ key }) => key in changedValues);
      const customValues = {
        ...before.customValues,
        ...parseCustomValues(changedFields, changedValues),
      };
      await updateSubcontractors(change, grant, [{ before, patch: { customValues } }]);
    }
    await recalculateCompliance(change, grant.orgId, [before.companyId]);
    return getSubcontractor(tx, grant, id);
  }

  /** Takes a company off one portal. The foreign keys of other features decide whether it is still in use. */
  async removeSubcontractor(change: UserChange, id: string): Promise<void> {
    const subcontractor = await lockSubcontractor(change, id, 'subcontractor.manage');
    await publishToCompanyViewers(change, [subcontractor.companyId]);
    try {
      await deleteSubcontractor(change, change.grant, subcontractor);
    } catch (error) {
      const cause = unwrapQueryError(error);
      if (!(cause instanceof DatabaseError) || cause.code !== FOREIGN_KEY_VIOLATION) throw error;
      throw new ConflictError(
        `${subcontractor.company.name} has contacts, tasks, documents or other records on this portal, so it cannot be removed. Suspend it instead.`,
        'in_use',
      );
    }
    await this.companyService.deleteCompanyIfUnused(change, subcontractor.company);
  }
}
