export type ActivityRoutes = {
  PortalActivity: { portalId: string };
  OrganizationActivity: undefined;
};

export const activityPaths: Record<keyof ActivityRoutes, string> = {
  PortalActivity: 'portals/:portalId/activity',
  OrganizationActivity: 'activity',
};
