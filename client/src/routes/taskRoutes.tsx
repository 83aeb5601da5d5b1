export type TaskRouteParams = {
  TaskForm: { taskId?: string; subjectId?: string } | undefined;
  NotificationSettings: undefined;
};

export const taskRoutes = <></>;
