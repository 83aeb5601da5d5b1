import type { IconName } from "../../../components/icons/Icon";
import type { OutboxItem } from "../../../services/outbox/outboxItem";
import type { EntryChange } from "../../../services/splits/splitOutboxHandlers";
import { i18n } from "../../../translations/i18n";

interface PendingStatus {
  label: string;
  tone: "warning" | "danger";
  icon: IconName;
}

export function getPendingStatus({ failure, payload }: OutboxItem<EntryChange>): PendingStatus {
  if (failure) {
    return { label: i18n.t("splits:entry.failed"), tone: "danger", icon: "alert-circle-outline" };
  }
  const labelKey = payload.action === "deleteEntry" ? "deleting" : "pending";
  return { label: i18n.t(`splits:entry.${labelKey}`), tone: "warning", icon: "clock-outline" };
}
