import type { PortalModule, PortalRole } from '@toeboard/contracts';
import { eq, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { defineQuery, type Placeholders, type StatementBuilder } from '../database/prepared-query';
import { bindValue } from '../database/sql';
import { matchPortalConditions, type Grant } from './grant';
import type { RoleConditions, Viewer } from './viewer';

/** Portals in which every visibility rule yields the same condition. */
interface PortalGroup {
  role: PortalRole;
  modules: PortalModule[];
  subcontractorId: string | null;
  companyId: string | null;
  portalIds: string[];
}

interface GrantValues {
  grant: Grant;
  groups: PortalGroup[];
}

const GRANT_VALUES: Placeholder<string, GrantValues> = sql.placeholder('grantValues');

function groupPortals({ portals }: Grant): PortalGroup[] {
  const groups: PortalGroup[] = [];
  for (const { portalId, role, modules, subcontractorId, companyId } of portals) {
    // `GrantService` gives portals with equal access the same `modules` array. A contact's
    // condition names a subcontractor, so each of their portals is a group of its own.
    const group = groups.find(
      (other) => other.role === role && other.modules === modules && role !== 'subcontractor',
    );
    if (group) group.portalIds.push(portalId);
    else groups.push({ role, modules, subcontractorId, companyId, portalIds: [portalId] });
  }
  return groups;
}

/** All that the text of a statement may depend on. It holds no id. */
type GrantShape = { role: PortalRole; modules: PortalModule[]; isSinglePortal: boolean }[];

/**
 * Stands for every grant of one shape while a statement is built. Each id is a parameter, which is
 * read from the request's own grant when the statement runs.
 */
export class GrantTemplate implements Viewer {
  readonly userId: SQLWrapper = bindValue(GRANT_VALUES, ({ grant }) => grant.userId);
  readonly orgId: SQLWrapper = bindValue(GRANT_VALUES, ({ grant }) => grant.orgId);
  readonly today: SQLWrapper = bindValue(GRANT_VALUES, ({ grant }) => grant.today);
  readonly roles: PortalRole[];

  constructor(private readonly shape: GrantShape) {
    this.roles = shape.map(({ role }) => role);
  }

  matchRoles(portalIdColumn: SQLWrapper, module: PortalModule | null, roles: RoleConditions): SQL {
    const templates = this.shape.map((group, index) => ({
      ...group,
      index,
      subcontractorId: bindValue(GRANT_VALUES, ({ groups }) => groups[index]?.subcontractorId),
      companyId: bindValue(GRANT_VALUES, ({ groups }) => groups[index]?.companyId),
    }));
    return matchPortalConditions(templates, module, roles, (matches) => {
      const joinIds = ({ groups }: GrantValues): string =>
        matches.map(({ index }) => groups[index]?.portalIds.join(',')).join(',');
      // Plain equality lets PostgreSQL use the rest of a composite index for ordering.
      if (matches.length === 1 && matches[0]?.isSinglePortal) {
        return eq(portalIdColumn, bindValue(GRANT_VALUES, joinIds));
      }
      const idArray = bindValue(GRANT_VALUES, (values) => `{${joinIds(values)}}`);
      return sql`${portalIdColumn} = any(${idArray}::uuid[])`;
    });
  }
}

/** One user's access, whether the query is built for a single request or prepared. */
export type GrantOperand = Grant | GrantTemplate;

export interface QueryContext<Values, Variant = void> {
  executor: Executor;
  grant: GrantTemplate;
  placeholders: Placeholders<Values>;
  variant: Variant;
}

/**
 * Defines a read that is built once for each grant shape, `variant` and set of defined values, and then
 * runs as a prepared statement. `variant` holds the options that change the SQL, such as a sort order.
 */
export function defineGrantQuery<Values extends object, Row, Variant = void>(
  build: (context: QueryContext<Values, Variant>) => StatementBuilder<Row>,
): (executor: Executor, grant: Grant, values: Values, variant: Variant) => Promise<Row[]> {
  const runQuery = defineQuery<Values, Row, [GrantShape, Variant]>(
    (executor, placeholders, [shape, variant]) =>
      build({ executor, grant: new GrantTemplate(shape), placeholders, variant }),
  );
  return (executor, grant, values, variant) => {
    const groups = groupPortals(grant);
    const shape: GrantShape = groups.map(({ role, modules, portalIds }) => ({
      role,
      modules,
      isSinglePortal: portalIds.length === 1,
    }));
    return runQuery(executor, { ...values, grantValues: { grant, groups } }, [shape, variant]);
  };
}
