export type SubcontractorRoutes = {
  SubcontractorDetail: { subcontractorId: string; qualificationId?: string };
  SubcontractorForm: { portalId: string; subcontractorId?: string };
};

export const subcontractorPaths: Record<keyof SubcontractorRoutes, string> = {
  SubcontractorDetail: 'subcontractors/:subcontractorId',
  SubcontractorForm: 'portals/:portalId/subcontractor-form',
};
