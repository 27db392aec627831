import { Injectable } from '@nestjs/common';
import {
  KNOWN_COMPANY_CODE,
  type CreateSubcontractor,
  type KnownCompany,
  type KnownCompanyQuery,
  type Page,
} from '@toeboard/contracts';
import { MANAGERS, nameKey } from '@toeboard/shared';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchKnownCompanies } from '../access/subcontractor.access';
import type { UserChange } from '../change/change';
import { ConflictError } from '../common/errors';
import { CompanyNotifier } from '../compliance/company-notifier';
import { Database } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { getSingleRow, pickChangedFields, requireVisibleRow } from '../database/rows';
import {
  companies,
  qualifications,
  subcontractors,
  workers,
  type CompanyRow,
} from '../database/schema';
import { matchAny, matchExisting, matchSearch, selectScalar } from '../database/sql';
import {
  deleteCompany,
  insertCompanies,
  updateCompanies,
  type CompanyFields,
} from './company-writes';

// The shortest name that contains the query comes first, and that is the exact match if there is one.
const nameLength = sql<number>`length(${companies.searchName})`;
const KNOWN_COMPANY_ORDER = new Keyset({ nameLength, name: companies.name });

function createNameConflict(message: string, code: string): ConflictError {
  return new ConflictError(message, code, 'companyName');
}

/** A company is entered once per organization. Callers of the write methods hold the compliance lock. */
@Injectable()
export class CompanyService {
  constructor(
    private readonly database: Database,
    private readonly notifier: CompanyNotifier,
  ) {}

  async listKnownCompanies(
    grant: Grant,
    portalId: string,
    query: KnownCompanyQuery,
  ): Promise<Page<KnownCompany>> {
    grant.requirePermission(portalId, 'knownCompany.read', 'subcontractors');
    const subcontractorId = selectScalar<string | null>(sql`
      select ${subcontractors.id} from ${subcontractors}
      where ${subcontractors.portalId} = ${portalId} and ${subcontractors.companyId} = ${companies.id}`);
    const rows = await this.database.orm
      .select({
        id: companies.id,
        name: companies.name,
        trade: companies.trade,
        subcontractorId,
        nameLength,
      })
      .from(companies)
      .where(
        and(
          matchKnownCompanies(grant, query.q),
          matchSearch(companies.searchName, query.q),
          KNOWN_COMPANY_ORDER.matchAfterCursor(query),
        ),
      )
      .orderBy(...KNOWN_COMPANY_ORDER.orderBy)
      .limit(query.limit + 1);
    return mapPage(
      KNOWN_COMPANY_ORDER.toPage(rows, query),
      ({ nameLength: _, ...company }) => company,
    );
  }

  /** Returns the company to add to `portalId`: the confirmed one, or a new one if the name is unknown. */
  async resolveCompany(
    change: UserChange,
    portalId: string,
    input: CreateSubcontractor,
  ): Promise<CompanyRow> {
    const { tx, grant } = change;
    const { companyId, companyName: name, trade = null, contactEmail = null, phone = null } = input;
    const isRequested = companyId
      ? eq(companies.id, companyId)
      : eq(companies.nameKey, nameKey(name));
    const matches = await tx
      .select()
      .from(companies)
      .where(and(isRequested, matchKnownCompanies(grant, name)));
    if (!companyId && matches.length === 0) {
      return getSingleRow(
        await insertCompanies(change, grant, [{ name, trade, contactEmail, phone }]),
      );
    }

    const company = requireVisibleRow(matches);
    const isOnPortal = and(
      eq(subcontractors.portalId, portalId),
      eq(subcontractors.companyId, company.id),
    );
    if ((await tx.$count(subcontractors, isOnPortal)) > 0) {
      throw createNameConflict(`${company.name} is already on this portal.`, 'duplicate');
    }
    if (!companyId) {
      const message = `Your organization already knows ${company.name}. Confirm that this is the same company, or give a different name.`;
      throw createNameConflict(message, KNOWN_COMPANY_CODE);
    }
    // Other portals rely on the stored details, so the input only fills the blank ones.
    await this.updateCompany(change, company, {
      trade: company.trade ?? trade,
      contactEmail: company.contactEmail ?? contactEmail,
      phone: company.phone ?? phone,
    });
    return company;
  }

  async updateCompany(
    change: UserChange,
    before: CompanyRow,
    fields: Partial<CompanyFields>,
  ): Promise<void> {
    const patch = pickChangedFields(before, fields);
    if (Object.keys(patch).length === 0) return;
    if (patch.name) await this.requireUniqueName(change, before, patch.name);
    await updateCompanies(change, change.grant, [{ before, patch }]);
    if (patch.contactEmail !== undefined)
      await this.notifyEmailChange(change, { ...before, ...patch });
  }

  /** A company that has records or workers is retained, so that adding it again restores them. */
  async deleteCompanyIfUnused(change: UserChange, company: CompanyRow): Promise<void> {
    const isReferenced = matchAny(
      ...[subcontractors, qualifications, workers].map((table) =>
        matchExisting(table, eq(table.companyId, company.id)),
      ),
    );
    const referencedCount = await change.tx.$count(
      companies,
      and(eq(companies.id, company.id), isReferenced),
    );
    if (referencedCount === 0) await deleteCompany(change, change.grant, company);
  }

  private async requireUniqueName(
    { tx }: UserChange,
    { id, orgId }: CompanyRow,
    name: string,
  ): Promise<void> {
    const isDuplicate = and(
      eq(companies.orgId, orgId),
      eq(companies.nameKey, nameKey(name)),
      ne(companies.id, id),
    );
    if ((await tx.$count(companies, isDuplicate)) > 0) {
      throw createNameConflict('Another company already has this name.', 'duplicate');
    }
  }

  private notifyEmailChange(
    change: UserChange,
    { id, name, contactEmail }: CompanyRow,
  ): Promise<void> {
    const { displayName } = change.grant;
    const text = contactEmail
      ? `${displayName} changed the contact e-mail of ${name} to ${contactEmail}.`
      : `${displayName} removed the contact e-mail of ${name}.`;
    return this.notifier.notifyViewers(change, change.grant, MANAGERS, [
      { companyId: id, kind: 'status', text },
    ]);
  }
}
