export type QualificationTypeRoutes = {
  QualificationTypes: undefined;
  QualificationTypeForm: { typeId?: string; starterName?: string } | undefined;
  Trades: undefined;
};

export const qualificationTypePaths: Record<keyof QualificationTypeRoutes, string> = {
  QualificationTypes: 'qualification-types',
  QualificationTypeForm: 'qualification-type-form',
  Trades: 'trades',
};
