import { TASK_REMINDERS_SETTING } from "@quadmate/common/notifications/notificationSettings";
import { listUndeliveredTasks } from "@quadmate/common/notifications/reminderLog";
import type { Task } from "@quadmate/common/tasks/task";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { IconButton } from "../../components/buttons/IconButton";
import { Icon } from "../../components/icons/Icon";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { useNow } from "../../hooks/useNow";
import { useRecords } from "../../hooks/useRecords";
import { useSetting } from "../../hooks/useSetting";
import { useLocale } from "../../providers/LocaleProvider";
import { useSession } from "../../providers/SessionProvider";
import { getNotificationScheduler } from "../../services/notifications/NotificationScheduler";
import { FLOATING_SHADOW } from "../../theme/theme";
import { formatDeadline } from "./formatNotification";

/** Shows the reminders that the system did not deliver, until they are opened or dismissed. */
export function InAppReminder() {
  const { t } = useTranslation("notifications");
  const navigation = useNavigation();
  const locale = useLocale();
  const scheduler = getNotificationScheduler(useSession());
  const dueTasks = useUndeliveredTasks();
  const [firstTask] = dueTasks;
  const dismissReminders = () => scheduler.dismissReminders(dueTasks);

  if (!firstTask) return null;
  if (dueTasks.length === 1) {
    return (
      <ReminderBanner
        title={firstTask.title}
        message={formatDeadline(firstTask, locale)}
        onOpen={() => navigation.navigate("TaskForm", { taskId: firstTask.id })}
        onDismiss={dismissReminders}
      />
    );
  }
  return (
    <ReminderBanner
      title={t("content.reminders", { count: dueTasks.length })}
      message={joinDetails(...dueTasks.map((task) => task.title))}
      onOpen={() =>
        navigation.navigate(
          "Tabs",
          { screen: "Academics", params: { pane: "tasks" } },
          { pop: true },
        )
      }
      onDismiss={dismissReminders}
    />
  );
}

function useUndeliveredTasks(): Task[] {
  const { permission, reminderLog } = useStore(getNotificationScheduler(useSession()).state);
  const [isEnabled] = useSetting(TASK_REMINDERS_SETTING);
  const tasks = useRecords("tasks");
  const now = useNow();
  if (!isEnabled || !reminderLog) return [];
  return listUndeliveredTasks(reminderLog, tasks, permission === "granted", now);
}

interface ReminderBannerProps {
  title: string;
  message: string;
  onOpen: () => void;
  onDismiss: () => void;
}

function ReminderBanner({ title, message, onOpen, onDismiss }: ReminderBannerProps) {
  const { t } = useTranslation("notifications");
  const insets = useSafeAreaInsets();
  const label = t("inApp.label", { title, message });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <View
      className="absolute left-2 right-2 flex-row items-center rounded-card border border-white/15 bg-hero pr-1.5"
      style={[FLOATING_SHADOW, { top: insets.top + 4 }]}
    >
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => {
          onDismiss();
          onOpen();
        }}
        className="flex-1 flex-row items-center gap-3 p-3 active:opacity-70"
      >
        <View className="size-10 items-center justify-center rounded-xl bg-white/15">
          <Icon name="bell-ring" size={22} color="hero-warning" />
        </View>
        <View className="flex-1">
          <Text bold color="on-hero" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="on-hero-muted" numberOfLines={2}>
            {message}
          </Text>
        </View>
      </Pressable>
      <IconButton icon="close" color="on-hero" label={t("inApp.dismiss")} onPress={onDismiss} />
    </View>
  );
}
