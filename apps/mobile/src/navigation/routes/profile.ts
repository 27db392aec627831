export type ProfileRoutes = {
  Devices: undefined;
};

export const profilePaths: Record<keyof ProfileRoutes, string> = {
  Devices: 'profile/devices',
};
