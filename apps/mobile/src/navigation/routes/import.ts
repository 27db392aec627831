export type ImportRoutes = {
  Import: { portalId: string };
  ImportDetail: { portalId: string; importId: string };
};

export const importPaths: Record<keyof ImportRoutes, string> = {
  Import: 'portals/:portalId/import',
  ImportDetail: 'portals/:portalId/imports/:importId',
};
