import { MAX_CRASH_RECORD_COUNT } from "@quadmate/common/support/crashRecord";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Banner } from "../../components/feedback/Banner";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDialogs } from "../../providers/DialogProvider";
import { CrashDetails } from "./CrashDetails";
import { useCrashRecords } from "./useCrashRecords";

export function CrashRecordsScreen() {
  const { t } = useTranslation(["settings", "common"]);
  const { confirmAction } = useDialogs();
  const { crashRecords, eraseRecords } = useCrashRecords();
  const hasRecords = crashRecords !== undefined && crashRecords.length > 0;

  const [confirmErasure] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("crashes.eraseTitle"),
      message: t("crashes.eraseMessage"),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await eraseRecords();
  });

  return (
    <Screen
      title={t("crashes.title")}
      footer={
        hasRecords && (
          <Button variant="danger" label={t("crashes.erase")} onPress={confirmErasure} />
        )
      }
    >
      <ScrollContent>
        {hasRecords && (
          <Banner
            tone="accent"
            icon="cellphone-lock"
            message={t("crashes.explanation", { limit: MAX_CRASH_RECORD_COUNT })}
          />
        )}
        {crashRecords?.map((record, index) => (
          <Card key={index}>
            <CrashDetails record={record} />
          </Card>
        ))}
        {crashRecords?.length === 0 && (
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title={t("crashes.emptyTitle")}
            message={t("crashes.emptyMessage")}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
