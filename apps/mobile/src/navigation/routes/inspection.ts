export type InspectionRoutes = {
  Inspection: { inspectionId: string };
};

export const inspectionPaths: Record<keyof InspectionRoutes, string> = {
  Inspection: 'inspections/:inspectionId',
};
