import type { MessageKey } from "@quadmate/common/chats/message";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text } from "../../components/text/Text";
import { describeMessage } from "../chats/describeMessage";
import { useSenderName } from "../chats/useSenderName";
import { useQuotedMessage } from "./useQuotedMessage";

interface MessageQuoteProps extends MessageKey {
  isOnAccent?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** Two lines in every state, so that the bubble keeps its height when the original loads. */
export function MessageQuote({ isOnAccent, onPress, onLongPress, ...key }: MessageQuoteProps) {
  const { t } = useTranslation("chats");
  const message = useQuotedMessage(key);
  const senderName = useSenderName(message?.senderId ?? null);
  const missingText = t(message === null ? "message.quoteUnavailable" : "message.quoteLoading");

  return (
    <Pressable
      role={onPress && message ? "button" : undefined}
      onPress={message ? onPress : undefined}
      onLongPress={onLongPress}
      className={`flex-row overflow-hidden rounded-xl active:opacity-70 ${isOnAccent ? "bg-black/15" : "bg-background"}`}
    >
      <View className={`w-[3px] ${isOnAccent ? "bg-on-accent" : "bg-accent"}`} />
      <View className="shrink px-2.5 py-1.5">
        <Text variant="small" bold color={isOnAccent ? "on-accent" : "accent"} numberOfLines={1}>
          {message ? senderName : t("message.quoteTitle")}
        </Text>
        <Text variant="small" color={isOnAccent ? "on-accent" : "text-muted"} numberOfLines={1}>
          {message ? describeMessage(message) : missingText}
        </Text>
      </View>
    </Pressable>
  );
}
