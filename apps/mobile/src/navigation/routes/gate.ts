export type GateRoutes = {
  GateCheck: { portalId: string };
  GateLog: { portalId: string };
};

export const gatePaths: Record<keyof GateRoutes, string> = {
  GateCheck: 'portals/:portalId/gate',
  GateLog: 'portals/:portalId/gate-log',
};
