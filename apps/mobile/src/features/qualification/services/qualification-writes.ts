import type { CreateQualification, Qualification, UpdateQualification } from '@toeboard/contracts';
import { formatRecordLabel } from '@toeboard/shared';
import type { Api } from '../../../shared/api';
import { defineQueuedWrite } from '../../../shared/offline';

interface NewQualification extends CreateQualification {
  id: string;
  subcontractorId: string;
  typeName: string;
  companyName: string;
  workerName?: string;
}

export const addQualificationWrite = defineQueuedWrite(
  'qualification.add',
  ({ subcontractorId, typeName, companyName, workerName, ...body }: NewQualification) => ({
    label: `Add ${formatRecordLabel({ typeName, companyName, workerName })}`,
    method: 'post',
    route: `/subcontractors/${subcontractorId}/qualifications`,
    body,
    invalidates: ['qualification'],
  }),
);

export function reviewQualification(
  api: Api,
  { id, ...decision }: UpdateQualification & { id: string },
): Promise<Qualification> {
  return api.patch(`/qualifications/${id}`, decision);
}
