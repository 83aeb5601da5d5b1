import type { MessagePreview } from "@quadmate/common/chats/conversation";
import { formatClipDuration } from "../../components/media/formatClipDuration";
import { joinDetails } from "../../components/text/joinDetails";
import { i18n } from "../../translations/i18n";

/** One line for a preview, quote or banner. */
export function describeMessage({ kind, body, durationMs, removed }: MessagePreview): string {
  if (removed) return i18n.t("chats:message.removed");
  if (body !== null) return body.replace(/\s+/g, " ");
  return joinDetails(
    i18n.t(`chats:kinds.${kind}`),
    durationMs !== null && formatClipDuration(durationMs),
  );
}
