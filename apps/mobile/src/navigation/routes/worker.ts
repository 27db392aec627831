export type WorkerRoutes = {
  WorkerDetail: { subcontractorId: string; workerId: string; qualificationId?: string };
};

export const workerPaths: Record<keyof WorkerRoutes, string> = {
  WorkerDetail: 'subcontractors/:subcontractorId/workers/:workerId',
};
