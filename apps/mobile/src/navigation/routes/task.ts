export type TaskRoutes = {
  TaskDetail: { taskId: string; commentId?: string };
  TaskForm:
    | {
        portalId?: string;
        taskId?: string;
        title?: string;
        description?: string;
        photoKey?: string;
        subcontractorId?: string;
        documentId?: string;
      }
    | undefined;
};

export const taskPaths: Record<keyof TaskRoutes, string> = {
  TaskDetail: 'tasks/:taskId',
  TaskForm: 'task-form',
};
