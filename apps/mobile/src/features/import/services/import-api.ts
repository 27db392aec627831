import type { Import, ImportMapping, ImportPreview, SheetSelection } from '@toeboard/contracts';
import { defineRead, type Api, type Read } from '../../../shared/api';

type WithImportId<Body> = Body & { importId: string };

export function defineImportRead(importId: string): Read<Import> {
  return defineRead('import', `/imports/${importId}`);
}

export function selectSheet(
  api: Api,
  { importId, ...selection }: WithImportId<SheetSelection>,
): Promise<Import> {
  return api.patch(`/imports/${importId}`, selection);
}

export function previewImport(
  api: Api,
  { importId, ...mapping }: WithImportId<ImportMapping>,
): Promise<ImportPreview> {
  return api.post(`/imports/${importId}/preview`, mapping);
}

export function commitImport(
  api: Api,
  { importId, ...mapping }: WithImportId<ImportMapping>,
): Promise<Import> {
  return api.post(`/imports/${importId}/commit`, mapping);
}
