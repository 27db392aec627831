import type {
  CreateQualification,
  CreateQualificationType,
  CreateSubcontractor,
  CreateWorker,
  Portal,
  Qualification,
  QualificationType,
  Subcontractor,
  Worker,
} from '@toeboard/contracts';
import type { ApiClient } from './api-client';

export function createQualificationType(
  admin: ApiClient,
  fields: Partial<CreateQualificationType> = {},
): Promise<QualificationType> {
  return admin.post('/qualification-types', {
    name: 'Working at Heights',
    required: true,
    ...fields,
  });
}

export function addSubcontractor(
  manager: ApiClient,
  portal: Pick<Portal, 'id'>,
  fields: Partial<CreateSubcontractor> = {},
): Promise<Subcontractor> {
  return manager.post(`/portals/${portal.id}/subcontractors`, {
    companyName: 'Apex Scaffold',
    ...fields,
  });
}

export function addWorker(
  user: ApiClient,
  subcontractor: Pick<Subcontractor, 'id'>,
  fields: Partial<CreateWorker> = {},
): Promise<Worker> {
  return user.post(`/subcontractors/${subcontractor.id}/workers`, {
    name: 'Lead Scaffolder',
    ...fields,
  });
}

/** Defaults to an approved record that is valid from 2020 through 2099. */
export function addQualification(
  user: ApiClient,
  subcontractor: Pick<Subcontractor, 'id'>,
  type: Pick<QualificationType, 'id'>,
  fields: Partial<CreateQualification> = {},
): Promise<Qualification> {
  return user.post(`/subcontractors/${subcontractor.id}/qualifications`, {
    typeId: type.id,
    issuedOn: '2020-01-01',
    expiresOn: '2099-12-31',
    state: 'approved',
    ...fields,
  });
}
