export type OrganizationRoutes = {
  OrganizationSettings: undefined;
};

export const organizationPaths: Record<keyof OrganizationRoutes, string> = {
  OrganizationSettings: 'organization',
};
