import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  type Answers,
  type ChecklistSection,
  type CreateInspection,
  type CreateItemAction,
  type Inspection,
  type InspectionDetail,
  type InspectionQuery,
  type Page,
  type StoredFile,
  type TaskDetail,
} from '@toeboard/contracts';
import {
  describeScore,
  findItemsWithResult,
  getCheckResult,
  getValueSchema,
  listItems,
  scoreChecklist,
} from '@toeboard/shared';
import { clamp } from 'date-fns/clamp';
import { and, eq } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import {
  matchVisibleInspectionPhotos,
  matchVisibleInspections,
  matchVisibleTemplates,
} from '../access/inspection.access';
import { findViewerIds } from '../access/recipients';
import type { UserChange } from '../change/change';
import { publishToPortal } from '../change/publish';
import { InvalidFieldError } from '../common/errors';
import { Database } from '../database/database';
import { getSingleRow, requireVisibleRow } from '../database/rows';
import { inspectionPhotos, inspections, templates, templateVersions } from '../database/schema';
import { NotificationTargets } from '../notification/notification-targets';
import { NotificationService } from '../notification/notification.service';
import { FileService } from '../storage/file.service';
import { requireVisibleSubcontractor } from '../subcontractor/subcontractor-queries';
import { CorrectiveActionService } from '../task/corrective-action.service';
import { getInspection, listInspections } from './inspection-queries';

/** Loads the version that the device answered, which an edit or a deletion may have superseded. */
async function getAnsweredVersion(
  { tx, grant }: UserChange,
  { templateId, templateVersion }: CreateInspection,
): Promise<{ sections: ChecklistSection[]; createdAt: string }> {
  return requireVisibleRow(
    await tx
      .select({ sections: templateVersions.sections, createdAt: templateVersions.createdAt })
      .from(templateVersions)
      .innerJoin(templates, eq(templates.id, templateVersions.templateId))
      .where(
        and(
          eq(templates.id, templateId),
          eq(templateVersions.version, templateVersion),
          matchVisibleTemplates(grant),
        ),
      ),
  );
}

/** Returns an answer for every item of `sections`, or throws on the first invalid one. */
function parseAnswers(
  sections: readonly ChecklistSection[],
  inputs: CreateInspection['answers'],
  photos: readonly StoredFile[],
): Answers {
  const answers: Answers = {};
  for (const item of listItems(sections)) {
    const input = inputs[item.key];
    const result = getValueSchema(item).safeParse(input?.value);
    if (!result.success) {
      const message = result.error.issues.map((issue) => issue.message).join('. ');
      throw new InvalidFieldError(`answers.${item.key}.value`, message);
    }
    answers[item.key] = {
      value: result.data,
      note: input?.note ?? '',
      photos: photos.filter(({ fileKey }) => input?.photoKeys.includes(fileKey)),
    };
  }
  const unknownKey = Object.keys(inputs).find((key) => !Object.hasOwn(answers, key));
  if (unknownKey !== undefined) {
    throw new InvalidFieldError(`answers.${unknownKey}`, 'This checklist has no such item');
  }
  return answers;
}

@Injectable()
export class InspectionService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly fileService: FileService,
    private readonly actions: CorrectiveActionService,
    private readonly notifications: NotificationService,
    private readonly targets: NotificationTargets,
  ) {}

  onModuleInit(): void {
    this.targets.registerTarget('inspection', {
      table: inspections,
      rule: matchVisibleInspections,
    });
    this.fileService.registerReference({
      column: inspectionPhotos.fileKey,
      matchVisible: matchVisibleInspectionPhotos,
    });
  }

  listInspections(
    grant: Grant,
    portalId: string,
    query: InspectionQuery,
  ): Promise<Page<Inspection>> {
    const portalGrant = grant.restrictToPortal(portalId, 'inspections');
    return listInspections(this.database.orm, portalGrant, query);
  }

  getInspection(grant: Grant, inspectionId: string): Promise<InspectionDetail> {
    return getInspection(this.database.orm, grant, inspectionId);
  }

  async createInspection(
    change: UserChange,
    portalId: string,
    input: CreateInspection,
  ): Promise<InspectionDetail> {
    const { tx, grant, now } = change;
    grant.requirePermission(portalId, 'inspection.run', 'inspections');
    if (input.subcontractorId) {
      await requireVisibleSubcontractor(change, portalId, input.subcontractorId);
    }
    const { sections, createdAt } = await getAnsweredVersion(change, input);
    const photoKeys = Object.values(input.answers).flatMap((answer) => answer.photoKeys);
    const photos = await this.fileService.attachPhotos(change, photoKeys);
    const answers = parseAnswers(sections, input.answers, photos);
    const { passedCount, failedCount } = scoreChecklist({ sections, answers });
    const failedItems = findItemsWithResult({ sections, answers }, 'fail');

    const { id } = getSingleRow(
      await tx
        .insert(inspections)
        .values({
          ...input,
          portalId,
          answers,
          passedCount,
          failedCount,
          failedItems: Object.fromEntries(failedItems.map(({ key, label }) => [key, label])),
          finishedBy: grant.userId,
          // The device's clock can be wrong, but the inspection happened between these server times.
          finishedAt: clamp(input.finishedAt ?? now, { start: createdAt, end: now }).toISOString(),
          receivedAt: change.timestamp,
        })
        .returning({ id: inspections.id }),
    );
    const photoRows = photos.map(({ fileKey }) => ({ fileKey, inspectionId: id }));
    if (photoRows.length > 0) await tx.insert(inspectionPhotos).values(photoRows);

    const inspection = await getInspection(tx, grant, id);
    await this.publishInspection(change, inspection);
    return inspection;
  }

  async createAction(
    change: UserChange,
    inspectionId: string,
    { itemKey, ...task }: CreateItemAction,
  ): Promise<TaskDetail> {
    const { portalId, sections, answers } = await getInspection(
      change.tx,
      change.grant,
      inspectionId,
    );
    const item = listItems(sections).find(({ key }) => key === itemKey);
    if (!item || getCheckResult(item, answers[itemKey]?.value) !== 'fail') {
      throw new InvalidFieldError('itemKey', 'Only a failed item can have a corrective action');
    }
    return this.actions.createAction(change, { portalId, inspectionId, itemKey }, task);
  }

  private async publishInspection(change: UserChange, inspection: Inspection): Promise<void> {
    const { tx, grant } = change;
    const { id, portalId, templateName, location, passedCount, failedCount } = inspection;
    change.recordAudit({
      resource: 'inspection',
      resourceId: id,
      portalId,
      label: templateName,
      after: { location, passedCount, failedCount },
    });
    const row = { table: inspections, id, rule: matchVisibleInspections };
    await publishToPortal(change, { portalId, row }, 'inspection', id);
    await this.notifications.createNotifications(change, grant, [
      {
        portalId,
        kind: 'status',
        targetType: 'inspection',
        targetId: id,
        userIds: await findViewerIds(tx, portalId, { row, roles: ['manager', 'subcontractor'] }),
        text: `${grant.displayName} finished "${templateName}" at ${location}. ${describeScore(inspection)}`,
      },
    ]);
  }
}
