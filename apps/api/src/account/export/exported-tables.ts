import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import * as schema from '../../database/schema';
import { matchAll, matchExisting } from '../../database/sql';

export interface ExportedTable {
  table: PgTable;
  /** Matches the rows that belong to `orgId`. */
  matchRows(orgId: string): SQL;
  /** By property name: an expression that replaces a column's value, or null to omit the column. */
  overrides?: Record<string, SQL | null>;
  /** A unique sort key. Defaults to the primary key. */
  sortColumns?: PgColumn[];
}

function scopeByOrganization(orgIdColumn: PgColumn): ExportedTable {
  return { table: orgIdColumn.table, matchRows: (orgId) => eq(orgIdColumn, orgId) };
}

/** Returns a function that scopes a table by its foreign key to `parentId`. */
function createChildScope(
  parentId: PgColumn,
  parent: ExportedTable,
): (foreignKey: PgColumn) => ExportedTable {
  return (foreignKey) => ({
    table: foreignKey.table,
    matchRows: (orgId) =>
      matchExisting(parent.table, eq(parentId, foreignKey), parent.matchRows(orgId)),
  });
}

const {
  channels,
  documents,
  files,
  inspections,
  messages,
  portals,
  subcontractors,
  tasks,
  templates,
} = schema;
const scopeByPortal = createChildScope(portals.id, scopeByOrganization(portals.orgId));
const scopeBySubcontractor = createChildScope(
  subcontractors.id,
  scopeByOrganization(subcontractors.orgId),
);
const scopeByDocument = createChildScope(documents.id, scopeByOrganization(documents.orgId));
const scopeByTask = createChildScope(tasks.id, scopeByOrganization(tasks.orgId));
const scopeByTemplate = createChildScope(templates.id, scopeByOrganization(templates.orgId));
const scopeByInspection = createChildScope(inspections.id, scopeByPortal(inspections.portalId));
const scopeByChannel = createChildScope(channels.id, scopeByPortal(channels.portalId));

/** An upload that no record references yet is private to its uploader. */
export function matchExportedFiles(orgId: string): SQL {
  return matchAll(eq(files.orgId, orgId), eq(files.isAttached, true));
}

/** Every table must be listed here or among the exclusions in test/account-export.test.ts. */
export const EXPORTED_TABLES: readonly ExportedTable[] = [
  scopeByOrganization(schema.organizations.id),
  // `authId` would link a person across organizations.
  { ...scopeByOrganization(schema.users.orgId), overrides: { authId: null } },
  scopeByOrganization(portals.orgId),
  scopeByOrganization(schema.portalMembers.orgId),
  scopeByOrganization(schema.invites.orgId),
  scopeByOrganization(schema.inviteAddresses.orgId),
  scopeByOrganization(schema.teams.orgId),
  scopeByOrganization(schema.teamMembers.orgId),

  scopeByOrganization(schema.trades.orgId),
  scopeByOrganization(schema.qualificationTypes.orgId),
  scopeByOrganization(schema.companies.orgId),
  scopeByOrganization(subcontractors.orgId),
  scopeByOrganization(schema.qualifications.orgId),
  // A card id is enough to print a card that passes the gate.
  {
    ...scopeByOrganization(schema.workers.orgId),
    overrides: { cardId: null, withdrawnCardIds: null },
  },
  scopeByPortal(schema.gateChecks.portalId),
  scopeBySubcontractor(schema.renewalRequests.subcontractorId),
  scopeByPortal(schema.chasingPortals.portalId),

  scopeByOrganization(documents.orgId),
  scopeByDocument(schema.documentVersions.docId),
  scopeByDocument(schema.documentConfirmations.docId),
  scopeByOrganization(schema.documentReadRequests.orgId),
  { table: files, matchRows: matchExportedFiles, overrides: { storageKey: null } },

  scopeByOrganization(tasks.orgId),
  scopeByTask(schema.taskPhotos.taskId),
  scopeByTask(schema.taskEvents.taskId),
  scopeByOrganization(schema.comments.orgId),
  scopeByPortal(channels.portalId),
  { ...scopeByChannel(messages.channelId), sortColumns: [messages.channelId, messages.position] },

  scopeByOrganization(templates.orgId),
  scopeByTemplate(schema.templateVersions.templateId),
  scopeByPortal(inspections.portalId),
  scopeByInspection(schema.inspectionPhotos.inspectionId),
  scopeByInspection(schema.filedReports.inspectionId),
  scopeByPortal(schema.hazards.portalId),
  scopeByPortal(schema.correctiveActions.portalId),

  {
    ...scopeByOrganization(schema.auditEntries.orgId),
    overrides: {
      before: sql`${schema.auditEntries.before} - 'cardId'`,
      after: sql`${schema.auditEntries.after} - 'cardId'`,
    },
  },
];
