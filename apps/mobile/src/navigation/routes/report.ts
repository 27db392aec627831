export type ReportRoutes = {
  Activity: { portalId: string };
};

export const reportPaths: Record<keyof ReportRoutes, string> = {
  Activity: 'portals/:portalId/activity',
};
