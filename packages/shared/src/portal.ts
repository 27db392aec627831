import type { FieldKind, PortalModule, PortalType } from '@toeboard/contracts';

export const PORTAL_TYPE_LABELS: Record<PortalType, string> = {
  client_project: 'Client/Project',
  subcontractor_tracking: 'Subcontractor tracking',
  document_control: 'Document control',
  audit_compliance: 'Audit/Compliance',
  custom: 'Custom',
};

export const MODULE_LABELS: Record<PortalModule, string> = {
  subcontractors: 'Subcontractors',
  documents: 'Documents',
  tasks: 'Tasks',
  chat: 'Chat',
  inspections: 'Inspections',
};

export const FIELD_KIND_LABELS: Record<FieldKind, string> = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  choice: 'Choice',
  'yes-no': 'Yes/No',
};
