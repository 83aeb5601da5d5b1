import type { Task } from "@quadmate/common/tasks/task";
import { GradeFormScreen } from "../screens/grades/GradeFormScreen";
import { NotificationSettingsScreen } from "../screens/notifications/NotificationSettingsScreen";
import { TaskFormScreen } from "../screens/tasks/TaskFormScreen";
import { MODAL_OPTIONS, Stack } from "./stack";

export type TaskRouteParams = {
  TaskForm: { taskId?: string; subjectId?: string; type?: Task["type"] } | undefined;
  GradeForm: { gradeId?: string; term?: string } | undefined;
  NotificationSettings: undefined;
};

export const taskRoutes = (
  <>
    <Stack.Screen
      name="TaskForm"
      component={TaskFormScreen}
      options={MODAL_OPTIONS}
      // A reminder that is tapped during an edit opens its own form.
      getId={({ params }) => params?.taskId}
    />
    <Stack.Screen name="GradeForm" component={GradeFormScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </>
);
