export type HazardRoutes = {
  HazardDetail: { hazardId: string };
};

export const hazardPaths: Record<keyof HazardRoutes, string> = {
  HazardDetail: 'hazards/:hazardId',
};
