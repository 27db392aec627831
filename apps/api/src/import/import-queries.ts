import type { Import } from '@toeboard/contracts';
import { and, eq } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchVisibleImports } from '../access/import.access';
import type { UserChange } from '../change/change';
import type { Executor } from '../database/database';
import { getSingleRow, requireVisibleRow } from '../database/rows';
import { imports, portals } from '../database/schema';
import { loadRequirementRules } from '../qualification-type/qualification-type-queries';
import type { ImportContext } from './import-context';
import { EMPTY_SUMMARY } from './planning/summary';

export async function getImport(executor: Executor, grant: Grant, id: string): Promise<Import> {
  const { layout, summary, ...fields } = requireVisibleRow(
    await executor
      .select({
        id: imports.id,
        portalId: imports.portalId,
        fileName: imports.fileName,
        state: imports.state,
        progress: imports.progress,
        failureReason: imports.failureReason,
        layout: imports.layout,
        summary: imports.summary,
      })
      .from(imports)
      .where(and(eq(imports.id, id), matchVisibleImports(grant))),
  );
  return { ...fields, ...layout, ...(summary ?? EMPTY_SUMMARY) };
}

/** Throws unless the user may import into `portalId`. */
export async function loadImportContext(
  { tx, grant }: UserChange,
  portalId: string,
): Promise<ImportContext> {
  grant.requirePermission(portalId, 'import.run', 'subcontractors');
  const { orgId, today } = grant;
  const { types } = await loadRequirementRules(tx, orgId);
  const portal = getSingleRow(await tx.select().from(portals).where(eq(portals.id, portalId)));
  return { orgId, portalId, types, customFields: portal.customFields, today };
}
