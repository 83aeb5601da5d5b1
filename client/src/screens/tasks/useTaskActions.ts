import type { Task } from "@quadmate/common/tasks/task";
import { useTranslation } from "react-i18next";
import { showUndoToast } from "../../components/feedback/showToast";
import { playImpactHaptic } from "../../platform/haptics";
import { useSession } from "../../providers/SessionProvider";

export function useTaskActions() {
  const { t } = useTranslation("tasks");
  const { records } = useSession();

  function toggleDone(task: Task): void {
    playImpactHaptic();
    const undo = records.saveRecord("tasks", { ...task, done: !task.done });
    showUndoToast(t(task.done ? "toasts.reopened" : "toasts.done", { title: task.title }), undo);
  }

  function deleteTask(task: Task): void {
    showUndoToast(
      t("toasts.deleted", { title: task.title }),
      records.removeRecord("tasks", task.id),
    );
  }

  return { toggleDone, deleteTask };
}
