export type DocumentRoutes = {
  DocumentViewer: { documentId: string; commentId?: string };
};

export const documentPaths: Record<keyof DocumentRoutes, string> = {
  DocumentViewer: 'documents/:documentId',
};
