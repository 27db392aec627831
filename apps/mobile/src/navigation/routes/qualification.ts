export type QualificationRoutes = {
  QualificationForm: { subcontractorId: string; typeId?: string; workerId?: string };
};

export const qualificationPaths: Record<keyof QualificationRoutes, string> = {
  QualificationForm: 'subcontractors/:subcontractorId/add-qualification',
};
