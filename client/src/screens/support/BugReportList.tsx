import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { createBugReportsQuery } from "../../services/support/bugReports";
import { ConsoleList } from "../moderation/ConsoleList";
import { useConsoleList } from "../moderation/useConsoleList";
import { BugReportCard } from "./BugReportCard";

/** The moderation console's pane for bug reports, newest first. */
export function BugReportList() {
  const { t } = useTranslation("settings");
  const list = useConsoleList(createBugReportsQuery);

  return (
    <ConsoleList
      list={list}
      data={list.items}
      keyExtractor={(bugReport) => bugReport.id}
      renderItem={({ item }) => <BugReportCard bugReport={item} />}
      skeleton={<ListSkeleton />}
      emptyState={
        <EmptyState
          icon="bug-check-outline"
          title={t("console.emptyTitle")}
          message={t("console.emptyMessage")}
        />
      }
    />
  );
}
