import { z } from 'zod';
import {
  customFieldInputSchema,
  customFieldSchema,
  customValueSchema,
  fieldKindSchema,
  validateChoices,
} from './custom-field';
import { calendarDateSchema, idSchema, instantSchema, optionalText, requiredText } from './fields';
import { storedFileSchema } from './file';
import { pageQuerySchema } from './page';

export const INSPECTION_LIMITS = {
  sections: 50,
  items: 500,
  photosPerItem: 6,
  photos: 200,
} as const;

/** A `check` is answered with a `CheckResult`, and is the only kind that is scored. */
export const itemKindSchema = z.enum(['check', ...fieldKindSchema.options]);
export type ItemKind = z.infer<typeof itemKindSchema>;

export const checkResultSchema = z.enum(['pass', 'fail', 'not_applicable']);
export type CheckResult = z.infer<typeof checkResultSchema>;

const checklistItemSchema = customFieldSchema.extend({ kind: itemKindSchema });
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

const checklistSectionSchema = z.object({ title: z.string(), items: z.array(checklistItemSchema) });
export type ChecklistSection = z.infer<typeof checklistSectionSchema>;

export const templateSchema = z.object({
  id: idSchema,
  /** Each edit adds a version. A stored version never changes. */
  version: z.number().int(),
  name: z.string(),
  sections: z.array(checklistSectionSchema),
});
export type Template = z.infer<typeof templateSchema>;

/** A new item has no key. An existing item sends its key back, which keeps its failure history. */
export const itemInputSchema = z
  .object({
    ...customFieldInputSchema.shape,
    label: requiredText(200, 'Enter what to check'),
    kind: itemKindSchema.default('check'),
    required: z.boolean().default(true),
  })
  .superRefine(validateChoices);
export type ItemInput = z.infer<typeof itemInputSchema>;

export const sectionTitleSchema = requiredText(80, 'Enter a title');

const sectionInputSchema = z.object({
  title: sectionTitleSchema,
  items: z.array(itemInputSchema).min(1, 'Each section needs at least one item'),
});
export type SectionInput = z.infer<typeof sectionInputSchema>;

function hasDistinctKeys(sections: readonly SectionInput[]): boolean {
  const keys = sections.flatMap(({ items }) => items.flatMap(({ key }) => key ?? []));
  return new Set(keys).size === keys.length;
}

export const createTemplateSchema = z.object({
  id: idSchema.optional(),
  name: requiredText(80, 'Enter a name'),
  sections: z
    .array(sectionInputSchema)
    .min(1, 'Add at least one section')
    .max(INSPECTION_LIMITS.sections, `Use at most ${INSPECTION_LIMITS.sections} sections`)
    .refine(
      (sections) => sections.flatMap(({ items }) => items).length <= INSPECTION_LIMITS.items,
      `Use at most ${INSPECTION_LIMITS.items} items`,
    )
    .refine(hasDistinctKeys, 'Two items have the same key'),
});
export type CreateTemplate = z.infer<typeof createTemplateSchema>;

export const updateTemplateSchema = createTemplateSchema.omit({ id: true }).extend({
  /** The version that was edited. */
  version: z.int32(),
});
export type UpdateTemplate = z.infer<typeof updateTemplateSchema>;

const answerSchema = z.object({
  value: customValueSchema,
  note: z.string(),
  photos: z.array(storedFileSchema),
});
export type Answer = z.infer<typeof answerSchema>;
/** By item key. */
export type Answers = Record<string, Answer>;

const scoreSchema = z.object({
  passedCount: z.number().int(),
  failedCount: z.number().int(),
  /** The percentage of applicable checks that passed. Null if none was applicable. */
  score: z.number().int().nullable(),
});
export type Score = z.infer<typeof scoreSchema>;

export const inspectionSchema = scoreSchema.extend({
  id: idSchema,
  portalId: idSchema,
  templateId: idSchema,
  templateVersion: z.number().int(),
  templateName: z.string(),
  location: z.string(),
  subcontractorId: idSchema.nullable(),
  /** Null while the Subcontractors module is disabled. */
  companyName: z.string().nullable(),
  finishedBy: idSchema,
  inspectorName: z.string(),
  /** By the device's clock. `receivedAt` is by the server's. */
  finishedAt: instantSchema,
  receivedAt: instantSchema,
});
export type Inspection = z.infer<typeof inspectionSchema>;

export const inspectionDetailSchema = inspectionSchema.extend({
  sections: z.array(checklistSectionSchema),
  answers: z.record(z.string(), answerSchema),
  /** The filed report, if the viewer can open it. */
  documentId: idSchema.nullable(),
});
export type InspectionDetail = z.infer<typeof inspectionDetailSchema>;

export const answerNoteSchema = optionalText(500);

const answerInputSchema = z.object({
  value: customValueSchema.default(null),
  note: answerNoteSchema.default(''),
  photoKeys: z
    .array(idSchema)
    .max(
      INSPECTION_LIMITS.photosPerItem,
      `An item holds at most ${INSPECTION_LIMITS.photosPerItem} photos`,
    )
    .default([]),
});

/** An inspection reaches the server once, when it is finished. */
export const createInspectionSchema = z.object({
  id: idSchema.optional(),
  templateId: idSchema,
  templateVersion: z.int32(),
  location: requiredText(120, 'Enter the location'),
  subcontractorId: idSchema.nullable().default(null),
  finishedAt: instantSchema.optional(),
  answers: z
    .record(z.string(), answerInputSchema)
    .refine(
      (answers) =>
        Object.values(answers).flatMap(({ photoKeys }) => photoKeys).length <=
        INSPECTION_LIMITS.photos,
      `An inspection holds at most ${INSPECTION_LIMITS.photos} photos`,
    ),
});
export type CreateInspection = z.infer<typeof createInspectionSchema>;

export const inspectionQuerySchema = pageQuerySchema.extend({
  subcontractorId: idSchema.optional(),
});
export type InspectionQuery = z.infer<typeof inspectionQuerySchema>;

/** `audience` applies to a new document. A report that is filed again keeps its document's. */
export const fileReportSchema = z.object({
  audience: z.enum(['internal', 'portal']).default('internal'),
});
export type FileReport = z.infer<typeof fileReportSchema>;

export const inspectionTrendsSchema = z.object({
  /** Seven-day periods, oldest first. The last one ends today. */
  weeks: z.array(scoreSchema.extend({ endsOn: calendarDateSchema })),
  frequentFailures: z.array(
    z.object({ label: z.string(), templateName: z.string(), failureCount: z.number().int() }),
  ),
  openActionsByAge: z.array(z.object({ minAgeDays: z.number().int(), count: z.number().int() })),
  unverifiedActionCount: z.number().int(),
});
export type InspectionTrends = z.infer<typeof inspectionTrendsSchema>;
