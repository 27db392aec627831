export type QualificationRoutes = {
  QualificationTypes: undefined;
  QualificationForm: { subcontractorId: string; typeId?: string; workerId?: string };
};

export const qualificationPaths: Record<keyof QualificationRoutes, string> = {
  QualificationTypes: 'qualification-types',
  QualificationForm: 'subcontractors/:subcontractorId/add-qualification',
};
