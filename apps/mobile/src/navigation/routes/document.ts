export type DocumentRoutes = {
  DocumentViewer: { documentId: string; commentId?: string };
  DocumentReaders: { documentId: string };
  DocumentBin: { portalId: string };
  Downloads: undefined;
};

export const documentPaths: Record<keyof DocumentRoutes, string> = {
  DocumentViewer: 'documents/:documentId',
  DocumentReaders: 'documents/:documentId/readers',
  DocumentBin: 'portals/:portalId/bin',
  Downloads: 'downloads',
};
