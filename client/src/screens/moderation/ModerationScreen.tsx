import { groupReports } from "@quadmate/common/moderation/groupReports";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "../../components/feedback/EmptyState";
import { StatusBanner } from "../../components/feedback/StatusBanner";
import { SuspendedBanner } from "../../components/feedback/SuspendedBanner";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { useCurrentUser } from "../../providers/SessionProvider";
import {
  createOpenReportsQuery,
  createResolvedReportsQuery,
} from "../../services/moderation/moderationQueries";
import { BugReportList } from "../support/BugReportList";
import { AuditLog } from "./AuditLog";
import { ReportList } from "./ReportList";
import { useConsoleList } from "./useConsoleList";

type PaneName = "open" | "resolved" | "audit" | "bugs";

export function ModerationScreen() {
  const { t } = useTranslation("moderation");
  const { role } = useCurrentUser();
  const isSuspended = useIsSuspended();

  return (
    <Screen title={t("title")}>
      {role === "moderator" && !isSuspended ? (
        <ConsolePanes />
      ) : (
        <ScrollContent>
          <SuspendedBanner />
          <EmptyState
            icon="shield-lock-outline"
            title={t("denied.title")}
            message={t("denied.message")}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

function ConsolePanes() {
  const { t } = useTranslation(["moderation", "settings"]);
  const [pane, setPane] = useState<PaneName>("open");
  const openReports = useConsoleList(createOpenReportsQuery);
  const openCount = groupReports(openReports.items ?? []).length;

  return (
    <>
      <StatusBanner offlineMessage={t("offline.banner")} />
      <View className="px-4 pb-3">
        <SegmentedControl<PaneName>
          value={pane}
          onChange={setPane}
          options={[
            {
              value: "open",
              label: t(openReports.hasMore ? "open.partialTab" : "open.tab", { count: openCount }),
            },
            { value: "resolved", label: t("resolved.tab") },
            { value: "audit", label: t("audit.tab") },
            { value: "bugs", label: t("settings:console.tab") },
          ]}
        />
      </View>
      {pane === "open" && <ReportList name="open" list={openReports} />}
      {pane === "resolved" && <ResolvedReports />}
      {pane === "audit" && <AuditLog />}
      {pane === "bugs" && <BugReportList />}
    </>
  );
}

function ResolvedReports() {
  return <ReportList name="resolved" list={useConsoleList(createResolvedReportsQuery)} />;
}
