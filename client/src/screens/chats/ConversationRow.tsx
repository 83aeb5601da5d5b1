import { countDaysBetween, toLocalDate } from "@quadmate/common/dates/localDate";
import { useNavigation } from "@react-navigation/native";
import { dequal } from "dequal/lite";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "../../components/icons/Icon";
import { Text } from "../../components/text/Text";
import { useToday } from "../../hooks/useNow";
import { playImpactHaptic } from "../../platform/haptics";
import { useDialogs } from "../../providers/DialogProvider";
import { useLocale } from "../../providers/LocaleProvider";
import { useSession } from "../../providers/SessionProvider";
import { markConversationRead } from "../../services/chats/conversationStates";
import type { ConversationSummary } from "../../services/chats/summarizeConversations";
import { ConversationAvatar } from "./ConversationAvatar";
import { createMuteMenuItem } from "./createMuteMenuItem";
import { PreviewLine } from "./PreviewLine";
import type { ConversationAppearance } from "./useConversationAppearances";

export interface ConversationRowProps {
  summary: ConversationSummary;
  appearance: ConversationAppearance;
}

export const ConversationRow = memo(function ConversationRow({
  summary,
  appearance,
}: ConversationRowProps) {
  const { t } = useTranslation("chats");
  const navigation = useNavigation();
  const { records } = useSession();
  const { showMenu } = useDialogs();
  const { conversation, preview, isUnread, isMuted } = summary;

  function showRowMenu() {
    playImpactHaptic();
    showMenu({
      title: appearance.title,
      items: [
        isUnread && {
          label: t("list.markRead"),
          icon: "check-all",
          onPress: () =>
            markConversationRead(records, conversation.id, conversation.lastActivityAt),
        },
        createMuteMenuItem(records, conversation.id),
      ],
    });
  }

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Conversation", { conversationId: conversation.id })}
      onLongPress={showRowMenu}
      className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      <ConversationAvatar appearance={appearance} size={50} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text bold numberOfLines={1} className="flex-1">
            {appearance.title}
          </Text>
          {preview && (
            <ActivityTime instant={preview.createdAt} isHighlighted={isUnread && !isMuted} />
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <PreviewLine summary={summary} fallbackText={appearance.subtitle} />
          {isMuted && (
            <View role="img" aria-label={t("list.muted")}>
              <Icon name="bell-off-outline" size={16} color="text-muted" />
            </View>
          )}
          {isUnread && (
            <View
              role="img"
              aria-label={t("list.unread")}
              className={`size-2.5 rounded-full ${isMuted ? "bg-text-muted" : "bg-accent"}`}
            />
          )}
        </View>
      </View>
    </Pressable>
  );
}, dequal);

/** The time today, the weekday within a week, and the date before that. */
function ActivityTime({ instant, isHighlighted }: { instant: number; isHighlighted: boolean }) {
  const { formatDate, formatTime } = useLocale();
  const ageInDays = countDaysBetween(toLocalDate(instant), useToday());
  const dateStyle = ageInDays < 7 ? "shortWeekday" : "short";
  return (
    <Text variant="caption" bold color={isHighlighted ? "accent" : "text-muted"}>
      {ageInDays <= 0 ? formatTime(instant) : formatDate(instant, dateStyle)}
    </Text>
  );
}
