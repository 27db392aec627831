export type ReportRoutes = {
  PortalMatrix: { portalId: string };
  OrganizationMatrix: undefined;
};

export const reportPaths: Record<keyof ReportRoutes, string> = {
  PortalMatrix: 'portals/:portalId/matrix',
  OrganizationMatrix: 'matrix',
};
