import { groupOpenTasks } from "@quadmate/common/tasks/groupTasks";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { IconTile } from "../../components/icons/IconTile";
import { SectionHeader } from "../../components/layout/SectionHeader";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { useIsFirstPullPending } from "../../hooks/useIsFirstPullPending";
import { useNow } from "../../hooks/useNow";
import { useRecords } from "../../hooks/useRecords";
import { useTheme } from "../../providers/ThemeProvider";
import { TaskRow } from "./TaskRow";

// Today is not virtualised, and old tasks must not push this week's out of view.
const MAX_OVERDUE_ROW_COUNT = 3;
const MAX_UPCOMING_ROW_COUNT = 20;
const EMPTY_ROW_COLOR_INDEX = 4;

export function UpcomingTasks() {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const tasks = useRecords("tasks");
  const isLoading = useIsFirstPullPending("tasks");
  const now = useNow();
  const { overdue, today, nextSevenDays } = useMemo(() => groupOpenTasks(tasks, now), [now, tasks]);
  const upcoming = [...today, ...nextSevenDays];

  function openTasks() {
    navigation.navigate("Tabs", { screen: "Academics", params: { pane: "tasks" } });
  }

  if (overdue.length + upcoming.length === 0) {
    return isLoading ? <ListSkeleton rowCount={1} /> : <NoDeadlinesCard />;
  }

  return (
    <>
      <SectionHeader
        title={t("groups.nextSevenDays")}
        action={{ label: t("upcoming.allTasks"), onPress: openTasks }}
      />
      <ListCard>
        {overdue.length > MAX_OVERDUE_ROW_COUNT && (
          <ListRow
            isDestructive
            icon="alert-circle-outline"
            title={t("upcoming.moreOverdue", { count: overdue.length - MAX_OVERDUE_ROW_COUNT })}
            onPress={openTasks}
          />
        )}
        {[
          ...overdue.slice(-MAX_OVERDUE_ROW_COUNT),
          ...upcoming.slice(0, MAX_UPCOMING_ROW_COUNT),
        ].map((task) => (
          <TaskRow key={task.id} task={task} now={now} />
        ))}
        {upcoming.length > MAX_UPCOMING_ROW_COUNT && (
          <ListRow
            icon="dots-horizontal"
            title={t("upcoming.moreUpcoming", { count: upcoming.length - MAX_UPCOMING_ROW_COUNT })}
            onPress={openTasks}
          />
        )}
      </ListCard>
    </>
  );
}

function NoDeadlinesCard() {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const { getSubjectColors } = useTheme();

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="flag-outline" colors={getSubjectColors(EMPTY_ROW_COLOR_INDEX)} />}
        title={t("upcoming.emptyTitle")}
        subtitle={t("upcoming.emptyMessage")}
        onPress={() => navigation.navigate("TaskForm")}
      />
    </ListCard>
  );
}
