import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { Banner } from "../../components/feedback/Banner";
import { Card } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useOutboxItems } from "../../hooks/useOutboxItems";
import { useDialogs } from "../../providers/DialogProvider";
import { useSession } from "../../providers/SessionProvider";
import { bugReportHandler } from "../../services/support/bugReports";
import { getFailureMessage } from "../../translations/getErrorMessage";

export function UnsentBugReports() {
  const { t } = useTranslation(["settings", "common"]);
  const { outbox } = useSession();
  const { confirmAction } = useDialogs();
  const items = useOutboxItems(bugReportHandler);

  const [confirmDiscard] = useAsyncAction(async (itemId: string) => {
    const isConfirmed = await confirmAction({
      title: t("bugReport.discardTitle"),
      message: t("bugReport.discardMessage"),
      confirmLabel: t("common:actions.discard"),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discardItem(itemId);
  });

  return items.map(({ id, payload, failure }) => (
    <Card key={id} className="gap-2">
      {failure ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t("bugReport.failed")}
          message={getFailureMessage(failure)}
          action={{ label: t("common:status.retry"), onPress: () => outbox.retryItem(id) }}
        />
      ) : (
        <Banner tone="neutral" icon="clock-outline" title={t("bugReport.queued")} />
      )}
      <View className="flex-row items-center gap-2">
        <Text selectable numberOfLines={3} className="flex-1">
          {payload.text}
        </Text>
        <IconButton
          icon="trash-can-outline"
          color="text-muted"
          label={t("bugReport.discard")}
          onPress={() => confirmDiscard(id)}
        />
      </View>
    </Card>
  ));
}
