import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../../components/buttons/Chip";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { useSession } from "../../providers/SessionProvider";
import type { OutboxItem } from "../../services/outbox/outboxItem";
import { getFailureMessage } from "../../translations/getErrorMessage";

export function SendFailure({
  itemId,
  failure,
}: {
  itemId: string;
  failure: NonNullable<OutboxItem["failure"]>;
}) {
  const { t } = useTranslation(["chats", "common"]);
  const { outbox } = useSession();
  const isDenied = failure.reason === "forbidden" || failure.reason === "suspended";
  const reason = isDenied ? t("message.refused") : getFailureMessage(failure);
  return (
    <View className="max-w-full items-end pt-1">
      <Text role="alert" variant="caption" color="danger" className="text-right">
        {joinDetails(t("delivery.failed"), reason)}
      </Text>
      <View className="flex-row gap-2">
        <Chip label={t("common:actions.discard")} onPress={() => outbox.discardItem(itemId)} />
        <Chip icon="refresh" label={t("message.retry")} onPress={() => outbox.retryItem(itemId)} />
      </View>
    </View>
  );
}
