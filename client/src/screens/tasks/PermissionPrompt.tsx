import { TASK_REMINDERS_SETTING } from "@quadmate/common/notifications/notificationSettings";
import { hasUpcomingReminder, type Task } from "@quadmate/common/tasks/task";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useSetting } from "../../hooks/useSetting";

/** Offers the system prompt on a device that received its reminders through sync. */
export function PermissionPrompt({ tasks, now }: { tasks: readonly Task[]; now: number }) {
  const { t } = useTranslation("notifications");
  const { permission, enableNotifications } = useNotificationPermission();
  const [isEnabled] = useSetting(TASK_REMINDERS_SETTING);
  const hasReminders = isEnabled && tasks.some((task) => hasUpcomingReminder(task, now));
  if (permission !== "requestable" || !hasReminders) return null;

  return (
    <Banner
      tone="accent"
      icon="bell-off-outline"
      message={t("permission.requestable.title")}
      action={{ label: t("permission.turnOn"), onPress: enableNotifications }}
      className="mt-2"
    />
  );
}
