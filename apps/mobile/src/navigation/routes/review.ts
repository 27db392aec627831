export type ReviewRoutes = {
  ReviewQueue: undefined;
  ReviewRecord: { qualificationId: string };
  ExpiringList: undefined;
};

export const reviewPaths: Record<keyof ReviewRoutes, string> = {
  ReviewQueue: 'review',
  ReviewRecord: 'review/:qualificationId',
  ExpiringList: 'expiring',
};
