import type {
  CreateTemplate,
  FileReport,
  InspectionDetail,
  Template,
  UpdateTemplate,
} from '@toeboard/contracts';
import type { Api } from '../../../shared/api';
import { defineQueuedWrite } from '../../../shared/offline';
import type { FinishedDraft } from './inspection-draft';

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

export const finishInspectionWrite = defineQueuedWrite(
  'inspection.finish',
  (finished: FinishedDraft) => {
    const { id, templateId, templateVersion, location, subcontractorId, finishedAt } = finished;
    const answers = Object.fromEntries(
      Object.entries(finished.answers).map(([key, { photos, ...answer }]) => [
        key,
        { ...answer, photoKeys: photos.map(({ fileKey }) => fileKey) },
      ]),
    );
    return {
      label: `Inspection "${finished.templateName}" at ${location}`,
      method: 'post',
      route: `/portals/${finished.portalId}/inspections`,
      body: { id, templateId, templateVersion, location, subcontractorId, finishedAt, answers },
      invalidates: ['inspection'],
    };
  },
);
