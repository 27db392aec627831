export type QualificationRoutes = {
  QualificationTypes: undefined;
  QualificationTypeForm: { typeId?: string; starterName?: string } | undefined;
  Trades: undefined;
  QualificationForm: { subcontractorId: string; typeId?: string; workerId?: string };
};

export const qualificationPaths: Record<keyof QualificationRoutes, string> = {
  QualificationTypes: 'qualification-types',
  QualificationTypeForm: 'qualification-type-form',
  Trades: 'trades',
  QualificationForm: 'subcontractors/:subcontractorId/add-qualification',
};
