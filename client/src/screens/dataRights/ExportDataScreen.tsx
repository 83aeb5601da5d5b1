import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { ErrorState } from "../../components/feedback/ErrorState";
import { Skeleton, SkeletonBlock } from "../../components/feedback/Skeleton";
import { StatusBanner } from "../../components/feedback/StatusBanner";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useIsConnected } from "../../hooks/useIsConnected";
import { ArchiveButtons } from "./ArchiveButtons";
import { ExportContents } from "./ExportContents";
import { ExportStatusCard } from "./ExportStatusCard";
import { useDataExport } from "./useDataExport";

const REQUEST_LABEL_KEYS = {
  none: "export.request",
  queued: "export.preparing",
  ready: "export.requestAgain",
  failed: "common:actions.retry",
} as const;

export function ExportDataScreen() {
  const { t } = useTranslation(["dataRights", "common"]);
  const { job, status, isLoading, error, retry, requestExport, isRequesting } = useDataExport();
  const isConnected = useIsConnected();

  if (error) {
    return (
      <Screen title={t("export.title")}>
        <ScrollContent>
          <ErrorState error={error} onRetry={retry} />
        </ScrollContent>
      </Screen>
    );
  }

  const fileUrl = status === "ready" ? job?.fileUrl : null;
  const requestButton = (
    <Button
      variant={fileUrl ? "hero" : "primary"}
      isCompact={status === "ready"}
      label={t(REQUEST_LABEL_KEYS[status])}
      isLoading={isRequesting || status === "queued"}
      isDisabled={!isConnected || isLoading}
      onPress={requestExport}
    />
  );

  return (
    <Screen
      title={t("export.title")}
      footer={
        job && fileUrl ? (
          <ArchiveButtons
            fileUrl={fileUrl}
            byteCount={job.byteCount}
            isDisabled={!isConnected || isRequesting}
          />
        ) : (
          requestButton
        )
      }
    >
      <StatusBanner offlineMessage={t("export.offline")} />
      <ScrollContent>
        {isLoading ? (
          <Skeleton>
            <SkeletonBlock className="h-44 rounded-hero" />
          </Skeleton>
        ) : (
          <ExportStatusCard status={status} job={job}>
            {fileUrl ? requestButton : null}
          </ExportStatusCard>
        )}
        <ExportContents />
      </ScrollContent>
    </Screen>
  );
}
