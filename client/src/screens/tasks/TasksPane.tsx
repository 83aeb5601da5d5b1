import { listTaskGroups, TASK_FILTERS, type TaskFilter } from "@quadmate/common/tasks/groupTasks";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Chip, ChipRow } from "../../components/buttons/Chip";
import { FloatingButton } from "../../components/buttons/FloatingButton";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import type { IconName } from "../../components/icons/Icon";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { SectionHeader } from "../../components/layout/SectionHeader";
import { SectionedList } from "../../components/lists/SectionedList";
import { useIsFirstPullPending } from "../../hooks/useIsFirstPullPending";
import { useNow } from "../../hooks/useNow";
import { useRecords } from "../../hooks/useRecords";
import { PermissionPrompt } from "./PermissionPrompt";
import { TaskRow } from "./TaskRow";

const EMPTY_ICONS: Record<TaskFilter, IconName> = {
  all: "party-popper",
  assignment: "file-document-edit-outline",
  exam: "school-outline",
  done: "check-all",
};

export function TasksPane() {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const tasks = useRecords("tasks");
  const isLoading = useIsFirstPullPending("tasks");
  const now = useNow();
  const [filter, setFilter] = useState<TaskFilter>("all");
  const groups = useMemo(() => listTaskGroups(tasks, filter, now), [filter, now, tasks]);

  function addTask() {
    navigation.navigate("TaskForm", { type: filter === "exam" ? "exam" : "assignment" });
    // The new task must be visible on return, whichever type it was given.
    setFilter("all");
  }

  if (tasks.length === 0) {
    return (
      <ScrollContent>
        {isLoading ? (
          <ListSkeleton />
        ) : (
          <EmptyState
            icon="flag-outline"
            title={t("empty.first.title")}
            message={t("empty.first.message")}
          >
            <Button icon="plus" label={t("add")} onPress={addTask} />
          </EmptyState>
        )}
      </ScrollContent>
    );
  }

  return (
    <>
      <View className="-mt-1 px-4">
        <ChipRow>
          {TASK_FILTERS.map((value) => (
            <Chip
              key={value}
              label={t(`filters.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      </View>
      {groups.length > 0 ? (
        <SectionedList
          key={filter}
          header={<PermissionPrompt tasks={tasks} now={now} />}
          sections={groups.map((group) => ({
            key: group.name,
            header: <SectionHeader title={t(`groups.${group.name}`)} />,
            items: group.tasks,
          }))}
          renderItem={(task) => <TaskRow task={task} now={now} />}
        />
      ) : (
        <ScrollContent hasFloatingButton style={{ marginTop: 8 }}>
          <EmptyState
            icon={EMPTY_ICONS[filter]}
            title={t(`empty.${filter}.title`)}
            message={t(`empty.${filter}.message`)}
          />
        </ScrollContent>
      )}
      <FloatingButton label={t("add")} onPress={addTask} />
    </>
  );
}
