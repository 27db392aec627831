import { SQL_TRUE } from '../database/sql';
import type { RoleConditions } from './viewer';

/** Managers and members see every row. Spread it, then add the guest roles. */
export const STAFF_SEE_ALL: RoleConditions = { manager: SQL_TRUE, member: SQL_TRUE };

export const EVERYONE_SEES_ALL: RoleConditions = {
  ...STAFF_SEE_ALL,
  client: SQL_TRUE,
  subcontractor: () => SQL_TRUE,
};
