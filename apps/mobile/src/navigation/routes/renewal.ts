export type RenewalRoutes = {
  ReviewQueue: undefined;
  RenewalLink: { token: string };
};

export const renewalPaths: Record<keyof RenewalRoutes, string> = {
  ReviewQueue: 'review',
  RenewalLink: 'renew/:token',
};
