import type { PortalModule } from '@toeboard/contracts';
import type { SQL, SQLWrapper } from 'drizzle-orm';

/** An id as a value (for a known user) or as a column (when searching for recipients). */
export type IdOperand = string | SQLWrapper;

interface ContactScope {
  subcontractorId: IdOperand;
  companyId: IdOperand;
}

/** The rows of a portal that each role may see. An omitted role sees none. */
export interface RoleConditions {
  manager?: SQL;
  member?: SQL;
  client?: SQL;
  subcontractor?: (contact: ContactScope) => SQL;
}

/**
 * The subject of a visibility rule. A rule is written once against this interface, and answers both
 * "which rows may this user see?" (`Grant`) and "which users may see this row?" (`findViewerIds`).
 */
export interface Viewer {
  userId: IdOperand;
  /**
   * Matches rows whose portal has `module` enabled (null: any portal) and that satisfy the condition
   * for the viewer's role in that portal.
   */
  matchRoles(portalIdColumn: SQLWrapper, module: PortalModule | null, roles: RoleConditions): SQL;
}

export type VisibilityRule = (viewer: Viewer) => SQL;
