import { DAY_MS } from "@quadmate/common/dates/durations";
import { hasUpcomingReminder, type Task } from "@quadmate/common/tasks/task";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Badge } from "../../components/feedback/Badge";
import { Icon } from "../../components/icons/Icon";
import { CheckMark } from "../../components/lists/SelectionRows";
import { Text } from "../../components/text/Text";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useRecord } from "../../hooks/useRecords";
import { useDialogs } from "../../providers/DialogProvider";
import { useLocale } from "../../providers/LocaleProvider";
import { useTheme } from "../../providers/ThemeProvider";
import { formatDuration } from "../../translations/formatDuration";
import { formatDueTime } from "./formatDueTime";
import { useTaskActions } from "./useTaskActions";

interface TaskRowProps {
  task: Task;
  now: number;
}

export const TaskRow = memo(function TaskRow({ task, now }: TaskRowProps) {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { toggleDone, deleteTask } = useTaskActions();
  const openTask = () => navigation.navigate("TaskForm", { taskId: task.id });

  function showTaskMenu() {
    showMenu({
      title: task.title,
      items: [
        {
          label: t(task.done ? "menu.markOpen" : "menu.markDone"),
          icon: task.done ? "undo" : "check",
          onPress: () => toggleDone(task),
        },
        { label: t("form.editTitle"), icon: "pencil-outline", onPress: openTask },
        {
          label: t("menu.delete"),
          icon: "trash-can-outline",
          isDestructive: true,
          onPress: () => deleteTask(task),
        },
      ],
    });
  }

  return (
    <View className="flex-row">
      <Pressable
        role="checkbox"
        aria-checked={task.done}
        aria-label={t("row.doneLabel", { title: task.title })}
        onPress={() => toggleDone(task)}
        className="justify-center pl-4 pr-3 active:opacity-60"
      >
        <CheckMark isChecked={task.done} />
      </Pressable>
      <Pressable
        role="button"
        onPress={openTask}
        onLongPress={showTaskMenu}
        className="flex-1 flex-row items-center gap-2 py-3 pr-4 active:opacity-60"
      >
        <View className="flex-1">
          <Text
            bold
            numberOfLines={3}
            color={task.done ? "text-muted" : "text"}
            style={{ textDecorationLine: task.done ? "line-through" : "none" }}
          >
            {task.title}
          </Text>
          <TaskDetails task={task} now={now} />
        </View>
        {!task.done && <TaskBadges task={task} now={now} />}
      </Pressable>
    </View>
  );
});

/** The due time is never truncated: a long subject name is, and a narrow layout wraps. */
function TaskDetails({ task, now }: TaskRowProps) {
  const { getSubjectColors } = useTheme();
  const subject = useRecord("subjects", task.subjectId);
  const locale = useLocale();
  const isNarrow = useIsNarrowLayout();
  const dueTime = formatDueTime(task.dueAt, now, locale);

  return (
    <View className={`flex-row ${isNarrow ? "flex-wrap gap-x-2" : "gap-x-1"}`}>
      {subject && (
        <Text
          variant="small"
          bold
          numberOfLines={1}
          tint={getSubjectColors(subject.colorIndex).strong}
          className="shrink"
        >
          {subject.name}
        </Text>
      )}
      <Text variant="small" color="text-muted" className="max-w-full shrink-0">
        {subject && !isNarrow ? `· ${dueTime}` : dueTime}
      </Text>
    </View>
  );
}

function TaskBadges({ task, now }: TaskRowProps) {
  const { t } = useTranslation("tasks");
  const remainingMs = task.dueAt - now;
  const duration = formatDuration(Math.abs(remainingMs));

  return (
    <View className="items-end gap-0.5">
      {task.type === "exam" && <Badge tone="danger" label={t("types.exam")} />}
      {remainingMs < DAY_MS && (
        <Badge
          tone="danger"
          label={t(remainingMs < 0 ? `row.overdueBy.${task.type}` : "row.dueIn", { duration })}
        />
      )}
      {hasUpcomingReminder(task, now) && (
        <View role="img" aria-label={t("row.hasReminder")}>
          <Icon name="bell-outline" size={20} color="text-muted" />
        </View>
      )}
    </View>
  );
}
