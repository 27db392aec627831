import { z } from 'zod';
import { idSchema, instantSchema, optionalText, requiredText } from './fields';
import { storedFileSchema } from './file';
import { LIMITS } from './limits';
import { searchPageQuerySchema } from './page';

const MAX_FOLDER_LENGTH = 120;
const MAX_TAG_LENGTH = 50;
const MAX_READ_REQUEST_IDS = 2000;

/** How long a deleted document can be restored. */
export const BIN_RETENTION_DAYS = 30;

/** Narrowest first: each audience adds readers to the one before it. */
export const audienceSchema = z.enum(['internal', 'company', 'portal', 'everyone']);
export type Audience = z.infer<typeof audienceSchema>;

export const documentVersionSchema = storedFileSchema.extend({
  docId: idSchema,
  version: z.number().int(),
  sha256: z.string(),
  /** Null until the thumbnail is rendered, and for a file that cannot be rendered. */
  thumbnailKey: idSchema.nullable(),
  /** Null for a file that came through a public link or that the server generated. */
  uploadedBy: idSchema.nullable(),
  uploadedAt: instantSchema,
});
export type DocumentVersion = z.infer<typeof documentVersionSchema>;

export const versionHistoryEntrySchema = documentVersionSchema.extend({
  /** Null when the viewer may not see the uploader. */
  uploaderName: z.string().nullable(),
});
export type VersionHistoryEntry = z.infer<typeof versionHistoryEntrySchema>;

export const documentSchema = z.object({
  id: idSchema,
  portalId: idSchema,
  /** Empty for a document that is in no folder. */
  folder: z.string(),
  title: z.string(),
  tags: z.array(z.string()),
  /** Also null when the viewer may not see the linked subcontractor, as is `companyName`. */
  subcontractorId: idSchema.nullable(),
  companyName: z.string().nullable(),
  audience: audienceSchema,
  /** Evidence keeps the `company` audience and its subcontractor. */
  isEvidence: z.boolean(),
  /** 0 until the first file arrives. Until then only the creator sees the document. */
  currentVersion: z.number().int(),
  latestVersion: documentVersionSchema.nullable(),
  /** The viewer's state for the current version. Null unless they were asked to read it. */
  readState: z.enum(['requested', 'confirmed']).nullable(),
  createdBy: idSchema.nullable(),
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
  /** Set on a search result that matched only inside the PDF. */
  contentMatch: z.object({ pageNumber: z.number().int(), snippet: z.string() }).optional(),
});
export type Document = z.infer<typeof documentSchema>;

export const documentFieldsSchema = z.object({
  title: requiredText(LIMITS.titleLength, 'Enter a title'),
  folder: optionalText(MAX_FOLDER_LENGTH),
  tags: z
    .array(requiredText(MAX_TAG_LENGTH, 'Enter a tag'))
    .max(LIMITS.tags, `Use at most ${LIMITS.tags} tags`),
  subcontractorId: idSchema.nullable(),
  audience: audienceSchema,
});
export type DocumentFields = z.infer<typeof documentFieldsSchema>;

export const updateDocumentSchema = documentFieldsSchema.partial();
export type UpdateDocument = z.infer<typeof updateDocumentSchema>;

export const createDocumentSchema = updateDocumentSchema.extend({
  id: idSchema.optional(),
  title: documentFieldsSchema.shape.title,
  isEvidence: z.boolean().optional(),
});
export type CreateDocument = z.infer<typeof createDocumentSchema>;

/** Returns the error for `subcontractorId` when `audience` needs one. */
export function getAudienceError(
  fields: Pick<DocumentFields, 'audience' | 'subcontractorId'>,
): string | undefined {
  const lacksCompany = fields.audience === 'company' && !fields.subcontractorId;
  return lacksCompany ? 'Choose the company that may see this' : undefined;
}

export const documentQuerySchema = searchPageQuerySchema.extend({
  folder: optionalText(MAX_FOLDER_LENGTH).optional(),
  subcontractorId: idSchema.optional(),
});
export type DocumentQuery = z.infer<typeof documentQuerySchema>;

export const documentFolderSchema = z.object({ name: z.string(), documentCount: z.number().int() });
export type DocumentFolder = z.infer<typeof documentFolderSchema>;

export const setReadRequestSchema = z.object({
  userIds: z.array(idSchema).max(MAX_READ_REQUEST_IDS).default([]),
  teamIds: z.array(idSchema).max(MAX_READ_REQUEST_IDS).default([]),
});
export type SetReadRequest = z.infer<typeof setReadRequestSchema>;

const documentReaderSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  /** When they confirmed the current version. */
  confirmedAt: instantSchema.nullable(),
  /** The highest version that they confirmed. */
  confirmedVersion: z.number().int().nullable(),
  /** False for someone who cannot open the document, such as a team member outside the portal. */
  hasAccess: z.boolean(),
});
export type DocumentReader = z.infer<typeof documentReaderSchema>;

export const readRequestSchema = z.object({
  version: z.number().int(),
  userIds: z.array(idSchema),
  teamIds: z.array(idSchema),
  /** The users in `userIds` and the current members of `teamIds`, by name. */
  readers: z.array(documentReaderSchema),
});
export type ReadRequest = z.infer<typeof readRequestSchema>;

/** Names the version that was read, since a queued confirmation can arrive after a newer one. */
export const confirmReadSchema = z.object({ version: z.int32().min(1) });
