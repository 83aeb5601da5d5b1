import type { Task } from "@quadmate/common/tasks/task";
import {
  findReminderError,
  resolveTaskTimes,
  taskDraftSchema,
  type TaskDraft,
} from "@quadmate/common/tasks/taskDraft";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/feedback/showToast";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSession } from "../../providers/SessionProvider";

export function useTaskForm(initialDraft: TaskDraft, savedTask: Task | undefined) {
  const { t } = useTranslation(["tasks", "notifications"]);
  const { records, services } = useSession();
  const { requestPermission } = useNotificationPermission();
  // Generated once, so that a double tap on Save writes one task.
  const [taskId] = useState(() => savedTask?.id ?? services.generateId());

  const schema = taskDraftSchema.superRefine((draft, context) => {
    const error = findReminderError(resolveTaskTimes(draft, savedTask), Date.now(), savedTask);
    if (!error) return;
    context.addIssue({ code: "custom", path: ["reminder"], message: t(`form.${error}`) });
  });
  const form = useSchemaForm(schema, initialDraft);
  const leaveForm = useDiscardGuard(form.formState.isDirty);

  const [requestReminderPermission] = useAsyncAction(async () => {
    if ((await requestPermission()) === "granted") return;
    showToast({ message: t("notifications:permission.inAppOnly"), icon: "bell-off-outline" });
  });

  function saveTask(draft: TaskDraft) {
    const { title, type, subjectId, done } = draft;
    const { dueAt, remindAt } = resolveTaskTimes(draft, savedTask);
    records.saveRecord("tasks", { id: taskId, title, type, subjectId, done, dueAt, remindAt });
    leaveForm();
    if (remindAt !== null && remindAt !== savedTask?.remindAt) void requestReminderPermission();
  }

  return { form, saveTask, leaveForm };
}
