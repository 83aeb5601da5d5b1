import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import type { OutboxItem } from "../../services/outbox/outboxItem";
import { getFailureMessage } from "../../translations/getErrorMessage";

export function DeliveryBanner({ item, onRetry }: { item: OutboxItem; onRetry: () => void }) {
  const { t } = useTranslation(["campus", "common"]);
  return item.failure ? (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t("post.failed")}
      message={getFailureMessage(item.failure)}
      action={{ label: t("common:status.retry"), onPress: onRetry }}
    />
  ) : (
    <Banner tone="neutral" icon="clock-outline" title={t("post.queued")} />
  );
}
