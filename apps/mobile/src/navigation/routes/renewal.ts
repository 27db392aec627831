export type RenewalRoutes = {
  ReviewQueue: undefined;
  ReviewRecord: { qualificationId: string };
  ExpiringList: undefined;
  RenewalLink: { token: string };
};

export const renewalPaths: Record<keyof RenewalRoutes, string> = {
  ReviewQueue: 'review',
  ReviewRecord: 'review/:qualificationId',
  ExpiringList: 'expiring',
  RenewalLink: 'renew/:token',
};
