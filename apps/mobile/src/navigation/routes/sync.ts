export type SyncRoutes = {
  UnsentWork: undefined;
};

export const syncPaths: Record<keyof SyncRoutes, string> = {
  UnsentWork: 'unsent',
};
