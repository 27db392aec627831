export type HazardRoutes = {
  Hazards: { portalId: string; filter?: 'new' };
  HazardForm: { portalId: string };
  HazardDetail: { hazardId: string };
};

export const hazardPaths: Record<keyof HazardRoutes, string> = {
  Hazards: 'portals/:portalId/hazards',
  HazardForm: 'portals/:portalId/hazards/new',
  HazardDetail: 'hazards/:hazardId',
};
