import type { MessagePreview } from "@quadmate/common/chats/conversation";
import type { IconName } from "../../components/icons/Icon";
import { formatClipDuration } from "../../components/media/formatClipDuration";
import { joinDetails } from "../../components/text/joinDetails";
import type { DeliveryStatus } from "../../services/chats/outgoingMessage";
import { i18n } from "../../translations/i18n";

export const KIND_ICONS = {
  text: null,
  voice: "microphone",
  photo: "image-outline",
  viewonce: "numeric-1-circle-outline",
  gif: "file-gif-box",
} satisfies Record<MessagePreview["kind"], IconName | null>;

export const DELIVERY_ICONS: Record<DeliveryStatus, IconName> = {
  queued: "clock-outline",
  failed: "alert-circle-outline",
  sent: "check",
  read: "check-all",
};

/** One line for a preview, quote or banner. */
export function describeMessage({
  kind,
  body,
  durationMs,
  removed,
}: Pick<MessagePreview, "kind" | "body" | "durationMs"> & { removed?: boolean }): string {
  if (removed) return i18n.t("chats:message.removed");
  if (body !== null) return body.replace(/\s+/g, " ");
  return joinDetails(
    i18n.t(`chats:kinds.${kind}`),
    durationMs !== null && formatClipDuration(durationMs),
  );
}
