import type { CustomFieldInput, FieldKind, PortalModule, PortalType } from '@toeboard/contracts';

interface PortalPreset {
  modules: PortalModule[];
  customFields: CustomFieldInput[];
}

// Preset fields are optional, so that a preset never blocks adding or importing a subcontractor.
function createField(label: string, kind: FieldKind, options: string[] = []): CustomFieldInput {
  return { label, kind, options, required: false };
}

/** The builder's initial modules and custom fields for each portal type. */
export const PORTAL_PRESETS: Record<PortalType, PortalPreset> = {
  client_project: {
    modules: ['subcontractors', 'documents', 'tasks', 'chat'],
    customFields: [createField('Contract number', 'text'), createField('Start on site', 'date')],
  },
  subcontractor_tracking: {
    modules: ['subcontractors', 'documents', 'tasks'],
    customFields: [
      createField('Risk level', 'choice', ['Low', 'Medium', 'High']),
      createField('Crew size', 'number'),
      createField('Site induction done', 'yes-no'),
    ],
  },
  document_control: { modules: ['documents', 'tasks'], customFields: [] },
  audit_compliance: {
    modules: ['subcontractors', 'documents', 'tasks', 'inspections'],
    customFields: [createField('Last audit', 'date')],
  },
  custom: { modules: [], customFields: [] },
};
