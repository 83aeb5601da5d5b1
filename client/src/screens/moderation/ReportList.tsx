import { groupReports } from "@quadmate/common/moderation/groupReports";
import type { Report } from "@quadmate/common/moderation/report";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ConsoleList } from "./ConsoleList";
import { ReportCard, ReportSkeleton } from "./ReportCard";
import type { ConsoleListState } from "./useConsoleList";
import { useReportedAccounts } from "./useReportedAccounts";

interface ReportListProps {
  name: "open" | "resolved";
  list: ConsoleListState<Report>;
}

export function ReportList({ name, list }: ReportListProps) {
  const { t } = useTranslation("moderation");
  const groups = groupReports(list.items ?? []);
  const { accountsById, error, retry } = useReportedAccounts(groups);

  return (
    <ConsoleList
      list={error ? { ...list, error, retry } : list}
      data={groups}
      keyExtractor={({ firstReport }) => firstReport.id}
      renderItem={({ item: group }) => (
        // The key prevents recycling, which could move a card's open sheet to another report.
        <ReportCard
          key={group.firstReport.id}
          group={group}
          account={accountsById.get(group.firstReport.targetUserId)}
        />
      )}
      skeleton={<ReportSkeleton />}
      emptyState={
        <EmptyState
          icon={name === "open" ? "shield-check-outline" : "flag-checkered"}
          tone={name === "open" ? "success" : "accent"}
          title={t(`${name}.emptyTitle`)}
          message={t(`${name}.emptyMessage`)}
        />
      }
    />
  );
}
