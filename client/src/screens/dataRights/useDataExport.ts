import { getExportStatus } from "@quadmate/common/dataRights/exportJob";
import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCanReachServer } from "../../hooks/useCanReachServer";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useDialogs } from "../../providers/DialogProvider";
import { useSession } from "../../providers/SessionProvider";
import { createExportJobsQuery } from "../../services/dataRights/exports";
import { flushUnsyncedChanges } from "../../services/session/flushUnsyncedChanges";

export function useDataExport() {
  const { t } = useTranslation("dataRights");
  const session = useSession();
  const { confirmAction } = useDialogs();
  const canReachServer = useCanReachServer();
  const { data: jobs, error, retry } = useLiveQuery(createExportJobsQuery(session), useIsFocused());
  const job = jobs?.[0] ?? null;
  const status = getExportStatus(job, useNow());

  function confirmIncompleteExport(count: number): Promise<boolean> {
    return confirmAction({
      title: t("export.unsynced.title", { count }),
      message: t("export.unsynced.message", { count }),
      confirmLabel: t("export.unsynced.confirm"),
    });
  }

  const [requestExport, isRequesting] = useAsyncAction(async () => {
    const unsyncedCount = await flushUnsyncedChanges(session);
    if (unsyncedCount > 0 && !(await confirmIncompleteExport(unsyncedCount))) return;

    const { callApi, functionsUrl } = session.backend;
    await callApi("requestExport", { functionsUrl });
  });

  return {
    job,
    // The job of an archive that the operator sent has no file to offer.
    status: status === "ready" && !job?.fileUrl ? "none" : status,
    isLoading: jobs === undefined && canReachServer,
    error,
    retry,
    requestExport,
    isRequesting,
  };
}
