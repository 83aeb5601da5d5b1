import type { MessagePreview } from "@quadmate/common/chats/conversation";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "../../components/icons/Icon";
import { Text } from "../../components/text/Text";
import { useSession } from "../../providers/SessionProvider";
import { getDraftStore } from "../../services/chats/drafts";
import type { DeliveryStatus } from "../../services/chats/outgoingMessage";
import type { ConversationSummary } from "../../services/chats/summarizeConversations";
import type { ColorName } from "../../theme/theme";
import { describeMessage } from "./describeMessage";
import { DELIVERY_ICONS, KIND_ICONS } from "./messageIcons";
import { useOthersLastReadAt } from "./useOthersLastReadAt";
import { useSenderName } from "./useSenderName";

const STATUS_COLORS: Record<DeliveryStatus, ColorName> = {
  queued: "text-muted",
  failed: "danger",
  sent: "text-muted",
  read: "accent",
};

/** The second line of a conversation's row: its draft, its newest message, or `fallbackText`. */
export function PreviewLine({
  summary,
  fallbackText,
}: {
  summary: ConversationSummary;
  fallbackText: string;
}) {
  const { t } = useTranslation("chats");
  const draftText = useStore(
    getDraftStore(useSession()),
    (drafts) => drafts[summary.conversation.id]?.text.trim() ?? "",
  );
  const showsDraft = draftText !== "" && !summary.isUnread;

  if (summary.preview && !showsDraft) return <MessageLine {...summary} preview={summary.preview} />;
  return (
    <Text variant="small" color="text-muted" numberOfLines={1} className="flex-1">
      {showsDraft && <Text variant="small" bold color="accent">{`${t("list.draft")} `}</Text>}
      {showsDraft ? draftText : fallbackText}
    </Text>
  );
}

function MessageLine({
  conversation,
  preview,
  isUnread,
  ...summary
}: ConversationSummary & { preview: MessagePreview }) {
  const { t } = useTranslation("chats");
  const senderName = useSenderName(preview.senderId);
  const isRead = preview.createdAt <= useOthersLastReadAt(conversation, "cache");
  const status = summary.status === "sent" && isRead ? "read" : summary.status;
  const kindIcon = KIND_ICONS[preview.kind];
  const color = isUnread ? "text" : "text-muted";

  return (
    <View className="flex-1 flex-row items-center gap-1">
      {status && !preview.removed && (
        <View role="img" aria-label={t(`delivery.${status}`)}>
          <Icon name={DELIVERY_ICONS[status]} size={16} color={STATUS_COLORS[status]} />
        </View>
      )}
      {conversation.type !== "dm" && (
        <Text
          variant="small"
          bold={isUnread}
          color={color}
          numberOfLines={1}
          className="max-w-[55%] shrink-0"
        >
          {t("list.sender", { name: senderName })}
        </Text>
      )}
      {kindIcon && !preview.removed && <Icon name={kindIcon} size={16} color={color} />}
      <Text variant="small" bold={isUnread} color={color} numberOfLines={1} className="flex-1">
        {describeMessage(preview)}
      </Text>
    </View>
  );
}
