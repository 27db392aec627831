export type WorkerRoutes = {
  Workers: { subcontractorId: string };
  WorkerDetail: { subcontractorId: string; workerId: string; qualificationId?: string };
  WorkerForm: { subcontractorId: string; workerId?: string };
};

export const workerPaths: Record<keyof WorkerRoutes, string> = {
  Workers: 'subcontractors/:subcontractorId/workers',
  WorkerDetail: 'subcontractors/:subcontractorId/workers/:workerId',
  WorkerForm: 'subcontractors/:subcontractorId/worker-form',
};
