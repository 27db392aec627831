export type InspectionRoutes = {
  /** In progress on this device, or finished. */
  Inspection: { inspectionId: string };
  StartInspection: { portalId: string; subcontractorId?: string };
  InspectionTrends: { portalId: string };
  CorrectiveActions: { portalId: string };
  Templates: undefined;
  TemplateForm: { templateId?: string } | undefined;
};

export const inspectionPaths: Record<keyof InspectionRoutes, string> = {
  Inspection: 'inspections/:inspectionId',
  StartInspection: 'portals/:portalId/inspections/new',
  InspectionTrends: 'portals/:portalId/inspections/trends',
  CorrectiveActions: 'portals/:portalId/actions',
  Templates: 'checklists',
  TemplateForm: 'checklists/edit',
};
