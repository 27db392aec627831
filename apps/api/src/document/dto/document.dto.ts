import {
  confirmReadSchema,
  createDocumentSchema,
  documentFolderSchema,
  documentQuerySchema,
  documentSchema,
  documentVersionSchema,
  pageSchema,
  readRequestSchema,
  setReadRequestSchema,
  updateDocumentSchema,
  versionHistoryEntrySchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class DocumentDto extends createZodDto(documentSchema) {}
export class DocumentPageDto extends createZodDto(pageSchema(documentSchema)) {}
export class DocumentQueryDto extends createZodDto(documentQuerySchema) {}
export class CreateDocumentDto extends createZodDto(createDocumentSchema) {}
export class UpdateDocumentDto extends createZodDto(updateDocumentSchema) {}
export class DocumentFolderPageDto extends createZodDto(pageSchema(documentFolderSchema)) {}
export class DocumentVersionDto extends createZodDto(documentVersionSchema) {}
export class VersionHistoryPageDto extends createZodDto(pageSchema(versionHistoryEntrySchema)) {}
export class ReadRequestDto extends createZodDto(readRequestSchema) {}
export class SetReadRequestDto extends createZodDto(setReadRequestSchema) {}
export class ConfirmReadDto extends createZodDto(confirmReadSchema) {}
