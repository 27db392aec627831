export type GateRoutes = {
  GateCheck: { portalId: string };
};

export const gatePaths: Record<keyof GateRoutes, string> = {
  GateCheck: 'portals/:portalId/gate',
};
