import type { SQL } from 'drizzle-orm';
import { imports } from '../database/schema';
import { SQL_TRUE } from '../database/sql';
import type { Viewer } from './viewer';

export function matchVisibleImports(viewer: Viewer): SQL {
  return viewer.matchRoles(imports.portalId, 'subcontractors', { manager: SQL_TRUE });
}
