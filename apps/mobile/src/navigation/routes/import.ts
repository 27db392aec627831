export type ImportRoutes = {
  Import: { portalId: string };
};

export const importPaths: Record<keyof ImportRoutes, string> = {
  Import: 'portals/:portalId/import',
};
