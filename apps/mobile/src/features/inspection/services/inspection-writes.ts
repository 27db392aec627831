import type {
  CreateTemplate,
  FileReport,
  InspectionDetail,
  Template,
  UpdateTemplate,
} from '@toeboard/contracts';
import type { Api } from '../../../shared/api';

export function createTemplate(api: Api, input: CreateTemplate): Promise<Template> {
  return api.post('/inspection-templates', { ...input, id: api.newId() });
}

export function updateTemplate(
  api: Api,
  { templateId, ...body }: UpdateTemplate & { templateId: string },
): Promise<Template> {
  return api.put(`/inspection-templates/${templateId}`, body);
}

export function deleteTemplate(api: Api, templateId: string): Promise<void> {
  return api.delete(`/inspection-templates/${templateId}`);
}

export function fileInspectionReport(
  api: Api,
  { inspectionId, ...body }: Partial<FileReport> & { inspectionId: string },
): Promise<InspectionDetail> {
  return api.post(`/inspections/${inspectionId}/report`, body);
}
