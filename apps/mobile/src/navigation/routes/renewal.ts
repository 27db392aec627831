export type RenewalRoutes = {
  RenewalLink: { token: string };
};

export const renewalPaths: Record<keyof RenewalRoutes, string> = {
  RenewalLink: 'renew/:token',
};
