import { TASK_REMINDERS_SETTING } from "@quadmate/common/notifications/notificationSettings";
import {
  REMINDER_OPTIONS,
  resolveTaskTimes,
  type TaskDraft,
} from "@quadmate/common/tasks/taskDraft";
import { useEffect } from "react";
import { useController, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../../components/buttons/Chip";
import { Banner } from "../../components/feedback/Banner";
import { DateField, TimeField } from "../../components/inputs/DateTimeFields";
import { Field } from "../../components/inputs/Field";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useNow } from "../../hooks/useNow";
import { useSetting } from "../../hooks/useSetting";
import { useLocale } from "../../providers/LocaleProvider";

export function ReminderFields({ form: { control, trigger } }: { form: UseFormReturn<TaskDraft> }) {
  const { t } = useTranslation("tasks");
  const { formatDate, formatTime } = useLocale();
  const now = useNow();
  const { field, fieldState } = useController({ control, name: "reminder" });
  const { dueAt, remindAt } = useWatch({
    control,
    compute: (draft: TaskDraft) => resolveTaskTimes(draft),
  });
  const isUpcoming = remindAt !== null && remindAt > now;
  const hint =
    isUpcoming && field.value !== "custom"
      ? t("form.reminderHint", { date: formatDate(remindAt), time: formatTime(remindAt) })
      : undefined;

  // The reminder's validity depends on four other fields.
  useEffect(() => {
    void trigger("reminder");
  }, [dueAt, remindAt, trigger]);

  return (
    <>
      <Field label={t("form.reminder")} hint={hint} error={fieldState.error?.message}>
        <View className="flex-row flex-wrap gap-x-2">
          {REMINDER_OPTIONS.map((option) => (
            <Chip
              key={option}
              label={t(`form.reminderOptions.${option}`)}
              isSelected={option === field.value}
              onPress={() => field.onChange(option)}
            />
          ))}
        </View>
        {field.value === "custom" && (
          <View className="flex-row gap-3 pt-1">
            <DateField
              control={control}
              name="remindDate"
              label={t("form.remindDate")}
              dateStyle="medium"
              className="flex-1"
            />
            <TimeField
              control={control}
              name="remindTime"
              label={t("form.remindTime")}
              className="flex-1"
            />
          </View>
        )}
      </Field>
      {isUpcoming && <DeliveryNotice />}
    </>
  );
}

/** Explains why the reminder would not arrive as a notification. */
function DeliveryNotice() {
  const { t } = useTranslation(["tasks", "notifications"]);
  const { permission, enableNotifications } = useNotificationPermission();
  const [isEnabled, saveIsEnabled] = useSetting(TASK_REMINDERS_SETTING);
  if (isEnabled && permission !== "blocked") return null;

  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t(isEnabled ? "notifications:permission.inAppOnly" : "form.remindersDisabled")}
      action={{
        label: t("notifications:permission.turnOn"),
        onPress: isEnabled ? enableNotifications : () => saveIsEnabled(true),
      }}
    />
  );
}
