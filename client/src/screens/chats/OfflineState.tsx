import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/feedback/EmptyState";

/** For chats that this device has not stored yet. */
export function OfflineState() {
  const { t } = useTranslation("chats");
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={t("conversation.offline.title")}
      message={t("conversation.offline.message")}
    />
  );
}
