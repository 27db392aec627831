import { Injectable, type OnModuleInit } from '@nestjs/common';
import type {
  CreateTemplate,
  Page,
  PageQuery,
  Template,
  UpdateTemplate,
} from '@toeboard/contracts';
import { nameKey } from '@toeboard/shared';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Grant } from '../access/grant';
import { matchVisibleTemplates } from '../access/inspection.access';
import type { UserChange } from '../change/change';
import { publishToOrganization } from '../change/publish';
import { ConflictError } from '../common/errors';
import { Database } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { requireVisibleRow } from '../database/rows';
import { templates, templateVersions, type PortalRow } from '../database/schema';
import { PortalService } from '../portal/portal.service';
import { STARTER_TEMPLATES } from './starter-templates';

const TEMPLATE_ORDER = new Keyset({ nameKey: templates.nameKey });

const IS_CURRENT_VERSION = and(
  eq(templateVersions.templateId, templates.id),
  eq(templateVersions.version, templates.currentVersion),
  isNull(templates.deletedAt),
);

type TemplateSummary = Pick<Template, 'name' | 'version'>;

/** Serializes an organization's template writes until the transaction ends. */
async function lockTemplates({ tx, grant }: UserChange): Promise<void> {
  const lockName = `templates/${grant.orgId}`;
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}

async function getCurrentVersion({ tx, grant }: UserChange, id: string): Promise<TemplateSummary> {
  return requireVisibleRow(
    await tx
      .select({ name: templateVersions.name, version: templateVersions.version })
      .from(templates)
      .innerJoin(templateVersions, IS_CURRENT_VERSION)
      .where(and(eq(templates.id, id), matchVisibleTemplates(grant))),
  );
}

/** Stores `input` as the template's current `version`. Version 1 creates the template. */
async function saveVersion(
  { tx, grant, timestamp }: UserChange,
  { id = randomUUID(), name, ...input }: CreateTemplate,
  version: number,
): Promise<Template> {
  const columns = { orgId: grant.orgId, nameKey: nameKey(name), currentVersion: version };
  const hasSameName = and(
    eq(templates.orgId, columns.orgId),
    eq(templates.nameKey, columns.nameKey),
    isNull(templates.deletedAt),
    ne(templates.id, id),
  );
  if ((await tx.$count(templates, hasSameName)) > 0) {
    throw new ConflictError('Another checklist has this name', 'duplicate', 'name');
  }
  if (version === 1) await tx.insert(templates).values({ id, ...columns });
  else await tx.update(templates).set(columns).where(eq(templates.id, id));

  const sections = input.sections.map(({ title, items }) => ({
    title,
    items: items.map((item) => ({ ...item, key: item.key ?? randomUUID() })),
  }));
  await tx
    .insert(templateVersions)
    .values({ templateId: id, version, name, sections, createdAt: timestamp });
  return { id, version, name, sections };
}

@Injectable()
export class TemplateService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly portalService: PortalService,
  ) {}

  onModuleInit(): void {
    this.portalService.onPortalSaved.addHandler((change, portal) =>
      this.addStarterTemplates(change, portal),
    );
  }

  async listTemplates(grant: Grant, query: PageQuery): Promise<Page<Template>> {
    const { name, version, sections } = templateVersions;
    const rows = await this.database.orm
      .select({ id: templates.id, nameKey: templates.nameKey, name, version, sections })
      .from(templates)
      .innerJoin(templateVersions, IS_CURRENT_VERSION)
      .where(and(matchVisibleTemplates(grant), TEMPLATE_ORDER.matchAfterCursor(query)))
      .orderBy(...TEMPLATE_ORDER.orderBy)
      .limit(query.limit + 1);
    return mapPage(TEMPLATE_ORDER.toPage(rows, query), ({ nameKey: _, ...template }) => template);
  }

  async createTemplate(change: UserChange, input: CreateTemplate): Promise<Template> {
    await lockTemplates(change);
    return this.publishVersion(change, input);
  }

  async updateTemplate(change: UserChange, id: string, input: UpdateTemplate): Promise<Template> {
    await lockTemplates(change);
    const before = await getCurrentVersion(change, id);
    if (before.version !== input.version) {
      throw new ConflictError(
        'Someone else has saved this checklist since you opened it. Open it again to see their changes.',
        'stale_version',
      );
    }
    return this.publishVersion(change, { ...input, id }, before);
  }

  async deleteTemplate(change: UserChange, id: string): Promise<void> {
    await lockTemplates(change);
    const before = await getCurrentVersion(change, id);
    await change.tx
      .update(templates)
      .set({ deletedAt: change.timestamp })
      .where(eq(templates.id, id));
    change.recordAudit({ resource: 'template', resourceId: id, label: before.name, before });
    await publishToOrganization(change, change.grant.orgId, 'template');
  }

  private async publishVersion(
    change: UserChange,
    input: CreateTemplate,
    before?: TemplateSummary,
  ): Promise<Template> {
    const template = await saveVersion(change, input, (before?.version ?? 0) + 1);
    const { id, name, version } = template;
    const after = { name, version };
    change.recordAudit({ resource: 'template', resourceId: id, label: name, before, after });
    await publishToOrganization(change, change.grant.orgId, 'template');
    return template;
  }

  /** Deleted templates are counted, so that deleted starters do not return. */
  private async addStarterTemplates(change: UserChange, portal: PortalRow): Promise<void> {
    if (!portal.modules.includes('inspections')) return;
    await lockTemplates(change);
    if ((await change.tx.$count(templates, eq(templates.orgId, portal.orgId))) > 0) return;
    for (const starter of STARTER_TEMPLATES) await saveVersion(change, starter, 1);
    await publishToOrganization(change, change.grant.orgId, 'template');
  }
}
