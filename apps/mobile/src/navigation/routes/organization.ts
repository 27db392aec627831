export type OrganizationRoutes = {
  NewOrganization: undefined;
  OrganizationSettings: undefined;
  OrganizationPeople: undefined;
};

export const organizationPaths: Record<keyof OrganizationRoutes, string> = {
  NewOrganization: 'organization/new',
  OrganizationSettings: 'organization/settings',
  OrganizationPeople: 'organization/people',
};
